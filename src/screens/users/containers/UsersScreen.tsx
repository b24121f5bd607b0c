import { EmptyState } from '@/components/shared/EmptyState';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { listUsersInfiniteOptions } from '@/services/api';
import { UserRow } from '../components/UserRow';

export function UsersScreen() {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const query = usePagedQuery(listUsersInfiniteOptions());
  const isOnlyUser = query.data?.length === 1;

  return (
    <ScreenScaffold
      title={t('users.title')}
      isScrollable={false}
      isNarrow={isOnlyUser}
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
        // The list always holds the admin who is looking at it.
        emptyState={null}
      />
    </ScreenScaffold>
  );
}
