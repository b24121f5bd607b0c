import { createLazyScreen, type ScreenDefinitions } from '@/navigation/screen-definition';
import { EditVetVisitScreen } from './containers/EditVetVisitScreen';
import { MedicalScreen } from './containers/MedicalScreen';
import { NewVetVisitScreen } from './containers/NewVetVisitScreen';
import { VetVisitScreen } from './containers/VetVisitScreen';

export type MedicalRoutes = {
  Medical: undefined;
  MedicalProtocols: undefined;
  NewVetVisit: { animalId?: string; date?: string } | undefined;
  VetVisit: { vetVisitId: string };
  EditVetVisit: { vetVisitId: string };
};

export const medicalScreens: ScreenDefinitions<MedicalRoutes> = {
  Medical: { path: 'medical', component: MedicalScreen, access: 'medical:read' },
  MedicalProtocols: {
    path: 'medical/schedules',
    component: createLazyScreen(
      () => import('./containers/MedicalProtocolsScreen'),
      'MedicalProtocolsScreen',
    ),
    access: 'medical:read',
  },
  NewVetVisit: {
    path: 'vet-visits/new',
    component: NewVetVisitScreen,
    access: 'veterinary:write',
    isEditor: true,
  },
  VetVisit: { path: 'vet-visits/:vetVisitId', component: VetVisitScreen, access: 'medical:read' },
  EditVetVisit: {
    path: 'vet-visits/:vetVisitId/edit',
    component: EditVetVisitScreen,
    access: 'veterinary:write',
    isEditor: true,
  },
};
