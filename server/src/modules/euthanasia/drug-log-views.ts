import { and, eq, gt } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { createKeyset, type PageQuery } from '../../http/pagination.ts';
import { getToday } from '../../lib/dates.ts';
import { toAnimalReference } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import type { ListDrugBottlesQuery } from './drug-log.schemas.ts';
import { drugBottles, drugLogEntries, type DrugBottle, type DrugLogEntry } from './drug-log.tables.ts';

export function toDrugBottleDetail(context: OrgContext, bottle: DrugBottle) {
  return { ...bottle, isExpired: bottle.expiryDate !== null && bottle.expiryDate < getToday(context) };
}

export function toDrugLogEntryDetail(context: OrgContext, entry: DrugLogEntry) {
  return {
    ...entry,
    animal: entry.animalId ? toAnimalReference(getRecord(context, animals, entry.animalId)) : null,
  };
}

export function listDrugBottles(context: OrgContext, query: ListDrugBottlesQuery) {
  const keyset = createKeyset(query, 'desc', [drugBottles.number]);
  const balanceCondition = query.isEmpty ? eq(drugBottles.balance, 0) : gt(drugBottles.balance, 0);
  const rows = context.db
    .select({ bottle: drugBottles, cursor: keyset.cursor })
    .from(drugBottles)
    .where(
      and(
        eq(drugBottles.orgId, context.orgId),
        query.isEmpty === undefined ? undefined : balanceCondition,
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => toDrugBottleDetail(context, row.bottle));
}

export function listDrugLogEntries(context: OrgContext, bottleId: string, query: PageQuery) {
  getRecord(context, drugBottles, bottleId);
  const keyset = createKeyset(query, 'desc', [drugLogEntries.lineNumber]);
  const rows = context.db
    .select({ entry: drugLogEntries, animal: animals, cursor: keyset.cursor })
    .from(drugLogEntries)
    .leftJoin(animals, eq(animals.id, drugLogEntries.animalId))
    .where(and(eq(drugLogEntries.bottleId, bottleId), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, ({ entry, animal }) => ({
    ...entry,
    animal: animal && toAnimalReference(animal),
  }));
}
