import { createLazyScreen, type ScreenDefinitions } from '@/navigation/screen-definition';

export type EndOfLifeRoutes = {
  EndOfLife: undefined;
  NewEuthanasia: { animalId: string };
  EuthanasiaRecord: { recordId: string };
  NewCremation: { animalId: string };
  NewDrugBottle: undefined;
  DrugBottle: { bottleId: string };
  NewDrugLogEntry: { bottleId: string };
};

export const endOfLifeScreens: ScreenDefinitions<EndOfLifeRoutes> = {
  EndOfLife: {
    path: 'end-of-life',
    component: createLazyScreen(() => import('./containers/EndOfLifeScreen'), 'EndOfLifeScreen'),
    access: 'euthanasia:write',
  },
  NewEuthanasia: {
    path: 'animals/:animalId/euthanasia',
    component: createLazyScreen(() => import('./containers/NewEuthanasiaScreen'), 'NewEuthanasiaScreen'),
    access: 'euthanasia:write',
    isEditor: true,
  },
  EuthanasiaRecord: {
    path: 'end-of-life/euthanasia/:recordId',
    component: createLazyScreen(
      () => import('./containers/EuthanasiaRecordScreen'),
      'EuthanasiaRecordScreen',
    ),
    access: 'euthanasia:write',
  },
  NewCremation: {
    path: 'animals/:animalId/cremation',
    component: createLazyScreen(() => import('./containers/NewCremationScreen'), 'NewCremationScreen'),
    access: 'euthanasia:write',
    isEditor: true,
  },
  NewDrugBottle: {
    path: 'end-of-life/bottles/new',
    component: createLazyScreen(() => import('./containers/NewDrugBottleScreen'), 'NewDrugBottleScreen'),
    access: 'euthanasia:write',
    isEditor: true,
  },
  DrugBottle: {
    path: 'end-of-life/bottles/:bottleId',
    component: createLazyScreen(() => import('./containers/DrugBottleScreen'), 'DrugBottleScreen'),
    access: 'drugLog:read',
  },
  NewDrugLogEntry: {
    path: 'end-of-life/bottles/:bottleId/new-entry',
    component: createLazyScreen(() => import('./containers/NewDrugLogEntryScreen'), 'NewDrugLogEntryScreen'),
    access: 'euthanasia:write',
    isEditor: true,
  },
};
