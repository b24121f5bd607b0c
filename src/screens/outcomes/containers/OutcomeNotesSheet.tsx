import { TextField } from '@/components/shared/fields/TextField';
import { FormSheet } from '@/components/shared/FormSheet';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { updateOutcomeMutation, type Outcome } from '@/services/api';
import { notesFormSchema } from '../outcome-forms';

export function OutcomeNotesSheet({ outcome, onClose }: { outcome: Outcome; onClose: () => void }) {
  const form = useRecordForm(notesFormSchema, outcome, ({ notes }) => ({ notes }));
  const { save, isSaving } = useSave(updateOutcomeMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t('outcomes.detail.editNotes')}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) =>
        save({ path: { id: outcome.id }, body: form.getChanges(values) }),
      )}
      onClose={onClose}
    >
      <TextField control={form.control} name="notes" label={t('outcomes.form.notes')} multiline />
    </FormSheet>
  );
}
