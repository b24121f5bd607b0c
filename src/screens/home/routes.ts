import type { ScreenDefinitions } from '@/navigation/screen-definition';
import { HomeScreen } from './containers/HomeScreen';
import { MoreScreen } from './containers/MoreScreen';

export type HomeRoutes = {
  Home: undefined;
  More: undefined;
};

export const homeScreens: ScreenDefinitions<HomeRoutes> = {
  Home: { path: '', component: HomeScreen, access: 'account:manage' },
  More: { path: 'more', component: MoreScreen, access: 'account:manage' },
};
