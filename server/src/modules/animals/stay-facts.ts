import { countDaysBetween } from '../../lib/dates.ts';
import type { Animal, Stay } from './animals.tables.ts';
import { countStayDays } from './stays.service.ts';

/** Returns the response fields that derive from the animal's latest stay and the date. */
export function deriveStayFacts(
  { status, estimatedBirthDate }: Pick<Animal, 'status' | 'estimatedBirthDate'>,
  latestStay: Pick<Stay, 'intakeType' | 'intakeDate' | 'outcomeDate'> | null | undefined,
  today: string,
) {
  const ageDate = status === 'deceased' ? (latestStay?.outcomeDate ?? today) : today;
  return {
    intakeType: latestStay?.intakeType ?? null,
    intakeDate: latestStay?.intakeDate ?? null,
    daysInCare: latestStay ? countStayDays(latestStay, today) : null,
    ageDays: estimatedBirthDate ? Math.max(0, countDaysBetween(estimatedBirthDate, ageDate)) : null,
  };
}
