import { lazy } from 'react';
import type { ScreenDefinitions } from '@/navigation/screen-definition';

export type ImportsRoutes = {
  Import: undefined;
  ImportDetail: { importId: string };
};

export const importsScreens: ScreenDefinitions<ImportsRoutes> = {
  Import: {
    path: 'imports',
    component: lazy(async () => ({ default: (await import('./containers/ImportScreen')).ImportScreen })),
    access: 'data:import',
    isEditor: true,
  },
  ImportDetail: {
    path: 'imports/:importId',
    component: lazy(async () => ({
      default: (await import('./containers/ImportDetailScreen')).ImportDetailScreen,
    })),
    access: 'data:import',
    isEditor: true,
  },
};
