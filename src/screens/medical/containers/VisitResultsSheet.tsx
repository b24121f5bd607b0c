import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { FormSheet } from '@/components/shared/FormSheet';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import { updateVetVisitMutation, type VetVisit } from '@/services/api';
import { VisitResultFields } from '../components/VisitResultFields';
import { toVisitResultsFormValues, visitResultsFormSchema } from '../vet-visit-form';

/** Records a planned visit's findings and cost, which completes it. */
export function VisitResultsSheet({ visit, onClose }: { visit: VetVisit; onClose: () => void }) {
  const form = useRecordForm(visitResultsFormSchema, visit, toVisitResultsFormValues);
  const { save, isSaving } = useSave(updateVetVisitMutation(), {
    form,
    successMessage: t('medical.visits.finished'),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t('medical.visits.recordFindings')}
      subtitle={joinDetails(visit.animal.displayName, visit.reason)}
      leading={<AnimalPhoto animal={visit.animal} />}
      form={form}
      submitLabel={t('medical.visits.finish')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) =>
        save({ path: { id: visit.id }, body: { ...form.getChanges(values), status: 'completed' } }),
      )}
      onClose={onClose}
    >
      <VisitResultFields control={form.control} findingsName="findings" costName="costCents" />
    </FormSheet>
  );
}
