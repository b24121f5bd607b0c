import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { getRecord, updateRecord } from '../../db/records.ts';
import { assertNotInFuture } from '../../http/date-validation.ts';
import { BusinessRuleError, ValidationError } from '../../http/errors.ts';
import { countDaysBetween } from '../../lib/dates.ts';
import { formatDate } from '../../lib/format.ts';
import { getDisplayName } from './animal-reference.ts';
import { animals, stays, type Animal, type Stay } from './animals.tables.ts';

/** Orders one animal's stays from latest to earliest, also when several began on the same date. */
export const latestStayOrder = [
  desc(stays.intakeDate),
  sql`${stays.outcomeDate} desc nulls first`,
  sql`${stays}.rowid desc`,
];

const getValidStaysQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(stays)
    .where(
      and(
        eq(stays.animalId, sql.placeholder('animalId')),
        eq(stays.orgId, sql.placeholder('orgId')),
        isNull(stays.voidedAt),
      ),
    )
    .orderBy(...latestStayOrder)
    .prepare(),
);

/** Returns the animal's stays that are not voided, latest first. */
export function listValidStays(context: OrgContext, animalId: string): Stay[] {
  return getValidStaysQuery(context.db).all({ animalId, orgId: context.orgId });
}

export function findLatestStay(context: OrgContext, animalId: string): Stay | undefined {
  return listValidStays(context, animalId)[0];
}

export function findOpenStay(context: OrgContext, animalId: string): Stay | undefined {
  return listValidStays(context, animalId).find((stay) => stay.outcomeDate === null);
}

export function getOpenStay(context: OrgContext, animalId: string): Stay {
  const stay = findOpenStay(context, animalId);
  if (stay) return stay;
  const animal = getRecord(context, animals, animalId);
  throw new BusinessRuleError('invalid_transition', `${getDisplayName(animal)} is not in your care.`);
}

export function countStayDays(stay: Pick<Stay, 'intakeDate' | 'outcomeDate'>, today: string): number {
  return Math.max(0, countDaysBetween(stay.intakeDate, stay.outcomeDate ?? today));
}

/** Throws a field error for `date` when it is in the future or precedes the intake of `stay`. */
export function assertOutcomeDate(context: OrgContext, stay: Stay, date: string): void {
  assertNotInFuture(context, 'date', date);
  if (date < stay.intakeDate) {
    const intakeDate = formatDate(context.organisation, stay.intakeDate);
    throw new ValidationError({ date: `Choose a date on or after the intake, ${intakeDate}` });
  }
}

/** Throws a field error for `intakeDate` when it is in the future or precedes the end of `previousStay`. */
export function assertIntakeDate(context: OrgContext, intakeDate: string, previousStay?: Stay): void {
  assertNotInFuture(context, 'intakeDate', intakeDate);
  if (previousStay?.outcomeDate && intakeDate < previousStay.outcomeDate) {
    const outcomeDate = formatDate(context.organisation, previousStay.outcomeDate);
    throw new ValidationError({
      intakeDate: `The previous stay ended on ${outcomeDate}. Choose that date or later`,
    });
  }
}

/** Call it after a write that adds, voids or redates a stay. */
export function refreshLatestIntakeDate(context: OrgContext, animalId: string): Animal {
  const latestIntakeDate = findLatestStay(context, animalId)?.intakeDate ?? '';
  return updateRecord(context, animals, animalId, { latestIntakeDate });
}
