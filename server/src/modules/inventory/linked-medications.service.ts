import { and, eq, isNotNull } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { createKeyset, type PageQuery } from '../../http/pagination.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { medications } from '../medications/medications.tables.ts';
import { inventoryItems } from './inventory.tables.ts';

/** Lists the running courses whose doses are deducted from the item. */
export function listLinkedMedications(context: OrgContext, itemId: string, query: PageQuery) {
  const item = getRecord(context, inventoryItems, itemId);
  const keyset = createKeyset(query, 'desc', [medications.startDate, medications.id]);
  const rows = context.db
    .select({
      id: medications.id,
      drug: medications.drug,
      quantityPerDose: medications.quantityPerDose,
      everyHours: medications.everyHours,
      animal: animalReferenceColumns,
      cursor: keyset.cursor,
    })
    .from(medications)
    .innerJoin(animals, eq(animals.id, medications.animalId))
    .where(
      and(
        eq(medications.orgId, context.orgId),
        isNotNull(medications.nextDueAt),
        eq(medications.inventoryItemId, item.id),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => row);
}
