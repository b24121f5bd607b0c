import { TextField } from '@/components/shared/fields/TextField';
import { FormSheet } from '@/components/shared/FormSheet';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { updateTaskMutation, type Task } from '@/services/api';
import { taskFormSchema } from '../task-form';

const notesFormSchema = taskFormSchema.pick({ notes: true });

export function TaskNotesSheet({ task, onClose }: { task: Task; onClose: () => void }) {
  const form = useRecordForm(notesFormSchema, task, ({ notes }) => ({ notes }));
  const { save, isSaving } = useSave(updateTaskMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={task.title}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) => save({ path: { id: task.id }, body: form.getChanges(values) }))}
      onClose={onClose}
    >
      <TextField control={form.control} name="notes" label={t('common.notes')} multiline />
    </FormSheet>
  );
}
