import type { OrgContext } from '../../context.ts';
import { getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { getNow } from '../../lib/dates.ts';
import { addDecimals } from '../../lib/decimals.ts';
import { reserveSequenceNumbers } from '../organisations/sequences.service.ts';
import {
  inventoryItems,
  stockMovements,
  type InventoryItem,
  type StockMovement,
} from './inventory.tables.ts';
import { alertLowStock, isLowStock } from './low-stock.ts';

type MovementInput = Pick<StockMovement, 'itemId' | 'kind' | 'quantityChange'> & {
  reason?: string;
  animalId?: string;
};

function changeQuantity(context: OrgContext, itemId: string, quantityChange: number): InventoryItem {
  const { quantity } = getRecord(context, inventoryItems, itemId);
  const item = updateRecord(context, inventoryItems, itemId, {
    quantity: addDecimals(quantity, quantityChange),
  });
  if (quantityChange < 0 && isLowStock(item)) alertLowStock(context, item);
  return item;
}

export function recordStockMovement(context: OrgContext, input: MovementInput): StockMovement {
  const item = changeQuantity(context, input.itemId, input.quantityChange);
  return insertRecord(context, stockMovements, {
    ...input,
    sequenceNumber: reserveSequenceNumbers(context, 'stock_movement'),
    quantityAfter: item.quantity,
    recordedById: context.userId,
  });
}

/** Deducts a given dose. It accepts an archived item and a resulting negative quantity. */
export function recordDoseStockUse(
  context: OrgContext,
  { itemId, quantity, animalId }: { itemId: string; quantity: number; animalId: string },
): StockMovement {
  return recordStockMovement(context, { itemId, animalId, kind: 'dose', quantityChange: -quantity });
}

/** Reverses the movement's quantity change. Has no effect on a movement that is already voided. */
export function voidStockMovement(context: OrgContext, movementId: string, reason: string): StockMovement {
  const movement = getRecord(context, stockMovements, movementId);
  if (movement.voidedAt) return movement;
  changeQuantity(context, movement.itemId, -movement.quantityChange);
  return updateRecord(context, stockMovements, movementId, { voidedAt: getNow(context), voidReason: reason });
}
