import { FormSheet } from '@/components/shared/FormSheet';
import { useSession } from '@/context/SessionContext';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { updateOrganisationMutation } from '@/services/api';
import { StrayHoldFields } from '../components/StrayHoldFields';
import { organisationFormSchema, toOrganisationFormValues } from '../organisation-form';

export function StrayHoldSheet({ onClose }: { onClose: () => void }) {
  const form = useRecordForm(organisationFormSchema, useSession().organisation, toOrganisationFormValues);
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
      <StrayHoldFields control={form.control} />
    </FormSheet>
  );
}
