import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { tenantColumns, tenantForeignKey, tenantPrimaryKey, voidColumns } from '../../db/columns.ts';
import { animals, stays } from '../animals/animals.tables.ts';
import { inventoryItems, stockMovements } from '../inventory/inventory.tables.ts';
import { users } from '../users/users.tables.ts';

export const RECORDED_DOSE_STATUSES = ['given', 'skipped', 'refused'] as const;

export const medications = sqliteTable(
  'medications',
  {
    ...tenantColumns(),
    animalId: text().notNull(),
    drug: text().notNull(),
    dose: text().notNull(),
    instructions: text().notNull().default(''),
    everyHours: integer().notNull(),
    startDate: text().notNull(),
    firstDoseTime: text().notNull(),
    /** Inclusive. Null for an open-ended course. */
    endDate: text(),
    /** The organisation's timezone at creation, so that a later change of that setting moves no dose. */
    timezone: text().notNull(),
    inventoryItemId: text(),
    quantityPerDose: real(),
    /** The course that replaces this one, and its first dose time. */
    replacementId: text(),
    replacedAt: text(),
    stoppedAt: text(),
    stopReason: text().notNull().default(''),
    /** Set when the course was stopped by the closing of this stay. */
    stoppedByStayId: text(),
    /** The earliest dose without a record. Null when the course is stopped or fully recorded. */
    nextDueAt: text(),
    /** The due times after `nextDueAt` that already have a record, earliest first. */
    recordedAheadInstants: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.animalId, animals),
    tenantForeignKey(table, table.inventoryItemId, inventoryItems),
    tenantForeignKey(table, table.replacementId, table),
    tenantForeignKey(table, table.stoppedByStayId, stays),
    index('medications_animal').on(table.animalId, table.orgId, table.nextDueAt),
    // Pending doses are computed from this index alone, grouped in its order.
    index('medications_next_due')
      .on(
        table.orgId,
        table.nextDueAt,
        table.everyHours,
        table.firstDoseTime,
        table.endDate,
        table.timezone,
        table.replacedAt,
        table.recordedAheadInstants,
        table.startDate,
        table.id,
        table.animalId,
      )
      .where(sql`next_due_at is not null`),
  ],
);

/** Recorded doses only. A dose that is still due is computed from its medication's schedule. */
export const doses = sqliteTable(
  'doses',
  {
    ...tenantColumns(),
    ...voidColumns(),
    medicationId: text().notNull(),
    dueAt: text().notNull(),
    status: text({ enum: RECORDED_DOSE_STATUSES }).notNull(),
    recordedAt: text().notNull(),
    recordedById: text().notNull(),
    notes: text().notNull().default(''),
    stockMovementId: text(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.medicationId, medications),
    tenantForeignKey(table, table.recordedById, users),
    tenantForeignKey(table, table.stockMovementId, stockMovements),
    uniqueIndex('doses_recorded_once')
      .on(table.orgId, table.dueAt, table.medicationId)
      .where(sql`voided_at is null`),
    index('doses_recorded_at').on(table.orgId, table.recordedAt, table.dueAt),
    index('doses_medication').on(table.medicationId, table.dueAt, table.recordedAt),
  ],
);

export type Medication = typeof medications.$inferSelect;
export type DoseRecord = typeof doses.$inferSelect;
