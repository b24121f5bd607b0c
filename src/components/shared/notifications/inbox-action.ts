import { t } from '@/i18n';
import type { IconAction } from '../IconButton';

/** Returns the bell button with its unread badge. */
export function createInboxAction(unreadCount: number, onPress: () => void): IconAction {
  return {
    icon: 'notifications-outline',
    label: unreadCount > 0 ? t('inbox.unreadLabel', { count: unreadCount }) : t('inbox.title'),
    badgeCount: unreadCount,
    onPress,
  };
}
