import type { ScreenDefinitions } from '@/navigation/screen-definition';
import type { StartableOutcomeType } from '@/services/api';
import { AdoptionReturnScreen } from './containers/AdoptionReturnScreen';
import { NewOutcomeScreen } from './containers/NewOutcomeScreen';
import type { OutcomeView } from './containers/OutcomeList';
import { OutcomeScreen } from './containers/OutcomeScreen';
import { OutcomesScreen } from './containers/OutcomesScreen';
import { QueuedSignaturesScreen } from './containers/QueuedSignaturesScreen';
import { SignContractScreen } from './containers/SignContractScreen';

export type OutcomeRoutes = {
  Outcomes: { view?: OutcomeView } | undefined;
  Outcome: { outcomeId: string };
  NewOutcome: { animalId: string; type: StartableOutcomeType; personId?: string };
  SignContract: { outcomeId: string };
  QueuedSignatures: undefined;
  AdoptionReturn: { animalId: string };
};

export const outcomeScreens: ScreenDefinitions<OutcomeRoutes> = {
  Outcomes: { path: 'outcomes', component: OutcomesScreen, access: 'outcomes:read' },
  Outcome: { path: 'outcomes/:outcomeId', component: OutcomeScreen, access: 'outcomes:read' },
  NewOutcome: {
    path: 'animals/:animalId/outcomes/:type',
    component: NewOutcomeScreen,
    access: 'outcomes:write',
    isEditor: true,
  },
  SignContract: {
    path: 'outcomes/:outcomeId/sign',
    component: SignContractScreen,
    access: 'outcomes:write',
    isEditor: true,
    isFullScreen: true,
  },
  QueuedSignatures: {
    path: 'unsent-signatures',
    component: QueuedSignaturesScreen,
    access: 'account:manage',
  },
  AdoptionReturn: {
    path: 'animals/:animalId/adoption-return',
    component: AdoptionReturnScreen,
    access: 'placements:write',
    isEditor: true,
  },
};
