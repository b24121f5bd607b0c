import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import {
  orgIdColumn,
  searchTermsColumn,
  tenantColumns,
  tenantForeignKey,
  tenantPrimaryKey,
  voidColumns,
} from '../../db/columns.ts';
import { PAYMENT_METHODS } from '../invoices/invoices.tables.ts';
import { people } from '../people/people.tables.ts';

export const DONATION_KINDS = ['money', 'in_kind'] as const;

/** The cast reads the leading digits of `date`. A query must use this exact expression to use its index. */
export const donationYear = sql<number>`cast(date as integer)`;

export const donations = sqliteTable(
  'donations',
  {
    ...tenantColumns(),
    ...voidColumns(),
    sequenceNumber: integer().notNull(),
    /** The receipt number. */
    number: text().notNull(),
    kind: text({ enum: DONATION_KINDS }).notNull(),
    /** Null for an anonymous donation. */
    personId: text(),
    date: text().notNull(),
    /** 0 for an in-kind donation, so a sum over this column is money received. */
    amountCents: integer().notNull(),
    /** Null for an in-kind donation. */
    method: text({ enum: PAYMENT_METHODS }),
    /** The goods of an in-kind donation. */
    description: text().notNull().default(''),
    /** For the organisation's books only: a receipt never states the value of goods. */
    estimatedValueCents: integer(),
    /** Goods or services that the donor received in return, and their good-faith value. */
    benefitDescription: text().notNull().default(''),
    benefitValueCents: integer(),
    notes: text().notNull().default(''),
    emailedAt: text(),
    /** A copy of the person's `searchTerms`, which triggers keep current. */
    searchTerms: searchTermsColumn(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.personId, people),
    uniqueIndex('donations_sequence').on(table.orgId, table.sequenceNumber),
    index('donations_date').on(
      table.orgId,
      table.date,
      table.sequenceNumber,
      table.voidedAt,
      table.amountCents,
      table.searchTerms,
    ),
    index('donations_year').on(table.orgId, donationYear, table.voidedAt, table.personId, table.amountCents),
    index('donations_kind').on(table.orgId, table.kind, table.date, table.sequenceNumber, table.searchTerms),
    index('donations_person').on(table.personId, table.orgId, table.date, table.sequenceNumber),
  ],
);

/** When each donor's statement for a year was last emailed. */
export const donorStatementEmails = sqliteTable(
  'donor_statement_emails',
  {
    orgId: orgIdColumn(),
    personId: text().notNull(),
    year: integer().notNull(),
    emailedAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.personId, table.year] }),
    tenantForeignKey(table, table.personId, people),
  ],
);

export type Donation = typeof donations.$inferSelect;
