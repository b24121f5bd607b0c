import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { tenantColumns, tenantForeignKey, tenantPrimaryKey } from '../../db/columns.ts';
import { animals } from '../animals/animals.tables.ts';
import { users } from '../users/users.tables.ts';
import { euthanasiaRecords } from './euthanasia.tables.ts';

export const DRUG_LOG_ENTRY_KINDS = ['received', 'administered', 'wasted', 'count', 'correction'] as const;

export const drugBottles = sqliteTable(
  'drug_bottles',
  {
    ...tenantColumns(),
    /** Sequential per organisation; staff write it on the bottle. */
    number: integer().notNull(),
    drug: text().notNull(),
    strength: text().notNull().default(''),
    lotNumber: text().notNull(),
    supplier: text().notNull().default(''),
    unit: text().notNull(),
    receivedDate: text().notNull(),
    expiryDate: text(),
    receivedQuantity: real().notNull(),
    /** The `balance` of the bottle's latest entry. */
    balance: real().notNull(),
  },
  (table) => [tenantPrimaryKey(table), uniqueIndex('drug_bottles_number').on(table.orgId, table.number)],
);

/** Append-only: no row is updated or deleted. An error is corrected with a 'correction' entry. */
export const drugLogEntries = sqliteTable(
  'drug_log_entries',
  {
    ...tenantColumns(),
    bottleId: text().notNull(),
    /** The position in the bottle's ledger, from 1. */
    lineNumber: integer().notNull(),
    kind: text({ enum: DRUG_LOG_ENTRY_KINDS }).notNull(),
    date: text().notNull(),
    /** HH:mm in the organisation's timezone. */
    time: text(),
    administeredQuantity: real().notNull().default(0),
    wastedQuantity: real().notNull().default(0),
    quantityChange: real().notNull(),
    balance: real().notNull(),
    animalId: text(),
    animalWeightGrams: integer(),
    euthanasiaRecordId: text(),
    /** The name of the person who received, drew, discarded or counted the drug. */
    handledBy: text().notNull(),
    witness: text().notNull().default(''),
    notes: text().notNull().default(''),
    recordedById: text().notNull(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.bottleId, drugBottles),
    tenantForeignKey(table, table.animalId, animals),
    tenantForeignKey(table, table.euthanasiaRecordId, euthanasiaRecords),
    tenantForeignKey(table, table.recordedById, users),
    uniqueIndex('drug_log_entries_line').on(table.bottleId, table.lineNumber),
    index('drug_log_entries_euthanasia')
      .on(table.euthanasiaRecordId)
      .where(sql`euthanasia_record_id is not null`),
  ],
);

export type DrugBottle = typeof drugBottles.$inferSelect;
export type DrugLogEntry = typeof drugLogEntries.$inferSelect;
