import { lazy } from 'react';
import type { ScreenDefinitions } from '@/navigation/screen-definition';
import { KennelsScreen } from './containers/KennelsScreen';

export type KennelRoutes = {
  Kennels: undefined;
  KennelSetup: undefined;
};

export const kennelScreens: ScreenDefinitions<KennelRoutes> = {
  Kennels: { path: 'kennels', component: KennelsScreen, access: 'kennels:read' },
  KennelSetup: {
    path: 'kennels/setup',
    component: lazy(async () => ({
      default: (await import('./containers/KennelSetupScreen')).KennelSetupScreen,
    })),
    access: 'kennels:configure',
    isEditor: true,
  },
};
