import { z } from 'zod';
import { TextField } from '@/components/shared/fields/TextField';
import { FormSheet } from '@/components/shared/FormSheet';
import { RemoveRecordButton } from '@/components/shared/RemoveRecordButton';
import { useFormat } from '@/hooks/useFormat';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { requiredTextSchema } from '@/lib/form-schemas';
import { joinDetails } from '@/lib/format';
import { archiveCareEntryMutation, updateCareEntryMutation, type CareEntry } from '@/services/api';

const careEntryFormSchema = z.object({ notes: requiredTextSchema });

export function EditCareEntrySheet({ entry, onClose }: { entry: CareEntry; onClose: () => void }) {
  const format = useFormat();
  const form = useRecordForm(careEntryFormSchema, entry, ({ notes }) => ({ notes }));
  const { save, isSaving } = useSave(updateCareEntryMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });
  const path = { id: entry.id };

  return (
    <FormSheet
      title={t(`care.kind.${entry.kind}`)}
      subtitle={joinDetails(entry.userName, format.formatDateTime(entry.createdAt))}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) => save({ path, body: form.getChanges(values) }))}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="notes"
        label={t('care.notesLabel')}
        placeholder={t('care.notesPlaceholder')}
        multiline
      />
      <RemoveRecordButton
        label={t('care.removeEntry')}
        mutation={archiveCareEntryMutation()}
        recordId={entry.id}
        successMessage={t('care.entryRemoved')}
        onSuccess={onClose}
      />
    </FormSheet>
  );
}
