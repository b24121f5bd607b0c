import { createLazyScreen, type ScreenDefinitions } from '@/navigation/screen-definition';

export type TrainingRoutes = {
  Training: undefined;
  TrainingVideo: { videoId: string };
};

export const trainingScreens: ScreenDefinitions<TrainingRoutes> = {
  Training: {
    path: 'training',
    component: createLazyScreen(() => import('./containers/TrainingScreen'), 'TrainingScreen'),
    access: 'account:manage',
  },
  TrainingVideo: {
    path: 'training/:videoId',
    component: createLazyScreen(() => import('./containers/TrainingVideoScreen'), 'TrainingVideoScreen'),
    access: 'account:manage',
  },
};
