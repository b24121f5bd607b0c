import { sql } from 'drizzle-orm';
import { index, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import {
  booleanColumn,
  tenantColumns,
  tenantForeignKey,
  tenantPrimaryKey,
  voidColumns,
} from '../../db/columns.ts';
import { animals, stays } from '../animals/animals.tables.ts';
import { outcomes } from '../outcomes/outcomes.tables.ts';
import { users } from '../users/users.tables.ts';

export const euthanasiaRecords = sqliteTable(
  'euthanasia_records',
  {
    ...tenantColumns(),
    animalId: text().notNull(),
    stayId: text().notNull(),
    /** The record is voided when this outcome is. */
    outcomeId: text().notNull(),
    date: text().notNull(),
    reason: text().notNull(),
    method: text().notNull(),
    authorisedById: text().notNull(),
    /** A name, because an outside vet has no user account. */
    performedBy: text().notNull(),
    isOwnerRequested: booleanColumn(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.animalId, animals),
    tenantForeignKey(table, table.stayId, stays),
    tenantForeignKey(table, table.outcomeId, outcomes),
    tenantForeignKey(table, table.authorisedById, users),
    uniqueIndex('euthanasia_records_outcome').on(table.outcomeId),
    index('euthanasia_records_stay').on(table.stayId),
    index('euthanasia_records_date').on(table.orgId, table.date, table.id),
    index('euthanasia_records_animal').on(table.orgId, table.animalId, table.date, table.id),
  ],
);

export const cremations = sqliteTable(
  'cremations',
  {
    ...tenantColumns(),
    ...voidColumns(),
    animalId: text().notNull(),
    date: text().notNull(),
    provider: text().notNull(),
    areRemainsReturned: booleanColumn(),
    notes: text().notNull().default(''),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.animalId, animals),
    uniqueIndex('cremations_one_per_animal')
      .on(table.animalId)
      .where(sql`voided_at is null`),
    index('cremations_date').on(table.orgId, table.date, table.id),
    index('cremations_animal').on(table.orgId, table.animalId, table.date, table.id),
  ],
);

export type EuthanasiaRecord = typeof euthanasiaRecords.$inferSelect;
export type Cremation = typeof cremations.$inferSelect;
