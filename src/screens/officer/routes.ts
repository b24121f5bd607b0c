import { createLazyScreen, type ScreenDefinitions } from '@/navigation/screen-definition';

export type OfficerRoutes = {
  Officer: { tab?: string } | undefined;
  NewCall: undefined;
  Call: { callId: string };
  EditCall: { callId: string };
  NewCase: undefined;
  Case: { caseId: string; tab?: string };
  EditCase: { caseId: string };
  NewMileageEntry: { caseId?: string } | undefined;
  EditMileageEntry: { entryId: string };
};

const READER = { access: 'cases:read' } as const;
const EDITOR = { access: 'cases:write', isEditor: true } as const;

export const officerScreens: ScreenDefinitions<OfficerRoutes> = {
  Officer: {
    ...READER,
    path: 'officer',
    component: createLazyScreen(() => import('./containers/OfficerScreen'), 'OfficerScreen'),
  },
  NewCall: {
    ...EDITOR,
    path: 'officer/calls/new',
    component: createLazyScreen(() => import('./containers/NewCallScreen'), 'NewCallScreen'),
  },
  Call: {
    ...READER,
    path: 'officer/calls/:callId',
    component: createLazyScreen(() => import('./containers/CallScreen'), 'CallScreen'),
  },
  EditCall: {
    ...EDITOR,
    path: 'officer/calls/:callId/edit',
    component: createLazyScreen(() => import('./containers/EditCallScreen'), 'EditCallScreen'),
  },
  NewCase: {
    ...EDITOR,
    path: 'officer/cases/new',
    component: createLazyScreen(() => import('./containers/NewCaseScreen'), 'NewCaseScreen'),
  },
  Case: {
    ...READER,
    path: 'officer/cases/:caseId',
    component: createLazyScreen(() => import('./containers/CaseScreen'), 'CaseScreen'),
  },
  EditCase: {
    ...EDITOR,
    path: 'officer/cases/:caseId/edit',
    component: createLazyScreen(() => import('./containers/EditCaseScreen'), 'EditCaseScreen'),
  },
  NewMileageEntry: {
    ...EDITOR,
    path: 'officer/mileage/new',
    component: createLazyScreen(() => import('./containers/NewMileageEntryScreen'), 'NewMileageEntryScreen'),
  },
  EditMileageEntry: {
    ...EDITOR,
    path: 'officer/mileage/:entryId/edit',
    component: createLazyScreen(
      () => import('./containers/EditMileageEntryScreen'),
      'EditMileageEntryScreen',
    ),
  },
};
