import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import {
  booleanColumn,
  searchTermsColumn,
  tenantColumns,
  tenantForeignKey,
  tenantPrimaryKey,
} from '../../db/columns.ts';
import { animals, stays } from '../animals/animals.tables.ts';
import { people } from '../people/people.tables.ts';
import { users } from '../users/users.tables.ts';
import { INCIDENT_TYPES, type Position } from './incident-fields.ts';

export const CASE_STATUSES = ['open', 'closed'] as const;
export const CASE_RESOLUTIONS = [
  'corrected',
  'warning',
  'citation',
  'prosecution',
  'referred',
  'unfounded',
] as const;

export function incidentColumns() {
  return {
    type: text({ enum: INCIDENT_TYPES }).notNull(),
    location: text().notNull().default(''),
    position: text({ mode: 'json' }).$type<Position>(),
    officerId: text(),
  };
}

export const cases = sqliteTable(
  'cases',
  {
    ...tenantColumns(),
    ...incidentColumns(),
    sequenceNumber: integer().notNull(),
    number: text().notNull(),
    title: text().notNull(),
    summary: text().notNull().default(''),
    status: text({ enum: CASE_STATUSES }).notNull().default('open'),
    openedDate: text().notNull(),
    /** Null unless `status` is 'closed', as is `resolution`. */
    closedDate: text(),
    resolution: text({ enum: CASE_RESOLUTIONS }),
    searchTerms: searchTermsColumn(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.officerId, users),
    uniqueIndex('cases_number').on(table.orgId, table.sequenceNumber),
    index('cases_status').on(table.orgId, table.status, table.sequenceNumber),
  ],
);

export const caseNotes = sqliteTable(
  'case_notes',
  {
    ...tenantColumns(),
    caseId: text().notNull(),
    date: text().notNull(),
    body: text().notNull(),
    authorId: text().notNull(),
    archivedAt: text(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.caseId, cases),
    tenantForeignKey(table, table.authorId, users),
    index('case_notes_case').on(table.caseId, table.date, table.createdAt, table.id),
  ],
);

export const caseOffenders = sqliteTable(
  'case_offenders',
  {
    ...tenantColumns(),
    caseId: text().notNull(),
    personId: text().notNull(),
    /** True when the person had the offender tag before any case, so the tag outlives the links. */
    isTaggedManually: booleanColumn(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.caseId, cases),
    tenantForeignKey(table, table.personId, people),
    uniqueIndex('case_offenders_case').on(table.caseId, table.personId),
    index('case_offenders_person').on(table.personId),
  ],
);

export const caseAnimals = sqliteTable(
  'case_animals',
  {
    ...tenantColumns(),
    caseId: text().notNull(),
    animalId: text().notNull(),
    /** Set when the animal was taken in from the case. */
    stayId: text(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.caseId, cases),
    tenantForeignKey(table, table.animalId, animals),
    tenantForeignKey(table, table.stayId, stays),
    uniqueIndex('case_animals_case').on(table.caseId, table.animalId),
    index('case_animals_animal').on(table.animalId),
  ],
);

export type Case = typeof cases.$inferSelect;
export type CaseNote = typeof caseNotes.$inferSelect;
export type CaseResolution = (typeof CASE_RESOLUTIONS)[number];
