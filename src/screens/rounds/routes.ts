import type { ScreenDefinitions } from '@/navigation/screen-definition';
import { RoundsScreen } from './containers/RoundsScreen';

export type RoundsRoutes = {
  /** `filter` is 'doses' or a ward's key. */
  Rounds: { filter?: string } | undefined;
};

export const roundsScreens: ScreenDefinitions<RoundsRoutes> = {
  Rounds: { path: 'rounds', component: RoundsScreen, access: 'care:read' },
};
