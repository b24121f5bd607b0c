import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Badge } from '@/components/shared/Badge';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { ContactButtons } from '@/components/shared/people/ContactButtons';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { Section } from '@/components/shared/Section';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { useSession } from '@/context/SessionContext';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { getCallOptions, type Call } from '@/services/api';
import { CallBadge } from '../components/CallCard';
import { IncidentSummary } from '../components/IncidentSummary';
import { LocationCard } from '../components/LocationCard';
import { getCallTone } from '../incident-display';
import { useCallUpdate } from '../useCallUpdate';
import { CaseRow } from '../components/CaseRow';
import { CallActions } from './CallActions';
import { CallsSection } from './CallsSection';

interface CallSectionProps {
  call: Call;
  canEdit: boolean;
}

function CallSummary({ call, canEdit }: CallSectionProps) {
  const { user } = useSession();
  const { formatDateTime } = useFormat();
  const assignment = useCallUpdate(call, t('calls.callTaken'));
  const reopening = useCallUpdate(call, t('calls.callReopened'));
  return (
    <>
      {call.status === 'resolved' && (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          title={t('calls.resolved')}
          message={call.actionTaken || undefined}
          action={
            canEdit
              ? { label: t('calls.reopen'), onPress: () => reopening.save({ status: 'open' }) }
              : undefined
          }
        />
      )}
      <IncidentSummary
        type={call.type}
        tone={getCallTone(call)}
        title={t(`officer.types.${call.type}`)}
        subtitle={formatDateTime(call.receivedAt)}
        description={call.description}
        badges={
          <>
            {call.status === 'open' && <CallBadge call={call} />}
            <Badge icon="person" label={call.officer?.name ?? t('officer.unassigned')} />
          </>
        }
      >
        {canEdit && call.status === 'open' && call.officer?.id !== user.id && (
          <Button
            icon="person-add-outline"
            label={t('calls.takeCall')}
            variant="neutral"
            size="small"
            isBusy={assignment.isSaving}
            isFlexible
            onPress={() => assignment.save({ officerId: user.id })}
          />
        )}
      </IncidentSummary>
    </>
  );
}

function CallerSection({ call: { id, callerName, callerPhone } }: { call: Call }) {
  if (!callerName && !callerPhone) return null;
  const name = callerName || t('calls.anonymous');
  return (
    <Section title={t('calls.caller')}>
      <Card className="gap-3">
        <View className="-my-3">
          <ListRow title={name} subtitle={callerPhone} leading={<Avatar name={name} />} />
        </View>
        <ContactButtons person={{ id, name, phone: callerPhone, email: null }} />
      </Card>
    </Section>
  );
}

function LinkedCaseSection({ call, canEdit }: CallSectionProps) {
  const navigation = useAppNavigation();
  const unlinking = useCallUpdate(call, t('calls.removedFromCase'));
  const officerCase = call.case;
  if (!officerCase) return null;
  return (
    <Section
      title={t('cases.case')}
      action={
        canEdit
          ? { label: t('calls.removeFromCase'), onPress: () => unlinking.save({ caseId: null }) }
          : undefined
      }
    >
      <ListGroup>
        <CaseRow
          officerCase={officerCase}
          onPress={() => navigation.push('Case', { caseId: officerCase.id })}
        />
      </ListGroup>
    </Section>
  );
}

export function CallScreen() {
  const { callId } = useRouteParams<'Call'>();
  const navigation = useAppNavigation();
  const canEdit = usePermissions().canWrite('cases:write');
  const query = useApiQuery(getCallOptions({ path: { id: callId } }));
  const openEditor = () => navigation.navigate('EditCall', { callId });

  return (
    <QueryScreen title={t('calls.call')} query={query}>
      {(call) => (
        <ScreenScaffold
          title={t('calls.call')}
          actions={
            canEdit ? [{ icon: 'create-outline', label: t('calls.editCall'), onPress: openEditor }] : []
          }
          footer={canEdit && (call.status === 'open' || !call.case) && <CallActions call={call} />}
        >
          <SplitColumns
            first={
              <>
                <CallSummary call={call} canEdit={canEdit} />
                <LocationCard incident={call} />
              </>
            }
            second={
              <>
                <CallerSection call={call} />
                <LinkedCaseSection call={call} canEdit={canEdit} />
                <CallsSection title={t('calls.sameLocation')} calls={call.sameLocationCalls} />
              </>
            }
          />
        </ScreenScaffold>
      )}
    </QueryScreen>
  );
}
