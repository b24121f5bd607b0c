import type { ScreenDefinitions } from '@/navigation/screen-definition';
import { ChangeMedicationScreen } from './containers/ChangeMedicationScreen';
import { MedicationScreen } from './containers/MedicationScreen';
import { NewMedicationScreen } from './containers/NewMedicationScreen';

export type CareRoutes = {
  Medication: { medicationId: string };
  NewMedication: { animalId: string };
  ChangeMedication: { medicationId: string };
};

export const careScreens: ScreenDefinitions<CareRoutes> = {
  Medication: { path: 'medications/:medicationId', component: MedicationScreen, access: 'care:read' },
  NewMedication: {
    path: 'animals/:animalId/medications/new',
    component: NewMedicationScreen,
    access: 'care:write',
    isEditor: true,
  },
  ChangeMedication: {
    path: 'medications/:medicationId/change',
    component: ChangeMedicationScreen,
    access: 'care:write',
    isEditor: true,
  },
};
