import type { OrgContext, RequestContext } from '../../context.ts';
import { BusinessRuleError, ValidationError } from '../../http/errors.ts';
import { formatDate } from '../../lib/format.ts';
import { getDisplayName } from '../animals/animal-reference.ts';
import { assertTransitionAllowed } from '../animals/animal-status.ts';
import type { Animal, Stay } from '../animals/animals.tables.ts';
import { assertOutcomeDate, getOpenStay } from '../animals/stays.service.ts';
import { assertNoBlockingHold } from '../holds/active-holds.ts';
import type { Person } from '../people/people.tables.ts';
import { hasPermission } from '../users/permissions.ts';
import { findLatestFoster, findPendingOutcome, getOutcomePersonName } from './outcome-records.ts';
import { OUTCOME_LABELS, type OutcomeType } from './outcome-types.ts';

/** Throws a field error for `date` when it is in the future, or precedes the intake or a foster. */
export function assertDateWithinStay(context: OrgContext, stay: Stay, date: string): void {
  assertOutcomeDate(context, stay, date);
  const foster = findLatestFoster(context, stay.id);
  if (foster && date < foster.date) {
    const startDate = formatDate(context.organisation, foster.date);
    throw new ValidationError({ date: `Choose a date on or after the start of the foster, ${startDate}` });
  }
}

/** Checks the status table, the date and the holds, and returns the animal's open stay. */
export function assertOutcomeAllowed(
  context: OrgContext,
  animal: Animal,
  type: OutcomeType,
  date: string,
): Stay {
  assertTransitionAllowed(animal, type);
  const stay = getOpenStay(context, animal.id);
  assertDateWithinStay(context, stay, date);
  assertNoBlockingHold(context, animal.id, type);
  return stay;
}

export function assertNoPendingOutcome(context: OrgContext, animal: Animal, stay: Stay): void {
  const pending = findPendingOutcome(context, stay.id);
  if (!pending) return;
  const description = `${OUTCOME_LABELS[pending.type].toLowerCase()} with ${getOutcomePersonName(context, pending)}`;
  throw new BusinessRuleError(
    'outcome_pending',
    `${getDisplayName(animal)} already has a pending ${description}. Finish or cancel it first.`,
    { outcomeId: pending.id },
  );
}

export function isPersonRestricted(person: Person, type: OutcomeType): boolean {
  return (
    (type === 'adoption' || type === 'foster') && (person.isDoNotAdopt || person.roles.includes('offender'))
  );
}

function describeRestriction(context: RequestContext, person: Person): string {
  if (person.isDoNotAdopt) return `${person.name} is flagged as do not adopt.`;
  if (hasPermission(context, 'cases:read')) return `${person.name} is tagged as an offender.`;
  return `Placements with ${person.name} need approval.`;
}

/** Throws `person_restricted`. The message names the offender tag only for a user with `cases:read`. */
export function assertPersonUnrestricted(context: RequestContext, person: Person, type: OutcomeType): void {
  if (!isPersonRestricted(person, type)) return;
  throw new BusinessRuleError(
    'person_restricted',
    `${describeRestriction(context, person)} Only an admin can go ahead.`,
  );
}
