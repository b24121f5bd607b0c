import { and, eq, isNull } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { deleteRecord, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { NotFoundError } from '../../http/errors.ts';
import { getToday } from '../../lib/dates.ts';
import { animalReferenceColumns, getDisplayName } from '../animals/animal-reference.ts';
import { animals, stays, type Stay } from '../animals/animals.tables.ts';
import { addTimelineEntry } from '../animals/timeline.service.ts';
import { listActiveHolds } from '../holds/active-holds.ts';
import { selectActiveHoldKind } from '../holds/hold-conditions.ts';
import { createHold } from '../holds/holds.service.ts';
import { assertPermission } from '../users/permissions.ts';
import { assertCaseIsOpen } from './cases.service.ts';
import { caseAnimals, cases } from './cases.tables.ts';

/** Users without `cases:read` see a hold's reason, so it does not identify the case. */
const COURT_HOLD_REASON = 'Seized; held until custody is decided';

type CaseAnimalLink = typeof caseAnimals.$inferSelect;

function findLink(context: OrgContext, caseId: string, animalId: string): CaseAnimalLink | undefined {
  return context.db
    .select()
    .from(caseAnimals)
    .where(
      and(
        eq(caseAnimals.orgId, context.orgId),
        eq(caseAnimals.caseId, caseId),
        eq(caseAnimals.animalId, animalId),
      ),
    )
    .get();
}

function addCaseTimelineEntry(
  context: OrgContext,
  link: CaseAnimalLink,
  event: 'Added to' | 'Removed from',
): void {
  const { id, number, title } = getRecord(context, cases, link.caseId);
  addTimelineEntry(context, {
    animalId: link.animalId,
    kind: 'case',
    title: `${event} ${number}`,
    detail: title,
    link: { type: 'case', id },
    readPermission: 'cases:read',
  });
}

export function listCaseAnimals(context: OrgContext, caseId: string) {
  return context.db
    .select({
      ...animalReferenceColumns,
      breed: animals.breed,
      colour: animals.colour,
      microchip: animals.microchip,
      status: animals.status,
      holdKind: selectActiveHoldKind(getToday(context)),
      intakeDate: stays.intakeDate,
    })
    .from(caseAnimals)
    .innerJoin(animals, eq(animals.id, caseAnimals.animalId))
    .leftJoin(stays, and(eq(stays.id, caseAnimals.stayId), isNull(stays.voidedAt)))
    .where(and(eq(caseAnimals.caseId, caseId), isNull(animals.archivedAt)))
    .orderBy(animals.sequenceNumber)
    .all();
}

/** Idempotent: returns the stored link when the animal is already on the case. */
export function addCaseAnimal(context: OrgContext, caseId: string, animalId: string): CaseAnimalLink {
  getRecord(context, cases, caseId);
  getRecord(context, animals, animalId);
  const storedLink = findLink(context, caseId, animalId);
  if (storedLink) return storedLink;
  const link = insertRecord(context, caseAnimals, { caseId, animalId });
  addCaseTimelineEntry(context, link, 'Added to');
  return link;
}

export function removeCaseAnimal(context: OrgContext, caseId: string, animalId: string): void {
  const link = findLink(context, caseId, animalId);
  if (!link) throw new NotFoundError();
  const name = getDisplayName(getRecord(context, animals, animalId));
  deleteRecord(context, caseAnimals, link.id, `${name}, ${getRecord(context, cases, caseId).number}`);
  addCaseTimelineEntry(context, link, 'Removed from');
}

/** Links the animal of a new `stay` to the case and, unless `hasCourtHold` is false, places an open-ended court hold. */
export function recordSeizure(
  context: RequestContext,
  { id: stayId, animalId, intakeDate }: Stay,
  { caseId, hasCourtHold = true }: { caseId: string; hasCourtHold?: boolean },
): void {
  assertPermission(context, 'cases:write');
  assertCaseIsOpen(context, caseId);
  updateRecord(context, caseAnimals, addCaseAnimal(context, caseId, animalId).id, { stayId });
  if (hasCourtHold && !listActiveHolds(context, animalId).some((hold) => hold.kind === 'court'))
    createHold(context, animalId, {
      kind: 'court',
      reason: COURT_HOLD_REASON,
      startDate: intakeDate,
      endDate: null,
    });
}
