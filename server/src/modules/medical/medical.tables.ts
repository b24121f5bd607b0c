import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { searchTermsColumn, tenantColumns, tenantForeignKey, tenantPrimaryKey } from '../../db/columns.ts';
import { SPECIES, TRI_STATES } from '../animals/animal-enums.ts';
import { animals, stays } from '../animals/animals.tables.ts';

export const VET_VISIT_STATUSES = ['planned', 'completed', 'cancelled'] as const;
export const PROCEDURE_KINDS = ['procedure', 'surgery', 'sterilisation'] as const;

export const vaccinations = sqliteTable(
  'vaccinations',
  {
    ...tenantColumns(),
    animalId: text().notNull(),
    product: text().notNull(),
    lot: text().notNull().default(''),
    date: text().notNull(),
    nextDueDate: text(),
    /** A name as text, because the person need not have an account. */
    givenBy: text().notNull().default(''),
    /** The `nextDueDate` for which users have been notified. */
    notifiedDueDate: text(),
    archivedAt: text(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.animalId, animals),
    index('vaccinations_animal').on(
      table.animalId,
      table.nextDueDate,
      table.product,
      table.date,
      table.archivedAt,
    ),
  ],
);

/** A repeat schedule for a vaccine or a parasite treatment. It holds no dose. */
export const medicalProtocols = sqliteTable(
  'medical_protocols',
  {
    ...tenantColumns(),
    species: text({ enum: SPECIES }).notNull(),
    product: text().notNull(),
    minimumAgeWeeks: integer(),
    /** The initial series lasts `seriesCount` treatments, and at least until `seriesEndAgeWeeks`. */
    seriesCount: integer().notNull().default(1),
    seriesIntervalDays: integer(),
    seriesEndAgeWeeks: integer(),
    /** The interval after the initial series. */
    boosterIntervalDays: integer(),
    notes: text().notNull().default(''),
    archivedAt: text(),
  },
  (table) => [
    tenantPrimaryKey(table),
    index('medical_protocols_species').on(table.orgId, table.species, table.product, table.id),
  ],
);

export const weights = sqliteTable(
  'weights',
  {
    ...tenantColumns(),
    animalId: text().notNull(),
    date: text().notNull(),
    grams: integer().notNull(),
    archivedAt: text(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.animalId, animals),
    index('weights_animal').on(table.animalId, table.orgId, table.date),
  ],
);

export const vetOffices = sqliteTable(
  'vet_offices',
  {
    ...tenantColumns(),
    name: text().notNull(),
    sortKey: text().notNull(),
    contact: text().notNull().default(''),
    phone: text(),
    email: text(),
    address: text().notNull().default(''),
    archivedAt: text(),
    searchTerms: searchTermsColumn(),
  },
  (table) => [tenantPrimaryKey(table), index('vet_offices_sort').on(table.orgId, table.sortKey, table.id)],
);

export const vetVisits = sqliteTable(
  'vet_visits',
  {
    ...tenantColumns(),
    animalId: text().notNull(),
    /** Null for a visit at the shelter. */
    vetOfficeId: text(),
    startsAt: text().notNull(),
    /** The local date of `startsAt`. */
    date: text().notNull(),
    status: text({ enum: VET_VISIT_STATUSES }).notNull(),
    reason: text().notNull(),
    findings: text().notNull().default(''),
    costCents: integer().notNull().default(0),
    /** Set when the visit was cancelled by the closing of this stay. */
    cancelledByStayId: text(),
    searchTerms: searchTermsColumn(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.animalId, animals),
    tenantForeignKey(table, table.vetOfficeId, vetOffices),
    tenantForeignKey(table, table.cancelledByStayId, stays),
    index('vet_visits_animal').on(table.animalId, table.orgId, table.startsAt, table.id),
    index('vet_visits_start').on(table.orgId, table.startsAt, table.id),
    index('vet_visits_cost')
      .on(table.orgId, table.status, table.date, table.costCents, table.vetOfficeId, table.searchTerms)
      .where(sql`cost_cents > 0`),
    index('vet_visits_animal_cost')
      .on(table.animalId, table.orgId, table.status, table.date)
      .where(sql`cost_cents > 0`),
    index('vet_visits_status').on(table.orgId, table.status, table.startsAt, table.id),
  ],
);

export const procedures = sqliteTable(
  'procedures',
  {
    ...tenantColumns(),
    animalId: text().notNull(),
    vetVisitId: text(),
    kind: text({ enum: PROCEDURE_KINDS }).notNull(),
    name: text().notNull(),
    date: text().notNull(),
    performedBy: text().notNull().default(''),
    /** Internal: omitted from the medical history document. */
    notes: text().notNull().default(''),
    costCents: integer().notNull().default(0),
    /** The animal's `sterilised` value before this sterilisation, restored when it is archived. */
    previousSterilised: text({ enum: TRI_STATES }),
    archivedAt: text(),
    searchTerms: searchTermsColumn(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.animalId, animals),
    tenantForeignKey(table, table.vetVisitId, vetVisits),
    index('procedures_animal').on(table.animalId, table.orgId, table.date, table.id),
    index('procedures_date').on(table.orgId, table.date, table.id, table.searchTerms),
  ],
);

export type Vaccination = typeof vaccinations.$inferSelect;
export type MedicalProtocol = typeof medicalProtocols.$inferSelect;
export type Weight = typeof weights.$inferSelect;
export type VetOffice = typeof vetOffices.$inferSelect;
export type VetVisit = typeof vetVisits.$inferSelect;
export type Procedure = typeof procedures.$inferSelect;
