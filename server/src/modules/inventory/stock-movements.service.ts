import { and, eq } from 'drizzle-orm';
import type { RequestContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { BusinessRuleError, ForbiddenError } from '../../http/errors.ts';
import { createKeyset, type PageQuery } from '../../http/pagination.ts';
import { addDecimals } from '../../lib/decimals.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { hasPermission } from '../users/permissions.ts';
import { users } from '../users/users.tables.ts';
import { assertCanManageItem, canCorrectMovement } from './inventory-access.ts';
import type { AdjustStockInput, RecountStockInput } from './inventory.schemas.ts';
import {
  inventoryItems,
  stockMovements,
  type InventoryItem,
  type StockMovement,
} from './inventory.tables.ts';
import { recordStockMovement, voidStockMovement } from './stock-ledger.ts';

function getActiveItem(context: RequestContext, itemId: string): InventoryItem {
  const item = getRecord(context, inventoryItems, itemId);
  if (item.archivedAt) {
    throw new BusinessRuleError('item_archived', `${item.name} is archived. Restore it to change its stock.`);
  }
  return item;
}

export function adjustStock(context: RequestContext, itemId: string, input: AdjustStockInput): StockMovement {
  const item = getActiveItem(context, itemId);
  const kind = input.quantityChange > 0 ? 'receive' : 'use';
  if (kind === 'receive') assertCanManageItem(context, item);
  if (kind === 'use' && -input.quantityChange > item.quantity) {
    throw new BusinessRuleError(
      'insufficient_stock',
      `The count of ${item.name} is ${item.quantity}. If there is more on the shelf, it needs a recount.`,
    );
  }
  return recordStockMovement(context, { ...input, itemId, kind });
}

export function getRestockQuantity({ quantity, targetQuantity }: InventoryItem): number {
  return targetQuantity === null ? 1 : Math.max(0, addDecimals(targetQuantity, -quantity));
}

/** The quantity is computed from the stored count, so a repeated or concurrent restock cannot overfill the item. */
export function restockItem(context: RequestContext, itemId: string): StockMovement {
  const item = getActiveItem(context, itemId);
  assertCanManageItem(context, item);
  const quantityChange = getRestockQuantity(item);
  if (quantityChange === 0)
    throw new BusinessRuleError('fully_stocked', `${item.name}: already fully stocked.`);
  return recordStockMovement(context, { itemId, kind: 'receive', quantityChange, reason: 'Restocked' });
}

export function recountStock(
  context: RequestContext,
  itemId: string,
  input: RecountStockInput,
): StockMovement {
  const item = getActiveItem(context, itemId);
  assertCanManageItem(context, item);
  return recordStockMovement(context, {
    itemId,
    kind: 'recount',
    quantityChange: addDecimals(input.quantity, -item.quantity),
    reason: input.reason,
  });
}

export function voidManualMovement(
  context: RequestContext,
  movementId: string,
  reason: string,
): StockMovement {
  const movement = getRecord(context, stockMovements, movementId);
  const item = getRecord(context, inventoryItems, movement.itemId);
  if (!canCorrectMovement(context, item, movement)) throw new ForbiddenError();
  if (movement.kind === 'dose') {
    throw new BusinessRuleError(
      'dose_movement',
      'Void the dose on the animal’s Care tab to return this stock.',
    );
  }
  return voidStockMovement(context, movementId, reason);
}

export function listStockMovements(context: RequestContext, itemId: string, query: PageQuery) {
  const item = getRecord(context, inventoryItems, itemId);
  const keyset = createKeyset(query, 'desc', [stockMovements.sequenceNumber]);
  const rows = context.db
    .select({
      movement: stockMovements,
      recordedByName: users.name,
      animal: animalReferenceColumns,
      cursor: keyset.cursor,
    })
    .from(stockMovements)
    .leftJoin(users, eq(users.id, stockMovements.recordedById))
    .leftJoin(animals, eq(animals.id, stockMovements.animalId))
    .where(and(eq(stockMovements.itemId, item.id), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, ({ movement, recordedByName, animal }) => ({
    ...movement,
    recordedByName,
    animal: hasPermission(context, 'care:read') ? animal : null,
    canVoid: !movement.voidedAt && movement.kind !== 'dose' && canCorrectMovement(context, item, movement),
  }));
}
