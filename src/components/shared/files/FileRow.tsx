import { useState } from 'react';
import { useDownload } from '@/hooks/useDownload';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { usePermissions } from '@/hooks/usePermissions';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { formatFileSize } from '@/lib/file-size';
import { joinDetails } from '@/lib/format';
import { deleteFileMutation, downloadFile, type FileListItem, type StoredFile } from '@/services/api';
import { ActionSheet } from '../ActionSheet';
import { Button } from '../Button';
import { IconButton, type IconAction } from '../IconButton';
import { ListRow } from '../ListRow';
import { FileThumbnail } from './FileThumbnail';
import { ImagePreviewSheet } from './ImagePreviewSheet';
import { MoveFileSheet } from './MoveFileSheet';
import { RenameFileSheet } from './RenameFileSheet';

interface FileRowProps {
  file: StoredFile & Partial<FileListItem>;
  /** Names the folder, animal or person that holds the file. */
  showsOwner?: boolean;
}

/** A ListRow that opens a file and has a menu to share, rename, move or delete it. Key it by file in a recycling list. */
export function FileRow({ file, showsOwner = false }: FileRowProps) {
  const { formatInstantDate, formatDateTime } = useFormat();
  const { hasLargeText } = useLayout();
  const canEdit = usePermissions().canWrite('files:write') && file.isEditable === true;
  const [activeSheet, setActiveSheet] = useState<'menu' | 'preview' | 'rename' | 'move'>();
  const { startDownload, isDownloading } = useDownload();
  const deletion = useSave(deleteFileMutation(), {
    confirmation: {
      title: t('files.deleteTitle', { name: file.name }),
      message: t('files.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    successMessage: t('files.deleted'),
  });

  const path = { key: file.key };
  const closeSheet = () => setActiveSheet(undefined);
  const shareAction: IconAction = {
    icon: 'share-outline',
    label: t('files.shareOrSave'),
    onPress: () =>
      startDownload({ fileName: file.name, request: (options) => downloadFile({ ...options, path }) }),
  };

  function openFile() {
    if (file.isImage) setActiveSheet('preview');
    else if (!isDownloading) shareAction.onPress();
  }

  return (
    <>
      <ListRow
        title={file.name}
        subtitle={joinDetails(
          showsOwner && file.ownerName,
          file.kind === 'contract' && t('files.signed'),
          formatInstantDate(file.createdAt),
          formatFileSize(file.size),
        )}
        leading={!hasLargeText && <FileThumbnail file={file} />}
        onPress={openFile}
        control={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('files.actionsFor', { name: file.name })}
            isBusy={isDownloading || deletion.isSaving}
            onPress={() => setActiveSheet('menu')}
          />
        }
      />
      {activeSheet === 'menu' && (
        <ActionSheet
          title={file.name}
          subtitle={joinDetails(file.uploadedByName, formatDateTime(file.createdAt))}
          leading={<FileThumbnail file={file} />}
          onClose={closeSheet}
          actions={[
            shareAction,
            canEdit && {
              icon: 'create-outline',
              label: t('files.rename'),
              onPress: () => setActiveSheet('rename'),
            },
            canEdit &&
              file.isMovable === true && {
                icon: 'folder-open-outline',
                label: t('files.move'),
                onPress: () => setActiveSheet('move'),
              },
            canEdit && {
              icon: 'trash-outline',
              tone: 'danger',
              label: t('common.delete'),
              onPress: () => deletion.save({ path }),
            },
          ]}
        />
      )}
      {activeSheet === 'preview' && (
        <ImagePreviewSheet
          title={file.name}
          fileKeys={[file.key]}
          footer={<Button {...shareAction} variant="secondary" isBusy={isDownloading} isFlexible />}
          onClose={closeSheet}
        />
      )}
      {activeSheet === 'rename' && <RenameFileSheet file={file} onClose={closeSheet} />}
      {activeSheet === 'move' && <MoveFileSheet file={file} onClose={closeSheet} />}
    </>
  );
}
