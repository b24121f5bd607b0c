import { createLazyScreen, type ScreenDefinitions } from '@/navigation/screen-definition';

export type AdminRoutes = {
  Admin: undefined;
  OrganisationSettings: undefined;
  TaxSettings: undefined;
  Subscription: undefined;
  ActivityLog: undefined;
};

export const adminScreens: ScreenDefinitions<AdminRoutes> = {
  Admin: {
    path: 'admin',
    access: 'organisation:configure',
    component: createLazyScreen(() => import('./containers/AdminScreen'), 'AdminScreen'),
  },
  OrganisationSettings: {
    path: 'admin/organisation',
    access: 'organisation:configure',
    component: createLazyScreen(
      () => import('./containers/OrganisationSettingsScreen'),
      'OrganisationSettingsScreen',
    ),
  },
  TaxSettings: {
    path: 'admin/tax',
    access: 'organisation:configure',
    component: createLazyScreen(() => import('./containers/TaxSettingsScreen'), 'TaxSettingsScreen'),
  },
  Subscription: {
    path: 'admin/subscription',
    access: 'subscription:manage',
    component: createLazyScreen(() => import('./containers/SubscriptionScreen'), 'SubscriptionScreen'),
  },
  ActivityLog: {
    path: 'admin/activity',
    access: 'audit:read',
    component: createLazyScreen(() => import('./containers/ActivityLogScreen'), 'ActivityLogScreen'),
  },
};
