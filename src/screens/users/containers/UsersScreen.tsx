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

  return (
    <ScreenScaffold
      title={t('users.title')}
      isScrollable={false}
      primaryAction={
        canWrite('users:manage')
          ? { icon: 'add', label: t('users.addUser'), onPress: () => navigation.navigate('NewUser') }
          : undefined
      }
    >
      <PaginatedList
        query={query}
        renderItem={(user) => (
          <UserRow user={user} onPress={() => navigation.navigate('User', { userId: user.id })} />
        )}
        // The list always holds the admin who is looking at it.
        emptyState={null}
      />
    </ScreenScaffold>
  );
}
