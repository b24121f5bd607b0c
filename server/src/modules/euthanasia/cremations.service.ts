import { and, eq, isNull } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { assertNotStale, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError, ValidationError } from '../../http/errors.ts';
import { createKeyset } from '../../http/pagination.ts';
import { assertNotInFuture } from '../../http/date-validation.ts';
import { getNow } from '../../lib/dates.ts';
import { formatDate } from '../../lib/format.ts';
import { animalReferenceColumns, toAnimalReference } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { findLatestStay } from '../animals/stays.service.ts';
import { addTimelineEntry } from '../animals/timeline.service.ts';
import type {
  CreateCremationInput,
  ListCremationsQuery,
  UpdateCremationInput,
} from './cremations.schemas.ts';
import { cremations, type Cremation } from './euthanasia.tables.ts';

function toCremationDetail(context: OrgContext, cremation: Cremation) {
  return { ...cremation, animal: toAnimalReference(getRecord(context, animals, cremation.animalId)) };
}

function assertCremationDate(context: OrgContext, animalId: string, date: string): void {
  assertNotInFuture(context, 'date', date);
  const deathDate = findLatestStay(context, animalId)?.outcomeDate;
  if (deathDate && date < deathDate) {
    throw new ValidationError({
      date: `Choose a date on or after the death, ${formatDate(context.organisation, deathDate)}`,
    });
  }
}

function getUnvoidedCremation(context: OrgContext, id: string): Cremation {
  const cremation = getRecord(context, cremations, id);
  if (cremation.voidedAt)
    throw new BusinessRuleError('already_voided', 'This cremation record has been voided.');
  return cremation;
}

/** True when the animal has a cremation record that is not voided. */
export function isCremated(context: OrgContext, animalId: string): boolean {
  const cremation = context.db
    .select({ id: cremations.id })
    .from(cremations)
    .where(and(eq(cremations.animalId, animalId), isNull(cremations.voidedAt)))
    .get();
  return cremation !== undefined;
}

export function assertNotCremated(context: OrgContext, animalId: string): void {
  if (isCremated(context, animalId)) {
    throw new BusinessRuleError(
      'already_cremated',
      'This animal has a cremation record. If it is a mistake, void it first.',
    );
  }
}

export function listCremations(context: OrgContext, query: ListCremationsQuery) {
  const keyset = createKeyset(query, 'desc', [cremations.date, cremations.id]);
  const rows = context.db
    .select({ cremation: cremations, animal: animalReferenceColumns, cursor: keyset.cursor })
    .from(cremations)
    .innerJoin(animals, eq(animals.id, cremations.animalId))
    .where(
      and(
        eq(cremations.orgId, context.orgId),
        query.animalId ? eq(cremations.animalId, query.animalId) : undefined,
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, ({ cremation, animal }) => ({ ...cremation, animal }));
}

export function recordCremation(context: OrgContext, animalId: string, input: CreateCremationInput) {
  if (getRecord(context, animals, animalId).status !== 'deceased') {
    throw new BusinessRuleError(
      'not_deceased',
      'A cremation can be recorded only for an animal that has died.',
    );
  }
  assertNotCremated(context, animalId);
  assertCremationDate(context, animalId, input.date);
  addTimelineEntry(context, {
    animalId,
    kind: 'end_of_life',
    title: 'Cremated',
    detail: input.provider,
    date: input.date,
    readPermission: 'euthanasia:write',
  });
  return toCremationDetail(context, insertRecord(context, cremations, { ...input, animalId }));
}

export function updateCremation(
  context: OrgContext,
  id: string,
  { updatedAt, ...changes }: UpdateCremationInput,
) {
  const previous = getUnvoidedCremation(context, id);
  assertNotStale(previous, updatedAt);
  if (changes.date) assertCremationDate(context, previous.animalId, changes.date);
  return toCremationDetail(context, updateRecord(context, cremations, id, changes));
}

export function voidCremation(context: OrgContext, id: string, reason: string) {
  const { animalId } = getUnvoidedCremation(context, id);
  addTimelineEntry(context, {
    animalId,
    kind: 'end_of_life',
    title: 'Cremation record voided',
    detail: reason,
    readPermission: 'euthanasia:write',
  });
  const cremation = updateRecord(context, cremations, id, { voidedAt: getNow(context), voidReason: reason });
  return toCremationDetail(context, cremation);
}
