import { and, eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { assertNotStale, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { assertNotInFuture } from '../../http/date-validation.ts';
import { BusinessRuleError, ValidationError } from '../../http/errors.ts';
import { createKeyset, type PageQuery } from '../../http/pagination.ts';
import { getNow, getToday } from '../../lib/dates.ts';
import { animals, type Stay } from '../animals/animals.tables.ts';
import { addTimelineEntry } from '../animals/timeline.service.ts';
import { getUnarchivedAnimal } from '../animals/unarchived-animal.ts';
import { refreshAnimalStep } from '../workflow/step-periods.service.ts';
import { describeHoldDuration, HOLD_LABELS, listActiveHolds } from './active-holds.ts';
import { getStandardEndDate } from './hold-periods.ts';
import type { CreateHoldInput, UpdateHoldInput } from './holds.schemas.ts';
import { holds, type Hold } from './holds.tables.ts';

function isPastDate(context: OrgContext, endDate: string | null): boolean {
  return endDate !== null && endDate < getToday(context);
}

/** Reports a hold whose `endDate` has passed as expired, also before the `expireHolds` job has run. */
function applyExpiry(context: OrgContext, hold: Hold): Hold {
  return hold.status === 'active' && isPastDate(context, hold.endDate)
    ? { ...hold, status: 'expired' }
    : hold;
}

function getActiveHold(context: OrgContext, id: string): Hold {
  const hold = applyExpiry(context, getRecord(context, holds, id));
  if (hold.status !== 'active') throw new BusinessRuleError('hold_ended', 'This hold has already ended.');
  return hold;
}

export function listHolds(context: OrgContext, animalId: string, query: PageQuery) {
  getRecord(context, animals, animalId);
  const keyset = createKeyset(query, 'desc', [holds.createdAt, holds.id]);
  const rows = context.db
    .select({ hold: holds, cursor: keyset.cursor })
    .from(holds)
    .where(and(eq(holds.animalId, animalId), eq(holds.orgId, context.orgId), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => applyExpiry(context, row.hold));
}

export function addHoldTimelineEntry(
  context: OrgContext,
  hold: Hold,
  { event, detail, date }: { event: string; detail?: string; date?: string },
): void {
  addTimelineEntry(context, {
    animalId: hold.animalId,
    kind: 'hold',
    title: `${HOLD_LABELS[hold.kind]} ${event}`,
    detail,
    date,
    readPermission: 'holds:read',
  });
}

function insertHold(context: OrgContext, animalId: string, input: CreateHoldInput): Hold {
  const today = getToday(context);
  const startDate = input.startDate ?? (input.endDate && input.endDate < today ? input.endDate : today);
  const endDate =
    input.endDate === undefined
      ? getStandardEndDate(context.organisation, input.kind, startDate)
      : input.endDate;
  assertNotInFuture(context, 'startDate', startDate);
  if (endDate && endDate < startDate)
    throw new ValidationError({ endDate: 'The hold cannot end before it starts' });

  const hold = insertRecord(context, holds, {
    animalId,
    kind: input.kind,
    reason: input.reason,
    startDate,
    endDate,
    status: isPastDate(context, endDate) ? 'expired' : 'active',
  });
  addHoldTimelineEntry(context, hold, {
    event: describeHoldDuration(context, hold),
    detail: hold.reason,
    date: startDate,
  });
  return hold;
}

export function createHold(context: OrgContext, animalId: string, input: CreateHoldInput): Hold {
  if (getUnarchivedAnimal(context, animalId).status === 'deceased')
    throw new BusinessRuleError('animal_deceased', 'A hold cannot be placed on an animal that has died.');
  const hold = insertHold(context, animalId, input);
  refreshAnimalStep(context, animalId);
  return hold;
}

/** Places the organisation's automatic hold on a stray intake, or extends it. Call it before `startStayWorkflow`. */
export function applyStrayHold(context: OrgContext, stay: Stay): void {
  const endDate = getStandardEndDate(context.organisation, 'stray', stay.intakeDate);
  if (stay.intakeType !== 'stray' || !endDate) return;
  const activeHold = listActiveHolds(context, stay.animalId).find((hold) => hold.kind === 'stray');
  if (!activeHold) {
    const reason = 'Time for an owner to come forward';
    insertHold(context, stay.animalId, { kind: 'stray', reason, startDate: stay.intakeDate, endDate });
  } else if (activeHold.endDate && activeHold.endDate < endDate) {
    updateHold(context, activeHold.id, { endDate, updatedAt: activeHold.updatedAt });
  }
}

export function updateHold(
  context: OrgContext,
  id: string,
  { updatedAt, ...changes }: UpdateHoldInput,
): Hold {
  const previous = getActiveHold(context, id);
  assertNotStale(previous, updatedAt);
  if (isPastDate(context, changes.endDate ?? null))
    throw new ValidationError({ endDate: 'Choose today or a later date, or release the hold' });
  const hold = updateRecord(context, holds, id, changes);
  if (hold.endDate !== previous.endDate)
    addHoldTimelineEntry(context, hold, { event: `now runs ${describeHoldDuration(context, hold)}` });
  return hold;
}

export function releaseHold(context: OrgContext, id: string, reason: string): Hold {
  getActiveHold(context, id);
  const hold = updateRecord(context, holds, id, {
    status: 'released',
    endedAt: getNow(context),
    releaseReason: reason,
  });
  addHoldTimelineEntry(context, hold, { event: 'released', detail: reason });
  refreshAnimalStep(context, hold.animalId);
  return hold;
}
