import { and, eq, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { updateRecord } from '../../db/records.ts';
import { BusinessRuleError } from '../../http/errors.ts';
import { getNow, getToday } from '../../lib/dates.ts';
import { formatDate } from '../../lib/format.ts';
import type { ClosingOutcomeType } from '../animals/animal-enums.ts';
import type { Stay } from '../animals/animals.tables.ts';
import { isActiveHold, latestEndFirst } from './hold-conditions.ts';
import { HOLD_KINDS, holds, type Hold, type HoldKind } from './holds.tables.ts';

type OutcomeType = ClosingOutcomeType | 'foster';

export const HOLD_LABELS: Record<HoldKind, string> = {
  stray: 'Stray hold',
  bite: 'Bite quarantine',
  court: 'Court hold',
  medical: 'Medical hold',
};

const BLOCKING_HOLD_KINDS: Partial<Record<OutcomeType, readonly HoldKind[]>> = {
  adoption: HOLD_KINDS,
  rescue: HOLD_KINDS,
  return_to_field: HOLD_KINDS,
  euthanasia: HOLD_KINDS,
  return_to_owner: ['court'],
};

const getActiveHoldsQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(holds)
    .where(
      and(
        eq(holds.animalId, sql.placeholder('animalId')),
        eq(holds.orgId, sql.placeholder('orgId')),
        isActiveHold(sql.placeholder('today')),
      ),
    )
    .orderBy(latestEndFirst)
    .prepare(),
);

/** Returns the animal's active holds, starting with the one that ends last. */
export function listActiveHolds(context: OrgContext, animalId: string): Hold[] {
  return getActiveHoldsQuery(context.db).all({ animalId, orgId: context.orgId, today: getToday(context) });
}

export function describeHoldDuration(context: OrgContext, { endDate }: Hold): string {
  return endDate ? `through ${formatDate(context.organisation, endDate)}` : 'until it is released';
}

/** Throws `active_hold`, with the hold in `details`, when an active hold refuses `outcomeType`. */
export function assertNoBlockingHold(context: OrgContext, animalId: string, outcomeType: OutcomeType): void {
  const hold = listActiveHolds(context, animalId).find(({ kind }) =>
    BLOCKING_HOLD_KINDS[outcomeType]?.includes(kind),
  );
  if (!hold) return;

  const { id: holdId, kind, reason, endDate } = hold;
  throw new BusinessRuleError(
    'active_hold',
    `This animal is under a ${HOLD_LABELS[kind].toLowerCase()} ${describeHoldDuration(context, hold)}.`,
    { holdId, animalId, kind, reason, endDate },
  );
}

/** A bite quarantine or court order still applies to an animal that is back with its owner or missing. */
function isActiveAfterStay(hold: Hold, stay: Stay): boolean {
  const canReturn = stay.outcomeType === 'return_to_owner' || stay.outcomeType === 'lost_in_care';
  const predatesVoidedStay = stay.voidedAt !== null && hold.createdAt < stay.createdAt;
  return predatesVoidedStay || (canReturn && (hold.kind === 'bite' || hold.kind === 'court'));
}

export function endStayHolds(context: OrgContext, stay: Stay): void {
  for (const hold of listActiveHolds(context, stay.animalId)) {
    if (isActiveAfterStay(hold, stay)) continue;
    updateRecord(context, holds, hold.id, {
      status: 'stay_closed',
      endedAt: getNow(context),
      endedByStayId: stay.id,
    });
  }
}

export function restoreStayHolds(context: OrgContext, stay: Stay): void {
  const endedHolds = context.db
    .select({ id: holds.id })
    .from(holds)
    .where(and(eq(holds.animalId, stay.animalId), eq(holds.endedByStayId, stay.id)))
    .all();
  for (const { id } of endedHolds)
    updateRecord(context, holds, id, { status: 'active', endedAt: null, endedByStayId: null });
}
