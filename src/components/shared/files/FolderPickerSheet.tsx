import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { listFoldersInfiniteOptions, type Folder } from '@/services/api';
import { Badge } from '../Badge';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { PagedGroup } from '../PagedGroup';
import { Sheet, type SheetProps } from '../Sheet';
import { FolderIcon } from './FolderIcon';

interface FolderPickerSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  /** A folder that is listed but cannot be selected. */
  currentFolderId?: string | null;
  onSelect: (folderId: string) => void;
}

export function FolderPickerSheet({ currentFolderId, onSelect, ...sheetProps }: FolderPickerSheetProps) {
  const query = usePagedQuery(listFoldersInfiniteOptions());

  function renderFolder({ id, name, audience }: Folder) {
    const isCurrent = id === currentFolderId;
    return (
      <ListRow
        title={name}
        subtitle={t(`files.audiences.${audience}`)}
        leading={<FolderIcon audience={audience} />}
        trailing={isCurrent ? <Badge label={t('files.currentFolder')} /> : undefined}
        onPress={isCurrent ? undefined : () => onSelect(id)}
      />
    );
  }

  return (
    <Sheet {...sheetProps}>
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
