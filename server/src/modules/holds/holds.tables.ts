import { sql } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { tenantColumns, tenantForeignKey, tenantPrimaryKey } from '../../db/columns.ts';
import { animals, stays } from '../animals/animals.tables.ts';

export const HOLD_KINDS = ['stray', 'bite', 'court', 'medical'] as const;
export const HOLD_STATUSES = ['active', 'expired', 'released', 'stay_closed'] as const;

export const holds = sqliteTable(
  'holds',
  {
    ...tenantColumns(),
    animalId: text().notNull(),
    kind: text({ enum: HOLD_KINDS }).notNull(),
    reason: text().notNull(),
    /** For a bite hold, the date of the bite. */
    startDate: text().notNull(),
    /** The last date on which the hold applies. Null while it lasts until released. */
    endDate: text(),
    /** Remains 'active' after `endDate` until the `expireHolds` job runs, so use `isActiveHold` in queries. */
    status: text({ enum: HOLD_STATUSES }).notNull().default('active'),
    /** When the hold was released or its stay closed. */
    endedAt: text(),
    releaseReason: text(),
    /** The stay whose closing ended this hold. Voiding that outcome restores the hold. */
    endedByStayId: text(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.animalId, animals),
    tenantForeignKey(table, table.endedByStayId, stays),
    index('holds_animal').on(table.animalId, table.orgId, table.createdAt, table.id),
    index('holds_active_animal')
      .on(table.animalId, table.orgId, table.endDate, table.kind)
      .where(sql`status = 'active'`),
    index('holds_active_end_date')
      .on(table.orgId, table.endDate)
      .where(sql`status = 'active'`),
  ],
);

export type Hold = typeof holds.$inferSelect;
export type HoldKind = Hold['kind'];
