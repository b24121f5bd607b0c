import type { ScreenDefinitions } from '@/navigation/screen-definition';
import type { Species } from '@/services/api';
import { IntakeScreen } from './containers/IntakeScreen';

export type IntakeRoutes = {
  /**
   * `animalId` opens a new stay on that record, and its `species` lets a kennel be proposed before the record loads.
   * `microchip` and `kennelId` fill those fields; `caseId` records a seizure.
   */
  Intake:
    | { animalId?: string; species?: Species; microchip?: string; kennelId?: string; caseId?: string }
    | undefined;
};

export const intakeScreens: ScreenDefinitions<IntakeRoutes> = {
  Intake: { path: 'intake', component: IntakeScreen, access: 'animals:write', isEditor: true },
};
