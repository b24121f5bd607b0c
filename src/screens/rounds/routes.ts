import type { ScreenDefinitions } from '@/navigation/screen-definition';
import { RoundsScreen } from './containers/RoundsScreen';

export type RoundsRoutes = {
  Rounds: undefined;
};

export const roundsScreens: ScreenDefinitions<RoundsRoutes> = {
  Rounds: { path: 'rounds', component: RoundsScreen, access: 'care:read' },
};
