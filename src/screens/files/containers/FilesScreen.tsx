import { useState } from 'react';
import { View } from 'react-native';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import { FileRow } from '@/components/shared/files/FileRow';
import { FolderPickerSheet } from '@/components/shared/files/FolderPickerSheet';
import type { IconAction } from '@/components/shared/IconButton';
import { ListGroup } from '@/components/shared/ListGroup';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SearchBar } from '@/components/shared/SearchBar';
import { Section, SectionHeader } from '@/components/shared/Section';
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
  const canEdit = usePermissions().canWrite('files:write');
  const [search, setSearch] = useState('');
  const [activeSheet, setActiveSheet] = useState<'newFolder' | 'folderPicker'>();
  const foldersQuery = usePagedQuery(listFoldersInfiniteOptions());
  const filesQuery = usePagedQuery(listFilesInfiniteOptions({ query: { search } }));

  const closeSheet = () => setActiveSheet(undefined);
  const newFolderAction: IconAction | undefined = canEdit
    ? { icon: 'add', label: t('files.newFolder'), onPress: () => setActiveSheet('newFolder') }
    : undefined;
  const addFileAction: IconAction = {
    icon: 'add',
    label: t('files.addFile'),
    onPress: () => setActiveSheet('folderPicker'),
  };

  function startUpload(folderId: string) {
    closeSheet();
    navigation.navigate('Folder', { folderId, action: 'upload' });
  }

  function renderFolders(folders: Folder[]) {
    if (folders.length === 0) {
      return (
        <EmptyState
          icon="folder"
          animals={['redDog', 'greyCat']}
          title={t('files.noFoldersTitle')}
          message={t('files.emptyMessage')}
          action={newFolderAction}
        />
      );
    }
    return (
      <Section title={t('files.folders')} action={newFolderAction}>
        <FolderGrid folders={folders} onOpen={({ id }) => navigation.navigate('Folder', { folderId: id })} />
      </Section>
    );
  }

  return (
    <ScreenScaffold
      title={t('files.title')}
      isScrollable={false}
      primaryAction={canEdit && foldersQuery.data?.length ? addFileAction : undefined}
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
      {activeSheet === 'newFolder' && <NewFolderSheet onClose={closeSheet} />}
      {activeSheet === 'folderPicker' && (
        <FolderPickerSheet
          title={t('files.addFile')}
          subtitle={t('files.chooseFolder')}
          onSelect={startUpload}
          onClose={closeSheet}
        />
      )}
    </ScreenScaffold>
  );
}
