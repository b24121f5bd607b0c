import { t } from '@/i18n';
import type { Destination } from '@/navigation/destinations';
import type { ModuleFigures } from '@/services/api';

type ByRoute<Value> = Partial<Record<Destination['route'], Value>>;

const FIGURE_NAMES: ByRoute<keyof ModuleFigures> = {
  Outcomes: 'pendingOutcomeCount',
  People: 'personCount',
  LostReports: 'openLostReportCount',
  ListingFeeds: 'listedAnimalCount',
  Rounds: 'remainingRoundsCount',
  Medical: 'todayVetVisitCount',
  Calendar: 'todayEventCount',
  Licences: 'expiringLicenceCount',
  Officer: 'openCaseCount',
  Accounting: 'unpaidInvoiceCount',
  Inventory: 'lowStockCount',
  Reports: 'liveReleasePercent',
  Files: 'sharedFileCount',
  Admin: 'activeUserCount',
};

/** Returns the module's live figure as text, or its fixed description when it has no figure. */
export function getModuleCaption(route: Destination['route'], figures: ModuleFigures | undefined): string {
  const figureName = FIGURE_NAMES[route];
  const count = figureName && figures?.[figureName];
  if (figureName && count !== undefined) return t(`home.figures.${figureName}`, { count });
  const descriptions: ByRoute<string> = t('home.moduleDescriptions', { returnObjects: true });
  return descriptions[route] ?? '';
}
