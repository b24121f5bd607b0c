import type { RequestContext } from '../../context.ts';
import { countDaysBetween } from '../../lib/dates.ts';
import type { HoldKind } from '../holds/holds.tables.ts';
import { hasPermission } from '../users/permissions.ts';
import type { Animal, Stay } from './animals.tables.ts';
import { countStayDays } from './stays.service.ts';

/** Returns the response fields that derive from the animal's latest stay and the date. */
export function deriveStayFields(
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

/** A user without `holds:read` learns only that a hold exists. */
export function deriveHoldFields(context: RequestContext, activeHoldKind: HoldKind | null | undefined) {
  return {
    isOnHold: Boolean(activeHoldKind),
    holdKind: activeHoldKind && hasPermission(context, 'holds:read') ? activeHoldKind : undefined,
  };
}
