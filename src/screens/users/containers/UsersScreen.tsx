import { useState } from 'react';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SearchBar } from '@/components/shared/SearchBar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { listUsersInfiniteOptions } from '@/services/api';
import { UserRow } from '../components/UserRow';

export function UsersScreen() {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  // Undefined until the first search, which a team of one is not offered.
  const [search, setSearch] = useState<string>();
  const query = usePagedQuery(listUsersInfiniteOptions({ query: { search } }));
  const isOnlyUser = search === undefined && query.data?.length === 1;

  return (
    <ScreenScaffold
      title={t('users.title')}
      isScrollable={false}
      isNarrow={isOnlyUser}
      headerContent={
        !isOnlyUser && (
          <SearchBar placeholder={t('users.searchPlaceholder')} value={search ?? ''} onSearch={setSearch} />
        )
      }
      primaryAction={
        canWrite('users:manage')
          ? { icon: 'add', label: t('users.addUser'), onPress: () => navigation.navigate('NewUser') }
          : undefined
      }
    >
      <PaginatedList
        query={query}
        columnCount={isOnlyUser ? 1 : undefined}
        header={
          isOnlyUser && (
            <EmptyState
              icon="people"
              animals={['beagle', 'gingerCat']}
              title={t('users.onlyUserTitle')}
              message={t('users.onlyUserMessage')}
            />
          )
        }
        renderItem={(user) => (
          <UserRow user={user} onPress={() => navigation.navigate('User', { userId: user.id })} />
        )}
        emptyState={<NoResults onClear={() => setSearch('')} />}
      />
    </ScreenScaffold>
  );
}
