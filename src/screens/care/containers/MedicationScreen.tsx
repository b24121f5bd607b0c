import { useState } from 'react';
import { Button } from '@/components/shared/Button';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { SaveReasonSheet } from '@/components/shared/SaveReasonSheet';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { getMedicationOptions, stopMedicationMutation, type Medication } from '@/services/api';
import { MedicationSummary } from '../components/MedicationSummary';
import { DoseHistorySection } from './DoseHistorySection';

function MedicationDetail({ medication }: { medication: Medication }) {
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
        second={<DoseHistorySection medication={medication} />}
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
  const { medicationId } = useRouteParams<'Medication'>();
  const query = useApiQuery(getMedicationOptions({ path: { id: medicationId } }));
  return (
    <QueryScreen title={t('medications.medication')} query={query}>
      {(medication) => <MedicationDetail medication={medication} />}
    </QueryScreen>
  );
}
