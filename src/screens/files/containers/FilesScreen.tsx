import { useState } from 'react';
import { View } from 'react-native';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import { FileRow } from '@/components/shared/files/FileRow';
import type { IconAction } from '@/components/shared/IconButton';
import { ListGroup } from '@/components/shared/ListGroup';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SearchBar } from '@/components/shared/SearchBar';
import { SectionHeader } from '@/components/shared/Section';
import { ShowMoreButton } from '@/components/shared/ShowMoreButton';
import { ListSkeleton } from '@/components/shared/Skeleton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { listFilesInfiniteOptions, listFoldersInfiniteOptions, type Folder } from '@/services/api';
import { FolderGrid } from '../components/FolderGrid';
import { NewFolderSheet } from './FolderSheets';

export function FilesScreen() {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const [search, setSearch] = useState('');
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);
  const foldersQuery = usePagedQuery(listFoldersInfiniteOptions());
  const filesQuery = usePagedQuery(listFilesInfiniteOptions({ query: { search } }));

  const addAction: IconAction | undefined = canWrite('files:write')
    ? { icon: 'add', label: t('files.newFolder'), onPress: () => setIsCreatingFolder(true) }
    : undefined;

  function renderFolders(folders: Folder[]) {
    if (folders.length === 0) {
      return (
        <EmptyState
          icon="folder"
          animals={['redDog', 'greyCat']}
          title={t('files.noFoldersTitle')}
          message={t('files.emptyMessage')}
          action={addAction}
        />
      );
    }
    return (
      <FolderGrid folders={folders} onOpen={({ id }) => navigation.navigate('Folder', { folderId: id })} />
    );
  }

  return (
    <ScreenScaffold
      title={t('files.title')}
      isScrollable={false}
      primaryAction={foldersQuery.data?.length === 0 ? undefined : addAction}
      headerContent={
        <SearchBar placeholder={t('files.searchPlaceholder')} value={search} onSearch={setSearch} />
      }
    >
      <PaginatedList
        query={filesQuery}
        header={
          !search &&
          filesQuery.data && (
            <View>
              <QueryBoundary query={foldersQuery} skeleton={<ListSkeleton rowCount={2} />}>
                {renderFolders}
              </QueryBoundary>
              <ShowMoreButton query={foldersQuery} />
              {filesQuery.data.length > 0 && (
                <View className="-mb-2.5 mt-2.5">
                  <SectionHeader title={t('files.recentFiles')} />
                </View>
              )}
            </View>
          )
        }
        renderItem={(file) => (
          <ListGroup>
            <FileRow key={file.id} file={file} showsOwner />
          </ListGroup>
        )}
        emptyState={search ? <NoResults onClear={() => setSearch('')} /> : null}
      />
      {isCreatingFolder && <NewFolderSheet onClose={() => setIsCreatingFolder(false)} />}
    </ScreenScaffold>
  );
}
