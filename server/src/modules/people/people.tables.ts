import { sql } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { booleanColumn, searchTermsColumn, tenantColumns, tenantPrimaryKey } from '../../db/columns.ts';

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
    /** `phone` without its formatting, for duplicate detection. */
    normalisedPhone: text(),
    address: text().notNull().default(''),
    roles: text({ mode: 'json' }).$type<PersonRole[]>().notNull().default([]),
    notes: text().notNull().default(''),
    isDoNotAdopt: booleanColumn(),
    doNotAdoptReason: text().notNull().default(''),
    archivedAt: text(),
    searchTerms: searchTermsColumn(),
  },
  (table) => [
    tenantPrimaryKey(table),
    // The columns after the sort key let a search or a tag filter read only the matching rows.
    index('people_sort').on(table.orgId, table.sortKey, table.id, table.roles, table.searchTerms),
    index('people_search_terms').on(table.id, table.searchTerms),
    index('people_archived')
      .on(table.orgId, table.sortKey, table.id, table.archivedAt)
      .where(sql`archived_at is not null`),
    index('people_do_not_adopt')
      .on(table.orgId, table.isDoNotAdopt, table.sortKey, table.id)
      .where(sql`is_do_not_adopt = 1`),
    index('people_email')
      .on(table.email, table.orgId)
      .where(sql`email is not null`),
    index('people_phone')
      .on(table.normalisedPhone, table.orgId)
      .where(sql`normalised_phone is not null`),
  ],
);

export type PersonRole = (typeof PERSON_ROLES)[number];
export type Person = typeof people.$inferSelect;
