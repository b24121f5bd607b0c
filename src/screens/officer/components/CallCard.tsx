import { Badge } from '@/components/shared/Badge';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import type { Call } from '@/services/api';
import { getCallTone, getLocationLabel, PRIORITY_TONES } from '../incident-display';
import { IncidentCard } from './IncidentCard';

/** Shows the priority of an open call, and the status of a resolved one. */
export function CallBadge({ call: { status, priority } }: { call: Call }) {
  if (status === 'resolved') return <Badge icon="checkmark" label={t('calls.resolved')} tone="success" />;
  return <Badge label={t(`calls.priorities.${priority}`)} tone={PRIORITY_TONES[priority]} />;
}

export function CallCard({ call, onPress }: { call: Call; onPress: () => void }) {
  const { formatRelativeDate, formatTime, getToday, toLocalDateTime } = useFormat();
  const { date } = toLocalDateTime(call.receivedAt);
  return (
    <IncidentCard
      type={call.type}
      tone={getCallTone(call)}
      title={t(`officer.types.${call.type}`)}
      timeLabel={date === getToday() ? formatTime(call.receivedAt) : formatRelativeDate(date)}
      subtitle={getLocationLabel(call)}
      description={(call.status === 'resolved' && call.actionTaken) || call.description}
      onPress={onPress}
    >
      <CallBadge call={call} />
      <Badge icon="person" label={call.officer?.name ?? t('officer.unassigned')} />
      {call.case && <Badge icon="shield" label={call.case.number} tone="tertiary" />}
    </IncidentCard>
  );
}
