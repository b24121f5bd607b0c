import { authScreens, type AuthRoutes } from '@/screens/auth/routes';
import { homeScreens, type HomeRoutes } from '@/screens/home/routes';
import { peopleScreens, type PeopleRoutes } from '@/screens/people/routes';
import type { ScreenDefinitions } from './screen-definition';

export type AppRoutes = AuthRoutes & HomeRoutes & PeopleRoutes;

export const screens: ScreenDefinitions<AppRoutes> = {
  ...authScreens,
  ...homeScreens,
  ...peopleScreens,
};
