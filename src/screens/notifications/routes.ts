import type { ScreenDefinitions } from '@/navigation/screen-definition';
import { NotificationsScreen } from './containers/NotificationsScreen';

export type NotificationRoutes = {
  Notifications: undefined;
};

export const notificationScreens: ScreenDefinitions<NotificationRoutes> = {
  Notifications: { path: 'notifications', component: NotificationsScreen, access: 'account:manage' },
};
