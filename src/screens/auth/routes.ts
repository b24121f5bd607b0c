import type { ScreenDefinitions } from '@/navigation/screen-definition';
import { CreateOrganisationScreen } from './containers/CreateOrganisationScreen';
import { SignInScreen } from './containers/SignInScreen';

export type AuthRoutes = {
  SignIn: undefined;
  CreateOrganisation: undefined;
};

export const authScreens: ScreenDefinitions<AuthRoutes> = {
  SignIn: { path: 'sign-in', component: SignInScreen, access: 'signedOut' },
  CreateOrganisation: {
    path: 'create-organisation',
    component: CreateOrganisationScreen,
    access: 'signedOut',
  },
};
