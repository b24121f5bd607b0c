import { sql } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { searchTermsColumn, tenantColumns, tenantForeignKey, tenantPrimaryKey } from '../../db/columns.ts';
import { cases, incidentColumns } from '../cases/cases.tables.ts';
import { users } from '../users/users.tables.ts';

export const CALL_PRIORITIES = ['routine', 'urgent', 'emergency'] as const;
export const CALL_STATUSES = ['open', 'resolved'] as const;

export const calls = sqliteTable(
  'calls',
  {
    ...tenantColumns(),
    ...incidentColumns(),
    /** `location` without case, accents or punctuation, for finding other calls to the same address. */
    normalisedLocation: text().notNull(),
    receivedAt: text().notNull(),
    priority: text({ enum: CALL_PRIORITIES }).notNull().default('routine'),
    status: text({ enum: CALL_STATUSES }).notNull().default('open'),
    callerName: text().notNull().default(''),
    callerPhone: text().notNull().default(''),
    description: text().notNull().default(''),
    actionTaken: text().notNull().default(''),
    caseId: text(),
    searchTerms: searchTermsColumn(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.officerId, users),
    tenantForeignKey(table, table.caseId, cases),
    index('calls_received').on(table.orgId, table.receivedAt, table.id, table.searchTerms),
    index('calls_status').on(table.orgId, table.status, table.receivedAt, table.id),
    index('calls_location').on(table.orgId, table.normalisedLocation, table.receivedAt),
    index('calls_case')
      .on(table.orgId, table.caseId, table.receivedAt)
      .where(sql`case_id is not null`),
  ],
);

export type Call = typeof calls.$inferSelect;
