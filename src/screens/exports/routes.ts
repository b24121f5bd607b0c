import { lazy } from 'react';
import type { ScreenDefinitions } from '@/navigation/screen-definition';

export type ExportsRoutes = {
  Export: undefined;
};

export const exportsScreens: ScreenDefinitions<ExportsRoutes> = {
  Export: {
    path: 'export',
    component: lazy(async () => ({ default: (await import('./containers/ExportScreen')).ExportScreen })),
    access: 'data:export',
  },
};
