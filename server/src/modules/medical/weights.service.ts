import { and, eq, isNull, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { assertNotStale, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { createKeyset, type PageQuery } from '../../http/pagination.ts';
import { assertNotInFuture } from '../../http/date-validation.ts';
import { getNow } from '../../lib/dates.ts';
import { animals } from '../animals/animals.tables.ts';
import { getUnarchivedAnimal } from '../animals/unarchived-animal.ts';
import { weights, type Weight } from './medical.tables.ts';
import type { CreateWeightInput, UpdateWeightInput } from './weights.schemas.ts';

export function listWeights(context: OrgContext, animalId: string, query: PageQuery) {
  getRecord(context, animals, animalId);
  const keyset = createKeyset(query, 'desc', [weights.date, sql`rowid`]);
  const rows = context.db
    .select({ weight: weights, cursor: keyset.cursor })
    .from(weights)
    .where(
      and(
        eq(weights.animalId, animalId),
        eq(weights.orgId, context.orgId),
        isNull(weights.archivedAt),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => row.weight);
}

export function createWeight(context: OrgContext, animalId: string, input: CreateWeightInput): Weight {
  getUnarchivedAnimal(context, animalId);
  assertNotInFuture(context, 'date', input.date);
  return insertRecord(context, weights, { ...input, animalId });
}

export function updateWeight(
  context: OrgContext,
  id: string,
  { updatedAt, ...changes }: UpdateWeightInput,
): Weight {
  assertNotStale(getRecord(context, weights, id), updatedAt);
  assertNotInFuture(context, 'date', changes.date);
  return updateRecord(context, weights, id, changes);
}

export function archiveWeight(context: OrgContext, id: string): void {
  updateRecord(context, weights, id, { archivedAt: getNow(context) });
}
