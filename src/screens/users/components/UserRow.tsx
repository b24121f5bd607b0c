import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Badge, type BadgeProps } from '@/components/shared/Badge';
import type { TonedIcon } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { useSession } from '@/context/SessionContext';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import type { ManagedUser, Role } from '@/services/api';

const ROLE_BADGES: Record<Role, TonedIcon> = {
  admin: { icon: 'settings', tone: 'success' },
  staff: { icon: 'paw', tone: 'warning' },
  vet: { icon: 'medkit', tone: 'tertiary' },
  officer: { icon: 'shield', tone: 'info' },
  coordinator: { icon: 'heart', tone: 'tertiary' },
  bookkeeper: { icon: 'wallet', tone: 'info' },
  volunteer: { icon: 'hand-left', tone: 'neutral' },
};

function getStatusBadge(user: ManagedUser, currentUserId: string): BadgeProps | undefined {
  if (!user.isActive) return { label: t('users.deactivated') };
  if (user.isInvited) return { label: t('users.invited'), tone: 'warning' };
  return user.id === currentUserId ? { label: t('users.you') } : undefined;
}

export function UserRow({ user, onPress }: { user: ManagedUser; onPress?: () => void }) {
  const { hasLargeText } = useLayout();
  const badge = getStatusBadge(user, useSession().user.id);
  return (
    <ListGroup>
      <ListRow
        title={user.name}
        subtitle={user.email}
        leading={!hasLargeText && <Avatar name={user.name} />}
        onPress={onPress}
      >
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          <Badge label={t(`labels.role.${user.role}`)} {...ROLE_BADGES[user.role]} />
          {badge && <Badge {...badge} />}
        </View>
      </ListRow>
    </ListGroup>
  );
}
