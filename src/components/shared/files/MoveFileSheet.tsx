import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { listFoldersInfiniteOptions, updateFileMutation, type Folder, type StoredFile } from '@/services/api';
import { Badge } from '../Badge';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { PagedGroup } from '../PagedGroup';
import { Sheet } from '../Sheet';
import { FolderIcon } from './FolderIcon';

export function MoveFileSheet({ file, onClose }: { file: StoredFile; onClose: () => void }) {
  const query = usePagedQuery(listFoldersInfiniteOptions());
  const { save } = useSave(updateFileMutation(), { successMessage: t('files.moved'), onSuccess: onClose });

  function renderFolder({ id: folderId, name, audience }: Folder) {
    const isCurrent = folderId === file.folderId;
    return (
      <ListRow
        title={name}
        subtitle={t(`files.audiences.${audience}`)}
        leading={<FolderIcon audience={audience} />}
        trailing={isCurrent ? <Badge label={t('files.currentFolder')} /> : undefined}
        onPress={
          isCurrent
            ? undefined
            : () => save({ path: { key: file.key }, body: { folderId, updatedAt: file.updatedAt } })
        }
      />
    );
  }

  return (
    <Sheet title={t('files.move')} subtitle={file.name} onClose={onClose}>
      <PagedGroup
        query={query}
        renderItem={renderFolder}
        emptyState={
          <EmptyState
            isCompact
            icon="folder-outline"
            title={t('common.nothingToChoose')}
            message={t('files.noOtherFolderMessage')}
          />
        }
      />
    </Sheet>
  );
}
