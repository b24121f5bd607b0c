import type { ScreenDefinitions } from '@/navigation/screen-definition';
import { ChoosePasswordScreen } from './containers/ChoosePasswordScreen';
import { CreateOrganisationScreen } from './containers/CreateOrganisationScreen';
import { ForgotPasswordScreen } from './containers/ForgotPasswordScreen';
import { SignInScreen } from './containers/SignInScreen';

export type AuthRoutes = {
  SignIn: undefined;
  CreateOrganisation: undefined;
  ForgotPassword: { email?: string } | undefined;
  ChoosePassword: { token: string };
};

export const authScreens: ScreenDefinitions<AuthRoutes> = {
  SignIn: { path: 'sign-in', component: SignInScreen, access: 'signedOut' },
  ForgotPassword: { path: 'forgot-password', component: ForgotPasswordScreen, access: 'signedOut' },
  ChoosePassword: {
    path: 'choose-password/:token',
    component: ChoosePasswordScreen,
    access: 'public',
    isFullScreen: true,
  },
  CreateOrganisation: {
    path: 'create-organisation',
    component: CreateOrganisationScreen,
    access: 'signedOut',
  },
};
