import { lazy } from 'react';
import type { ScreenDefinitions } from '@/navigation/screen-definition';

export type MessagesRoutes = {
  MessageLog: undefined;
};

export const messagesScreens: ScreenDefinitions<MessagesRoutes> = {
  MessageLog: {
    path: 'admin/messages',
    component: lazy(async () => ({
      default: (await import('./containers/MessageLogScreen')).MessageLogScreen,
    })),
    access: 'organisation:configure',
  },
};
