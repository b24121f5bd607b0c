import { useState } from 'react';
import { Banner } from '@/components/shared/Banner';
import { EmptyState } from '@/components/shared/EmptyState';
import { FileRow } from '@/components/shared/files/FileRow';
import { FileUploader } from '@/components/shared/files/FileUploader';
import type { IconAction } from '@/components/shared/IconButton';
import { ListGroup } from '@/components/shared/ListGroup';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { getFolderOptions, listFilesInfiniteOptions } from '@/services/api';
import { EditFolderSheet } from './FolderSheets';

export function FolderScreen() {
  const { folderId, action } = useRouteParams<'Folder'>();
  const navigation = useAppNavigation();
  const canEdit = usePermissions().canWrite('files:write');
  const [isEditing, setIsEditing] = useState(false);
  const folderQuery = useApiQuery(getFolderOptions({ path: { id: folderId } }));
  const filesQuery = usePagedQuery(listFilesInfiniteOptions({ query: { folderId } }));

  const editAction: IconAction = {
    icon: 'create-outline',
    label: t('files.editFolder'),
    onPress: () => setIsEditing(true),
  };
  const addAction: IconAction | undefined = canEdit
    ? { icon: 'add', label: t('files.addFile'), onPress: () => navigation.setParams({ action: 'upload' }) }
    : undefined;

  return (
    <QueryScreen title={t('files.folder')} query={folderQuery}>
      {(folder) => (
        <ScreenScaffold
          title={folder.name}
          subtitle={t('files.fileCount', { count: folder.fileCount })}
          isScrollable={false}
          actions={canEdit ? [editAction] : []}
          primaryAction={addAction}
        >
          <PaginatedList
            query={filesQuery}
            header={
              <>
                <Banner
                  tone="neutral"
                  icon={folder.audience === 'staff' ? 'lock-closed-outline' : 'people-outline'}
                  title={t(`files.audienceNotes.${folder.audience}`)}
                />
                <FileUploader
                  owner={{ folderId }}
                  isMenuOpen={action === 'upload'}
                  onCloseMenu={() => navigation.setParams({ action: undefined })}
                />
              </>
            }
            renderItem={(file) => (
              <ListGroup>
                <FileRow key={file.id} file={file} />
              </ListGroup>
            )}
            emptyState={
              <EmptyState
                icon="cloud-upload"
                animals={['redDog', 'greyCat']}
                title={t('files.emptyFolderTitle')}
                message={t('files.emptyFolderMessage')}
                action={addAction}
              />
            }
          />
          {isEditing && <EditFolderSheet folder={folder} onClose={() => setIsEditing(false)} />}
        </ScreenScaffold>
      )}
    </QueryScreen>
  );
}
