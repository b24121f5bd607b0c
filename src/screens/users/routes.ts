import { createLazyScreen, type ScreenDefinitions } from '@/navigation/screen-definition';

export type UserRoutes = {
  Users: undefined;
  NewUser: undefined;
  User: { userId: string };
};

export const userScreens: ScreenDefinitions<UserRoutes> = {
  Users: {
    path: 'admin/users',
    access: 'users:manage',
    component: createLazyScreen(() => import('./containers/UsersScreen'), 'UsersScreen'),
  },
  NewUser: {
    path: 'admin/users/new',
    access: 'users:manage',
    isEditor: true,
    component: createLazyScreen(() => import('./containers/NewUserScreen'), 'NewUserScreen'),
  },
  User: {
    path: 'admin/users/:userId',
    access: 'users:manage',
    component: createLazyScreen(() => import('./containers/UserScreen'), 'UserScreen'),
  },
};
