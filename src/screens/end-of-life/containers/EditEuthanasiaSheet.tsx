import { FormSheet } from '@/components/shared/FormSheet';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { updateEuthanasiaRecordMutation, type EuthanasiaRecord } from '@/services/api';
import { euthanasiaFormSchema, toEuthanasiaFormValues } from '../euthanasia-form';
import { EuthanasiaFields } from './EuthanasiaFields';

export function EditEuthanasiaSheet({ record, onClose }: { record: EuthanasiaRecord; onClose: () => void }) {
  const form = useRecordForm(euthanasiaFormSchema, record, toEuthanasiaFormValues);
  const { save, isSaving } = useSave(updateEuthanasiaRecordMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t('endOfLife.euthanasia.edit')}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) =>
        save({ path: { id: record.id }, body: form.getChanges(values) }),
      )}
      onClose={onClose}
    >
      <EuthanasiaFields form={form} initialAuthoriser={record.authorisedBy} />
    </FormSheet>
  );
}
