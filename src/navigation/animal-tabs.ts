import type { ComponentType } from 'react';
import type { en } from '@/i18n/en';
import { AnimalExpensesTab } from '@/screens/accounting/containers/AnimalExpensesTab';
import { AnimalCareTab } from '@/screens/care/containers/AnimalCareTab';
import { AnimalEndOfLifeCard } from '@/screens/end-of-life/containers/AnimalEndOfLifeCard';
import { AnimalFilesTab } from '@/screens/files/containers/AnimalFilesTab';
import { AnimalHoldsSection } from '@/screens/holds/containers/AnimalHoldsSection';
import { AnimalLicenceTab } from '@/screens/licences/containers/AnimalLicenceTab';
import { AnimalLostReportsCard } from '@/screens/lost-reports/containers/AnimalLostReportsCard';
import { AnimalMedicalTab } from '@/screens/medical/containers/AnimalMedicalTab';
import { AnimalCasesSection } from '@/screens/officer/containers/AnimalCasesSection';
import { AnimalOutcomesTab } from '@/screens/outcomes/containers/AnimalOutcomesTab';
import { AnimalPlacementCard } from '@/screens/outcomes/containers/AnimalPlacementCard';
import { AnimalJourneyCard } from '@/screens/tasks/containers/AnimalJourneyCard';
import type { AnimalStatus, Permission } from '@/services/api';

// The parts that other areas contribute to an animal's detail screen.

export type AnimalTabName = keyof typeof en.animals.tabs;

export interface AnimalSection {
  name: string;
  component: ComponentType<{ animalId: string }>;
  permission: Permission;
  /** Omitted for a section that applies to every status. */
  isRelevant?: (status: AnimalStatus) => boolean;
}

/** The tabs that follow Profile. */
export const ANIMAL_TABS: (AnimalSection & { name: AnimalTabName })[] = [
  { name: 'care', component: AnimalCareTab, permission: 'care:read' },
  { name: 'medical', component: AnimalMedicalTab, permission: 'medical:read' },
  { name: 'licence', component: AnimalLicenceTab, permission: 'licences:read' },
  { name: 'outcomes', component: AnimalOutcomesTab, permission: 'outcomes:read' },
  { name: 'expenses', component: AnimalExpensesTab, permission: 'accounting:read' },
  { name: 'files', component: AnimalFilesTab, permission: 'files:readStaff' },
];

/** The cards at the top of the Profile tab, which show what happens next. */
export const ANIMAL_PROGRESS_CARDS: AnimalSection[] = [
  { name: 'placement', component: AnimalPlacementCard, permission: 'outcomes:read' },
  {
    name: 'endOfLife',
    component: AnimalEndOfLifeCard,
    permission: 'euthanasia:write',
    isRelevant: (status) => status === 'deceased',
  },
  { name: 'journey', component: AnimalJourneyCard, permission: 'animals:read' },
  { name: 'lostReports', component: AnimalLostReportsCard, permission: 'lostReports:read' },
];

/** The sections of the Profile tab that follow the badges. */
export const ANIMAL_PROFILE_SECTIONS: AnimalSection[] = [
  {
    name: 'holds',
    component: AnimalHoldsSection,
    permission: 'holds:read',
    isRelevant: (status) => status !== 'deceased',
  },
  { name: 'cases', component: AnimalCasesSection, permission: 'cases:read' },
];
