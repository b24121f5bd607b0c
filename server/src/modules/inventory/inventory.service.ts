import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { RequestContext } from '../../context.ts';
import { countWhere } from '../../db/expressions.ts';
import { assertNotStale, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { createKeyset } from '../../http/pagination.ts';
import { getNow } from '../../lib/dates.ts';
import { toSortKey } from '../../lib/text.ts';
import { indexRecord, matchesSearch } from '../search-index/search-index.service.ts';
import { assertCanManageItem, canManageItem } from './inventory-access.ts';
import type {
  CreateInventoryItemInput,
  ListInventoryItemsQuery,
  UpdateInventoryItemInput,
} from './inventory.schemas.ts';
import { inventoryItems, type InventoryItem } from './inventory.tables.ts';
import { isLowStock, lowStockCondition } from './low-stock.ts';
import { recordStockMovement } from './stock-ledger.ts';
import { getRestockQuantity } from './stock-movements.service.ts';

const FILTER_CONDITIONS = {
  active: isNull(inventoryItems.archivedAt),
  low_stock: lowStockCondition,
  officer_kit: and(isNull(inventoryItems.archivedAt), eq(inventoryItems.isOfficerKit, true)),
  archived: isNotNull(inventoryItems.archivedAt),
};

function toItemResponse(context: RequestContext, item: InventoryItem) {
  return {
    ...item,
    isArchived: item.archivedAt !== null,
    isLowStock: isLowStock(item),
    restockQuantity: getRestockQuantity(item),
    canManage: canManageItem(context, item),
  };
}

function countItemsByFilter(context: RequestContext) {
  const counts = context.db
    .select({
      active: countWhere(FILTER_CONDITIONS.active),
      low_stock: countWhere(FILTER_CONDITIONS.low_stock),
      officer_kit: countWhere(FILTER_CONDITIONS.officer_kit),
      archived: countWhere(FILTER_CONDITIONS.archived),
    })
    .from(inventoryItems)
    .where(eq(inventoryItems.orgId, context.orgId))
    .get();
  return counts ?? { active: 0, low_stock: 0, officer_kit: 0, archived: 0 };
}

export function listInventoryItems(context: RequestContext, query: ListInventoryItemsQuery) {
  const keyset = createKeyset(query, 'asc', [inventoryItems.sortKey, inventoryItems.id]);
  const rows = context.db
    .select({ item: inventoryItems, cursor: keyset.cursor })
    .from(inventoryItems)
    .where(
      and(
        eq(inventoryItems.orgId, context.orgId),
        FILTER_CONDITIONS[query.filter ?? 'active'],
        query.category && eq(inventoryItems.category, query.category),
        matchesSearch(context, inventoryItems, query.search),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return {
    ...keyset.toPage(rows, (row) => toItemResponse(context, row.item)),
    counts: countItemsByFilter(context),
  };
}

export function getInventoryItem(context: RequestContext, id: string) {
  return toItemResponse(context, getRecord(context, inventoryItems, id));
}

export function createInventoryItem(
  context: RequestContext,
  { quantity, ...input }: CreateInventoryItemInput,
) {
  assertCanManageItem(context, input);
  const { id, name } = insertRecord(context, inventoryItems, { ...input, sortKey: toSortKey(input.name) });
  indexRecord(context, inventoryItems, id, [name]);
  if (quantity > 0) recordStockMovement(context, { itemId: id, kind: 'opening', quantityChange: quantity });
  return getInventoryItem(context, id);
}

export function updateInventoryItem(
  context: RequestContext,
  id: string,
  { updatedAt, isArchived, ...changes }: UpdateInventoryItemInput,
) {
  const previous = getRecord(context, inventoryItems, id);
  assertCanManageItem(context, previous);
  assertCanManageItem(context, { isOfficerKit: changes.isOfficerKit ?? previous.isOfficerKit });
  assertNotStale(previous, updatedAt);
  const item = updateRecord(context, inventoryItems, id, {
    ...changes,
    sortKey: toSortKey(changes.name ?? previous.name),
    ...(isArchived !== undefined && { archivedAt: isArchived ? getNow(context) : null }),
  });
  indexRecord(context, inventoryItems, id, [item.name]);
  return toItemResponse(context, item);
}
