import { Avatar } from '@/components/shared/Avatar';
import { Badge, type BadgeProps } from '@/components/shared/Badge';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { useSession } from '@/context/SessionContext';
import { t } from '@/i18n';
import type { ManagedUser } from '@/services/api';

function getStatusBadge(user: ManagedUser, currentUserId: string): BadgeProps | undefined {
  if (!user.isActive) return { label: t('users.deactivated') };
  if (user.isInvited) return { label: t('users.invited'), tone: 'warning' };
  return user.id === currentUserId ? { label: t('users.you'), tone: 'success' } : undefined;
}

export function UserRow({ user, onPress }: { user: ManagedUser; onPress?: () => void }) {
  const badge = getStatusBadge(user, useSession().user.id);
  return (
    <ListGroup>
      <ListRow
        title={user.name}
        subtitle={`${t(`labels.role.${user.role}`)}\n${user.email}`}
        leading={<Avatar name={user.name} />}
        trailing={badge && <Badge {...badge} />}
        onPress={onPress}
      />
    </ListGroup>
  );
}
