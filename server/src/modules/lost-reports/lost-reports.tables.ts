import { sql } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { searchTermsColumn, tenantColumns, tenantForeignKey, tenantPrimaryKey } from '../../db/columns.ts';
import { SEXES, SPECIES } from '../animals/animal-enums.ts';
import { animals } from '../animals/animals.tables.ts';
import { people } from '../people/people.tables.ts';

export const LOST_REPORT_KINDS = ['lost', 'found'] as const;
export const LOST_REPORT_STATUSES = ['open', 'matched', 'closed'] as const;
export const LOST_REPORT_RESOLUTIONS = ['reunited', 'admitted', 'deceased', 'withdrawn'] as const;

export const lostReports = sqliteTable(
  'lost_reports',
  {
    ...tenantColumns(),
    kind: text({ enum: LOST_REPORT_KINDS }).notNull(),
    status: text({ enum: LOST_REPORT_STATUSES }).notNull().default('open'),
    /** The date on which the animal was last seen, or was found. */
    date: text().notNull(),
    area: text().notNull().default(''),
    name: text().notNull().default(''),
    species: text({ enum: SPECIES }).notNull(),
    breed: text().notNull().default(''),
    colour: text().notNull().default(''),
    sex: text({ enum: SEXES }).notNull().default('unknown'),
    microchip: text(),
    description: text().notNull().default(''),
    photoKeys: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    /** The owner of a lost animal, or the finder of a found one. */
    contactPersonId: text(),
    matchedAnimalId: text(),
    /** Null unless `status` is 'closed'. */
    resolution: text({ enum: LOST_REPORT_RESOLUTIONS }),
    searchTerms: searchTermsColumn(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.contactPersonId, people),
    tenantForeignKey(table, table.matchedAnimalId, animals),
    index('lost_reports_date').on(table.orgId, table.date, table.id),
    // The trailing columns let the matching reject most open reports without the table.
    index('lost_reports_status').on(
      table.orgId,
      table.status,
      table.date,
      table.id,
      table.kind,
      table.species,
      table.microchip,
    ),
    index('lost_reports_contact')
      .on(table.orgId, table.contactPersonId, table.date, table.id)
      .where(sql`contact_person_id is not null`),
    index('lost_reports_animal')
      .on(table.orgId, table.matchedAnimalId, table.status)
      .where(sql`matched_animal_id is not null`),
  ],
);

export type LostReport = typeof lostReports.$inferSelect;
