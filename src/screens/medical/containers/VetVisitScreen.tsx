import { useState } from 'react';
import { Button } from '@/components/shared/Button';
import { HealthRecordCard } from '@/components/shared/care/HealthRecordCard';
import type { IconAction } from '@/components/shared/IconButton';
import type { QueryState } from '@/components/shared/QueryBoundary';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { useConfirmation } from '@/context/DialogContext';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import {
  getVetVisitOptions,
  getVetVisitReminderOptions,
  updateVetVisitMutation,
  type Reminder,
  type VetVisitDetail,
  type VetVisitStatus,
} from '@/services/api';
import { VetOfficeCard } from '../components/VetOfficeCard';
import { VetVisitCosts, VetVisitFindings } from '../components/VetVisitResults';
import { VetVisitBadge } from '../components/VetVisitRow';
import { MEDICAL_ICONS } from '../medical-icons';
import { VetVisitReminderSection } from './VetVisitReminderSection';
import { VisitProceduresSection } from './VisitProceduresSection';
import { VisitResultsSheet } from './VisitResultsSheet';

function VisitDetail({
  visit,
  reminderQuery,
}: {
  visit: VetVisitDetail;
  reminderQuery: QueryState<Reminder>;
}) {
  const navigation = useAppNavigation();
  const format = useFormat();
  const requestConfirmation = useConfirmation();
  const isEditable = usePermissions().canWrite('veterinary:write');
  const [isRecordingResults, setIsRecordingResults] = useState(false);
  const { save, isSaving } = useSave(updateVetVisitMutation(), {
    successMessage: ({ status }) =>
      t(status === 'cancelled' ? 'medical.visits.cancelled' : 'medical.visits.restored'),
  });
  const saveStatus = (status: VetVisitStatus) =>
    save({ path: { id: visit.id }, body: { status, updatedAt: visit.updatedAt } });

  async function cancelVisit() {
    const isConfirmed = await requestConfirmation({
      title: t('medical.visits.cancelTitle'),
      message: t('medical.visits.cancelMessage'),
      confirmLabel: t('medical.visits.confirmCancel'),
      cancelLabel: t('medical.visits.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await saveStatus('cancelled');
  }

  function renderMainAction() {
    if (visit.status === 'cancelled') {
      return (
        <Button
          label={t('medical.visits.restore')}
          variant="secondary"
          isFlexible
          isBusy={isSaving}
          onPress={() => saveStatus('planned')}
        />
      );
    }
    if (visit.status === 'planned' && visit.canRecordResults) {
      return (
        <Button
          label={t('medical.visits.recordFindings')}
          isFlexible
          onPress={() => setIsRecordingResults(true)}
        />
      );
    }
    return null;
  }

  const editAction: IconAction = {
    icon: 'create-outline',
    label: t('medical.visits.edit'),
    onPress: () => navigation.navigate('EditVetVisit', { vetVisitId: visit.id }),
  };

  return (
    <ScreenScaffold
      title={t('medical.visits.visit')}
      actions={isEditable ? [editAction] : []}
      footer={isEditable && renderMainAction()}
    >
      <SplitColumns
        first={
          <>
            <HealthRecordCard
              {...MEDICAL_ICONS.vet_visit}
              kindLabel={t(visit.vetOffice ? 'medical.visits.visit' : 'medical.visits.atShelter')}
              badge={<VetVisitBadge status={visit.status} />}
              title={visit.reason}
              subtitle={format.formatDateTime(visit.startsAt)}
              animal={visit.animal}
            />
            {visit.vetOffice && <VetOfficeCard office={visit.vetOffice} />}
          </>
        }
        second={
          <>
            {visit.status === 'planned' && (
              <VetVisitReminderSection vetVisitId={visit.id} query={reminderQuery} />
            )}
            {visit.status === 'completed' && <VetVisitFindings findings={visit.findings} />}
            {(visit.canRecordResults || visit.procedures.length > 0) && (
              <VisitProceduresSection visit={visit} />
            )}
            {visit.status === 'completed' && visit.totalCostCents > 0 && <VetVisitCosts visit={visit} />}
            {isEditable && visit.canCancel && (
              <Button
                label={t('medical.visits.cancel')}
                icon="close-circle-outline"
                variant="text"
                size="small"
                isBusy={isSaving}
                onPress={cancelVisit}
              />
            )}
          </>
        }
      />
      {isRecordingResults && <VisitResultsSheet visit={visit} onClose={() => setIsRecordingResults(false)} />}
    </ScreenScaffold>
  );
}

export function VetVisitScreen() {
  const { vetVisitId } = useRouteParams<'VetVisit'>();
  const query = useApiQuery(getVetVisitOptions({ path: { id: vetVisitId } }));
  const reminderQuery = useApiQuery(getVetVisitReminderOptions({ path: { id: vetVisitId } }));
  return (
    <QueryScreen title={t('medical.visits.visit')} query={query}>
      {(visit) => <VisitDetail visit={visit} reminderQuery={reminderQuery} />}
    </QueryScreen>
  );
}
