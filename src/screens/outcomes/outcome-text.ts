import { t } from '@/i18n';
import type { Outcome, SignedOutcomeType } from '@/services/api';

const DAYS_PER_WEEK = 7;
const DAYS_PER_MONTH = 30;

export function countCoveredAnimals(outcome: Outcome): number {
  return outcome.relatedOutcomes.length + 1;
}

/** The animal's name, or "4 animals" when the contract covers several. */
export function formatCoveredAnimals(outcome: Outcome): string {
  const count = countCoveredAnimals(outcome);
  return count === 1 ? outcome.animal.displayName : t('outcomes.animalCount', { count });
}

export function formatContractSubject(outcome: Outcome, type: SignedOutcomeType): string {
  return t(`outcomes.summaryTitle.${type}`, { name: formatCoveredAnimals(outcome) });
}

function formatDayOffset(dayCount: number): string {
  if (dayCount > 0 && dayCount % DAYS_PER_MONTH === 0)
    return t('signing.completion.monthCount', { count: dayCount / DAYS_PER_MONTH });
  if (dayCount > 0 && dayCount % DAYS_PER_WEEK === 0)
    return t('signing.completion.weekCount', { count: dayCount / DAYS_PER_WEEK });
  return t('common.dayCount', { count: dayCount });
}

/** "After 3 days, 3 weeks and 3 months" */
export function formatCheckIns(dayOffsets: number[]): string {
  const labels = [...new Set(dayOffsets)].map(formatDayOffset);
  const last = labels.pop();
  return labels.length === 0
    ? t('signing.completion.checkInTime', { last })
    : t('signing.completion.checkInTimes', { earlier: labels.join(', '), last });
}
