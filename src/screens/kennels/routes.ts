import { createLazyScreen, type ScreenDefinitions } from '@/navigation/screen-definition';
import { KennelsScreen } from './containers/KennelsScreen';

export type KennelRoutes = {
  Kennels: undefined;
  KennelSetup: undefined;
};

export const kennelScreens: ScreenDefinitions<KennelRoutes> = {
  Kennels: { path: 'kennels', component: KennelsScreen, access: 'kennels:read' },
  KennelSetup: {
    path: 'kennels/setup',
    component: createLazyScreen(() => import('./containers/KennelSetupScreen'), 'KennelSetupScreen'),
    access: 'kennels:configure',
  },
};
