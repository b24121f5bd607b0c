import { createLazyScreen, type ScreenDefinitions } from '@/navigation/screen-definition';

export type MessagesRoutes = {
  MessageLog: undefined;
};

export const messagesScreens: ScreenDefinitions<MessagesRoutes> = {
  MessageLog: {
    path: 'admin/messages',
    component: createLazyScreen(() => import('./containers/MessageLogScreen'), 'MessageLogScreen'),
    access: 'organisation:configure',
  },
};
