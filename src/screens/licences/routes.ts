import type { ScreenDefinitions } from '@/navigation/screen-definition';
import { LicencesScreen } from './containers/LicencesScreen';
import { NewLicenceScreen } from './containers/NewLicenceScreen';

export type LicenceRoutes = {
  Licences: undefined;
  NewLicence: { animalId?: string } | undefined;
};

export const licenceScreens: ScreenDefinitions<LicenceRoutes> = {
  Licences: { path: 'licences', component: LicencesScreen, access: 'licences:read' },
  NewLicence: { path: 'licences/new', component: NewLicenceScreen, access: 'licences:write', isEditor: true },
};
