import { t } from '@/i18n';
import type { IconAction } from './IconButton';

/** Returns a header's "More actions" button. */
export function createMenuAction(onPress: () => void): IconAction {
  return { icon: 'ellipsis-horizontal', label: t('common.moreActions'), onPress };
}

/** Returns a Section's "Add" link. */
export function createAddAction(accessibilityLabel: string, onPress: () => void) {
  return { icon: 'add', label: t('common.add'), accessibilityLabel, onPress } as const;
}

/** Returns the bell button with its unread badge. */
export function createInboxAction(unreadCount: number, onPress: () => void): IconAction {
  return {
    icon: 'notifications-outline',
    label: unreadCount > 0 ? t('inbox.unreadLabel', { count: unreadCount }) : t('inbox.title'),
    badgeCount: unreadCount,
    onPress,
  };
}
