import { lazy } from 'react';
import type { ScreenDefinitions } from '@/navigation/screen-definition';

export type TrainingRoutes = {
  Training: undefined;
  TrainingVideo: { videoId: string };
};

export const trainingScreens: ScreenDefinitions<TrainingRoutes> = {
  Training: {
    path: 'training',
    component: lazy(async () => ({ default: (await import('./containers/TrainingScreen')).TrainingScreen })),
    access: 'account:manage',
  },
  TrainingVideo: {
    path: 'training/:videoId',
    component: lazy(async () => ({
      default: (await import('./containers/TrainingVideoScreen')).TrainingVideoScreen,
    })),
    access: 'account:manage',
  },
};
