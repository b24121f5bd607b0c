import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { updateFileMutation, type StoredFile } from '@/services/api';
import { FolderPickerSheet } from './FolderPickerSheet';

export function MoveFileSheet({ file, onClose }: { file: StoredFile; onClose: () => void }) {
  const { save } = useSave(updateFileMutation(), { successMessage: t('files.moved'), onSuccess: onClose });
  return (
    <FolderPickerSheet
      title={t('files.move')}
      subtitle={file.name}
      currentFolderId={file.folderId}
      onSelect={(folderId) =>
        save({ path: { key: file.key }, body: { folderId, updatedAt: file.updatedAt } })
      }
      onClose={onClose}
    />
  );
}
