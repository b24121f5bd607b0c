import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import {
  searchTermsColumn,
  tenantColumns,
  tenantForeignKey,
  tenantPrimaryKey,
  voidColumns,
} from '../../db/columns.ts';
import { animals } from '../animals/animals.tables.ts';

export const EXPENSE_CATEGORIES = [
  'veterinary',
  'medication',
  'food',
  'supplies',
  'grooming',
  'transport',
  'facilities',
  'fundraising',
  'administration',
  'other',
] as const;

export const expenses = sqliteTable(
  'expenses',
  {
    ...tenantColumns(),
    ...voidColumns(),
    date: text().notNull(),
    category: text({ enum: EXPENSE_CATEGORIES }).notNull(),
    amountCents: integer().notNull(),
    description: text().notNull().default(''),
    vendor: text().notNull().default(''),
    /** Null for a general expense. */
    animalId: text(),
    searchTerms: searchTermsColumn(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.animalId, animals),
    index('expenses_date').on(table.orgId, table.date, table.searchTerms),
    index('expenses_category').on(table.orgId, table.category, table.date, table.voidedAt, table.amountCents),
    index('expenses_animal')
      .on(table.animalId, table.orgId, table.date, table.id)
      .where(sql`animal_id is not null`),
  ],
);

export type Expense = typeof expenses.$inferSelect;
export type ExpenseCategory = Expense['category'];
