import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import {
  booleanColumn,
  tenantColumns,
  tenantForeignKey,
  tenantPrimaryKey,
  voidColumns,
} from '../../db/columns.ts';
import { animals, stays } from '../animals/animals.tables.ts';
import { contracts } from '../contracts/contracts.tables.ts';
import { kennels } from '../kennels/kennels.tables.ts';
import { people } from '../people/people.tables.ts';
import { users } from '../users/users.tables.ts';
import { OUTCOME_STATUSES, OUTCOME_TYPES } from './outcome-types.ts';

export const outcomes = sqliteTable(
  'outcomes',
  {
    ...tenantColumns(),
    ...voidColumns(),
    animalId: text().notNull(),
    stayId: text().notNull(),
    type: text({ enum: OUTCOME_TYPES }).notNull(),
    status: text({ enum: OUTCOME_STATUSES }).notNull(),
    date: text().notNull(),
    personId: text(),
    /** Null for an unsigned or imported outcome. Shared by the outcomes that one signature covers. */
    contractId: text(),
    /** This animal's share of the contract's fee, before tax. */
    feeCents: integer().notNull().default(0),
    notes: text().notNull().default(''),
    /** Puts a fostered animal in the listing feeds. */
    isKeptListed: booleanColumn(),
    /** The date on which a foster ended. */
    endDate: text(),
    vacatedKennelId: text(),
    recordedById: text(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.animalId, animals),
    tenantForeignKey(table, table.stayId, stays),
    tenantForeignKey(table, table.personId, people),
    tenantForeignKey(table, table.contractId, contracts),
    tenantForeignKey(table, table.vacatedKennelId, kennels),
    tenantForeignKey(table, table.recordedById, users),
    uniqueIndex('outcomes_one_pending')
      .on(table.animalId)
      .where(sql`status = 'pending'`),
    index('outcomes_status').on(table.orgId, table.status, table.date, table.createdAt, table.id),
    index('outcomes_type').on(table.orgId, table.type, table.status, table.date, table.createdAt, table.id),
    index('outcomes_active_foster')
      .on(
        table.orgId,
        table.type,
        table.status,
        table.endDate,
        table.date,
        table.createdAt,
        table.id,
        table.personId,
      )
      .where(sql`type = 'foster' and status = 'completed' and end_date is null`),
    index('outcomes_animal').on(table.animalId, table.orgId, table.status, table.type, table.endDate),
    index('outcomes_stay').on(table.stayId, table.orgId),
    index('outcomes_person')
      .on(table.personId, table.orgId, table.status, table.type)
      .where(sql`person_id is not null`),
    index('outcomes_contract')
      .on(table.contractId, table.orgId, table.status)
      .where(sql`contract_id is not null`),
  ],
);

export type Outcome = typeof outcomes.$inferSelect;
