import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { booleanColumn, tenantColumns, tenantPrimaryKey } from '../../db/columns.ts';

export const PERSON_ROLES = [
  'adopter',
  'foster',
  'owner',
  'donor',
  'volunteer',
  'rescue_partner',
  'offender',
] as const;

export const people = sqliteTable(
  'people',
  {
    ...tenantColumns(),
    name: text().notNull(),
    sortKey: text().notNull(),
    email: text(),
    /** As typed. */
    phone: text(),
    address: text().notNull().default(''),
    roles: text({ mode: 'json' }).$type<PersonRole[]>().notNull().default([]),
    notes: text().notNull().default(''),
    isDoNotAdopt: booleanColumn(),
    doNotAdoptReason: text().notNull().default(''),
    archivedAt: text(),
  },
  (table) => [tenantPrimaryKey(table), index('people_sort').on(table.orgId, table.sortKey, table.id)],
);

export type PersonRole = (typeof PERSON_ROLES)[number];
export type Person = typeof people.$inferSelect;
