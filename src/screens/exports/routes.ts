import { createLazyScreen, type ScreenDefinitions } from '@/navigation/screen-definition';

export type ExportsRoutes = {
  Export: undefined;
};

export const exportsScreens: ScreenDefinitions<ExportsRoutes> = {
  Export: {
    path: 'export',
    component: createLazyScreen(() => import('./containers/ExportScreen'), 'ExportScreen'),
    access: 'data:export',
  },
};
