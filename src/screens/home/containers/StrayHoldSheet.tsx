import { FormSheet } from '@/components/shared/FormSheet';
import { strayHoldFormSchema, toStrayHoldFormValues } from '@/components/shared/holds/stray-hold-form';
import { StrayHoldFields } from '@/components/shared/holds/StrayHoldFields';
import { useSession } from '@/context/SessionContext';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { createNumberSchema } from '@/lib/form-schemas';
import { updateOrganisationMutation } from '@/services/api';

// An empty `strayHoldDays` would save without completing the checklist's step.
const requiredHoldSchema = strayHoldFormSchema.extend({ strayHoldDays: createNumberSchema(0) });

export function StrayHoldSheet({ onClose }: { onClose: () => void }) {
  const form = useRecordForm(requiredHoldSchema, useSession().organisation, toStrayHoldFormValues);
  const { save, isSaving } = useSave(updateOrganisationMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t('admin.organisation.strayHold')}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) => save({ body: form.getChanges(values) }))}
      onClose={onClose}
    >
      <StrayHoldFields control={form.control} dayCountName="strayHoldDays" weekdaysName="strayHoldWeekdays" />
    </FormSheet>
  );
}
