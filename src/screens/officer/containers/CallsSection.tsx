import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import type { Call } from '@/services/api';
import { CallBadge } from '../components/CallCard';
import { getCallTone, INCIDENT_ICONS } from '../incident-display';

export function CallsSection({ title, calls }: { title: string; calls: Call[] }) {
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormat();
  if (calls.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {calls.map((call) => (
          <ListRow
            key={call.id}
            title={t(`officer.types.${call.type}`)}
            subtitle={formatDateTime(call.receivedAt)}
            leading={<IconTile icon={INCIDENT_ICONS[call.type]} tone={getCallTone(call)} />}
            trailing={<CallBadge call={call} />}
            onPress={() => navigation.push('Call', { callId: call.id })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
