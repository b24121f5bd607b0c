import { createLazyScreen, type ScreenDefinitions } from '@/navigation/screen-definition';

export type ImportsRoutes = {
  Import: undefined;
  ImportDetail: { importId: string };
};

export const importsScreens: ScreenDefinitions<ImportsRoutes> = {
  Import: {
    path: 'imports',
    component: createLazyScreen(() => import('./containers/ImportScreen'), 'ImportScreen'),
    access: 'data:import',
  },
  ImportDetail: {
    path: 'imports/:importId',
    component: createLazyScreen(() => import('./containers/ImportDetailScreen'), 'ImportDetailScreen'),
    access: 'data:import',
  },
};
