import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { tenantColumns, tenantForeignKey, tenantPrimaryKey } from '../../db/columns.ts';
import { cases } from '../cases/cases.tables.ts';
import { DISTANCE_UNITS } from '../organisations/organisations.tables.ts';
import { users } from '../users/users.tables.ts';

export const mileageEntries = sqliteTable(
  'mileage_entries',
  {
    ...tenantColumns(),
    driverId: text().notNull(),
    caseId: text(),
    date: text().notNull(),
    startOdometer: integer().notNull(),
    endOdometer: integer().notNull(),
    /** The organisation's unit when the entry was created. */
    distanceUnit: text({ enum: DISTANCE_UNITS }).notNull(),
    purpose: text().notNull(),
    destination: text().notNull().default(''),
    vehicle: text().notNull().default(''),
    archivedAt: text(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.driverId, users),
    tenantForeignKey(table, table.caseId, cases),
    // The trailing columns let the totals read this index without the table.
    index('mileage_entries_date').on(
      table.orgId,
      table.date,
      table.endOdometer,
      table.id,
      table.startOdometer,
      table.distanceUnit,
      table.archivedAt,
    ),
    index('mileage_entries_case')
      .on(table.orgId, table.caseId, table.date, table.endOdometer, table.id)
      .where(sql`case_id is not null`),
  ],
);

export type MileageEntry = typeof mileageEntries.$inferSelect;
