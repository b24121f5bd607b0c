import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import {
  booleanColumn,
  searchTermsColumn,
  tenantColumns,
  tenantForeignKey,
  tenantPrimaryKey,
  voidColumns,
} from '../../db/columns.ts';
import { animals } from '../animals/animals.tables.ts';
import { users } from '../users/users.tables.ts';

export const INVENTORY_CATEGORIES = [
  'medication',
  'medical',
  'food',
  'cleaning',
  'equipment',
  'other',
] as const;
export const STOCK_MOVEMENT_KINDS = ['opening', 'receive', 'use', 'recount', 'dose'] as const;

export const inventoryItems = sqliteTable(
  'inventory_items',
  {
    ...tenantColumns(),
    name: text().notNull(),
    sortKey: text().notNull(),
    category: text({ enum: INVENTORY_CATEGORIES }).notNull().default('other'),
    unit: text().notNull(),
    /** The sum of the item's movements that are not voided. Negative when doses exceeded a wrong count. */
    quantity: real().notNull().default(0),
    reorderAt: real().notNull(),
    /** The quantity to which a one-tap restock fills the item. */
    targetQuantity: real(),
    isOfficerKit: booleanColumn(),
    notes: text().notNull().default(''),
    archivedAt: text(),
    searchTerms: searchTermsColumn(),
  },
  (table) => [
    tenantPrimaryKey(table),
    index('inventory_items_sort').on(table.orgId, table.sortKey, table.id),
    index('inventory_items_low_stock')
      .on(table.orgId, table.sortKey, table.id)
      .where(sql`archived_at is null and quantity <= reorder_at`),
  ],
);

export const stockMovements = sqliteTable(
  'stock_movements',
  {
    ...tenantColumns(),
    ...voidColumns(),
    sequenceNumber: integer().notNull(),
    itemId: text().notNull(),
    kind: text({ enum: STOCK_MOVEMENT_KINDS }).notNull(),
    quantityChange: real().notNull(),
    /** The item's quantity immediately after this movement was recorded. */
    quantityAfter: real().notNull(),
    reason: text().notNull().default(''),
    /** The animal that received a dose. */
    animalId: text(),
    recordedById: text(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.itemId, inventoryItems),
    tenantForeignKey(table, table.animalId, animals),
    tenantForeignKey(table, table.recordedById, users),
    index('stock_movements_item').on(table.itemId, table.sequenceNumber),
  ],
);

export type InventoryItem = typeof inventoryItems.$inferSelect;
export type StockMovement = typeof stockMovements.$inferSelect;
