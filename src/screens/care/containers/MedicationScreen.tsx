import { useState } from 'react';
import { Button } from '@/components/shared/Button';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { SaveReasonSheet } from '@/components/shared/SaveReasonSheet';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { getMedicationOptions, listDoseHistoryInfiniteOptions, stopMedicationMutation } from '@/services/api';
import { MedicationSummary } from '../components/MedicationSummary';
import { DoseHistorySection, type DoseHistorySectionProps } from './DoseHistorySection';

const DOSE_PAGE_SIZE = 20;

function MedicationDetail({ medication, dosesQuery }: DoseHistorySectionProps) {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const [isStopping, setIsStopping] = useState(false);
  const { id, drug, canStop, canReplace } = medication;

  return (
    <ScreenScaffold
      title={t('medications.medication')}
      footer={
        canStop &&
        canWrite('care:write') && (
          <>
            <Button
              label={t('medications.stop')}
              variant="danger"
              isFlexible
              onPress={() => setIsStopping(true)}
            />
            {canReplace && (
              <Button
                label={t('medications.change')}
                isFlexible
                onPress={() => navigation.navigate('ChangeMedication', { medicationId: id })}
              />
            )}
          </>
        )
      }
    >
      <SplitColumns
        first={
          <MedicationSummary
            medication={medication}
            onOpenItem={(itemId) => navigation.push('InventoryItem', { itemId })}
          />
        }
        second={<DoseHistorySection medication={medication} dosesQuery={dosesQuery} />}
      />
      {isStopping && (
        <SaveReasonSheet
          title={t('medications.stopTitle', { drug })}
          message={t('medications.stopMessage')}
          submitLabel={t('medications.stopSubmit')}
          mutation={stopMedicationMutation()}
          recordId={id}
          successMessage={t('medications.stopped', { drug })}
          onClose={() => setIsStopping(false)}
        />
      )}
    </ScreenScaffold>
  );
}

export function MedicationScreen() {
  const path = { id: useRouteParams<'Medication'>().medicationId };
  const query = useApiQuery(getMedicationOptions({ path }));
  const dosesQuery = usePagedQuery(
    listDoseHistoryInfiniteOptions({ path, query: { limit: DOSE_PAGE_SIZE } }),
  );
  return (
    <QueryScreen title={t('medications.medication')} query={query}>
      {(medication) => <MedicationDetail medication={medication} dosesQuery={dosesQuery} />}
    </QueryScreen>
  );
}
