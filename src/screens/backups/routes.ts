import { lazy } from 'react';
import type { ScreenDefinitions } from '@/navigation/screen-definition';

export type BackupsRoutes = {
  Backups: undefined;
};

export const backupsScreens: ScreenDefinitions<BackupsRoutes> = {
  Backups: {
    path: 'admin/backups',
    component: lazy(async () => ({ default: (await import('./containers/BackupsScreen')).BackupsScreen })),
    access: 'organisation:configure',
  },
};
