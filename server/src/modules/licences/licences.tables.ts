import { sql } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import {
  booleanColumn,
  searchTermsColumn,
  tenantColumns,
  tenantForeignKey,
  tenantPrimaryKey,
  voidColumns,
} from '../../db/columns.ts';
import { animals } from '../animals/animals.tables.ts';
import { people } from '../people/people.tables.ts';

export const licences = sqliteTable(
  'licences',
  {
    ...tenantColumns(),
    ...voidColumns(),
    animalId: text().notNull(),
    /** Null while the shelter holds the licence. */
    ownerId: text(),
    number: text().notNull(),
    issueDate: text().notNull(),
    /** The last day on which the licence is valid. */
    expiryDate: text().notNull(),
    notes: text().notNull().default(''),
    /** The licence that this one renews. */
    previousLicenceId: text(),
    /** True while a renewal that is not voided supersedes this licence. */
    isRenewed: booleanColumn(),
    searchTerms: searchTermsColumn(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.animalId, animals),
    tenantForeignKey(table, table.ownerId, people),
    tenantForeignKey(table, table.previousLicenceId, table),
    index('licences_current')
      .on(table.orgId, table.isRenewed, table.expiryDate, table.id, table.animalId, table.searchTerms)
      .where(sql`voided_at is null`),
    index('licences_number')
      .on(table.orgId, table.number, table.isRenewed, table.expiryDate)
      .where(sql`voided_at is null`),
    index('licences_animal').on(table.orgId, table.animalId, table.expiryDate, table.id),
    index('licences_owner')
      .on(table.orgId, table.ownerId, table.issueDate, table.id)
      .where(sql`owner_id is not null`),
  ],
);

export type Licence = typeof licences.$inferSelect;
