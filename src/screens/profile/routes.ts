import type { ScreenDefinitions } from '@/navigation/screen-definition';
import { ProfileScreen } from './containers/ProfileScreen';

export type ProfileRoutes = {
  Profile: undefined;
};

export const profileScreens: ScreenDefinitions<ProfileRoutes> = {
  Profile: { path: 'profile', component: ProfileScreen, access: 'account:manage' },
};
