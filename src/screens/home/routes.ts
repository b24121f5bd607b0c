import type { ScreenDefinitions } from '@/navigation/screen-definition';
import { MoreScreen } from './containers/MoreScreen';

export type HomeRoutes = {
  More: undefined;
};

export const homeScreens: ScreenDefinitions<HomeRoutes> = {
  More: { path: 'more', component: MoreScreen, access: 'account:manage' },
};
