import { lazy } from 'react';
import type { ScreenDefinitions } from '@/navigation/screen-definition';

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
    component: lazy(async () => ({ default: (await import('./containers/AdminScreen')).AdminScreen })),
  },
  OrganisationSettings: {
    path: 'admin/organisation',
    access: 'organisation:configure',
    isEditor: true,
    component: lazy(async () => ({
      default: (await import('./containers/OrganisationSettingsScreen')).OrganisationSettingsScreen,
    })),
  },
  TaxSettings: {
    path: 'admin/tax',
    access: 'organisation:configure',
    isEditor: true,
    component: lazy(async () => ({
      default: (await import('./containers/TaxSettingsScreen')).TaxSettingsScreen,
    })),
  },
  Subscription: {
    path: 'admin/subscription',
    access: 'subscription:manage',
    component: lazy(async () => ({
      default: (await import('./containers/SubscriptionScreen')).SubscriptionScreen,
    })),
  },
  ActivityLog: {
    path: 'admin/activity',
    access: 'audit:read',
    component: lazy(async () => ({
      default: (await import('./containers/ActivityLogScreen')).ActivityLogScreen,
    })),
  },
};
