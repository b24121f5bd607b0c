import type { ScreenDefinitions } from '@/navigation/screen-definition';
import { IntakeScreen } from './containers/IntakeScreen';

export type IntakeRoutes = {
  /** `animalId` opens a new stay on that record; `microchip` fills that field; `caseId` records a seizure. */
  Intake: { animalId?: string; microchip?: string; caseId?: string } | undefined;
};

export const intakeScreens: ScreenDefinitions<IntakeRoutes> = {
  Intake: { path: 'intake', component: IntakeScreen, access: 'animals:write', isEditor: true },
};
