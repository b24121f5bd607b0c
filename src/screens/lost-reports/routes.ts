import type { ScreenDefinitions } from '@/navigation/screen-definition';
import { EditLostReportScreen } from './containers/EditLostReportScreen';
import { LostReportScreen } from './containers/LostReportScreen';
import { LostReportsScreen } from './containers/LostReportsScreen';
import { NewLostReportScreen } from './containers/NewLostReportScreen';

export type LostReportRoutes = {
  LostReports: undefined;
  NewLostReport: undefined;
  LostReport: { lostReportId: string };
  EditLostReport: { lostReportId: string };
};

export const lostReportScreens: ScreenDefinitions<LostReportRoutes> = {
  LostReports: { path: 'lost-and-found', component: LostReportsScreen, access: 'lostReports:read' },
  NewLostReport: {
    path: 'lost-and-found/new',
    component: NewLostReportScreen,
    access: 'lostReports:write',
    isEditor: true,
  },
  LostReport: {
    path: 'lost-and-found/:lostReportId',
    component: LostReportScreen,
    access: 'lostReports:read',
  },
  EditLostReport: {
    path: 'lost-and-found/:lostReportId/edit',
    component: EditLostReportScreen,
    access: 'lostReports:write',
    isEditor: true,
  },
};
