import { createLazyScreen, type ScreenDefinitions } from '@/navigation/screen-definition';

export type BackupsRoutes = {
  Backups: undefined;
};

export const backupsScreens: ScreenDefinitions<BackupsRoutes> = {
  Backups: {
    path: 'admin/backups',
    component: createLazyScreen(() => import('./containers/BackupsScreen'), 'BackupsScreen'),
    access: 'organisation:configure',
  },
};
