import { z } from 'zod';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { requiredTextSchema } from '@/lib/form-schemas';
import { updateFileMutation, type StoredFile } from '@/services/api';
import { TextField } from '../fields/TextField';
import { FormSheet } from '../FormSheet';

const EXTENSION_PATTERN = /\.[a-z][a-z\d]{1,4}$/i;

const renameFormSchema = z.object({ name: requiredTextSchema });

/** Edits the name without its extension, which a device needs to open the file. */
export function RenameFileSheet({ file, onClose }: { file: StoredFile; onClose: () => void }) {
  const extension = EXTENSION_PATTERN.exec(file.name)?.[0] ?? '';
  const form = useRecordForm(renameFormSchema, file, ({ name }) => ({
    name: name.replace(EXTENSION_PATTERN, ''),
  }));
  const { save, isSaving } = useSave(updateFileMutation(), {
    form,
    successMessage: t('files.renamed'),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t('files.rename')}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit(({ name }) =>
        save({ path: { key: file.key }, body: form.getChanges({ name: name + extension }) }),
      )}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('files.fileName')} unit={extension} />
    </FormSheet>
  );
}
