import { Button } from '@/components/shared/Button';
import { FormSheet } from '@/components/shared/FormSheet';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import {
  createFolderMutation,
  deleteFolderMutation,
  updateFolderMutation,
  type Folder,
} from '@/services/api';
import { FolderFields } from '../components/FolderFields';
import { folderFormSchema, toFolderFormValues } from '../folder-form';

export function NewFolderSheet({ onClose }: { onClose: () => void }) {
  const navigation = useAppNavigation();
  const form = useAppForm(folderFormSchema, toFolderFormValues());
  const { save, isSaving } = useSave(createFolderMutation(), {
    form,
    onSuccess(folder) {
      onClose();
      navigation.navigate('Folder', { folderId: folder.id });
    },
  });

  return (
    <FormSheet
      title={t('files.newFolder')}
      form={form}
      submitLabel={t('files.saveFolder')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((body) => save({ body }))}
      onClose={onClose}
    >
      <FolderFields form={form} />
    </FormSheet>
  );
}

export function EditFolderSheet({ folder, onClose }: { folder: Folder; onClose: () => void }) {
  const navigation = useAppNavigation();
  const form = useRecordForm(folderFormSchema, folder, toFolderFormValues);
  const { save, isSaving } = useSave(updateFolderMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });
  const deletion = useSave(deleteFolderMutation(), {
    successMessage: t('files.folderDeleted'),
    onSuccess: () => navigation.popTo('Files'),
  });
  const path = { id: folder.id };

  return (
    <FormSheet
      title={t('files.editFolder')}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) => save({ path, body: form.getChanges(values) }))}
      onClose={onClose}
    >
      <FolderFields form={form} />
      {folder.fileCount === 0 && (
        <Button
          label={t('files.deleteFolder')}
          variant="danger"
          size="small"
          isBusy={deletion.isSaving}
          onPress={() => deletion.save({ path })}
        />
      )}
    </FormSheet>
  );
}
