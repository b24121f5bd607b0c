import { sql } from 'drizzle-orm';
import { index, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { tenantColumns, tenantForeignKey, tenantPrimaryKey } from '../../db/columns.ts';
import { animals } from '../animals/animals.tables.ts';
import { users } from '../users/users.tables.ts';

/** The kinds that are logged at most once per animal and round. */
export const ROUTINE_CARE_KINDS = ['fed', 'cleaned', 'walked'] as const;
export const CARE_NOTE_KINDS = ['note', 'concern'] as const;
export const CARE_KINDS = [...ROUTINE_CARE_KINDS, ...CARE_NOTE_KINDS] as const;

export const careEntries = sqliteTable(
  'care_entries',
  {
    ...tenantColumns(),
    animalId: text().notNull(),
    userId: text().notNull(),
    kind: text({ enum: CARE_KINDS }).notNull(),
    notes: text().notNull().default(''),
    /** `Round.key` of a routine entry. Null for a note, a concern and an archived entry. */
    roundKey: text(),
    archivedAt: text(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.animalId, animals),
    tenantForeignKey(table, table.userId, users),
    index('care_entries_animal').on(table.animalId, table.createdAt),
    index('care_entries_notes')
      .on(table.animalId, table.orgId, table.createdAt)
      .where(sql`notes <> ''`),
    uniqueIndex('care_entries_round')
      .on(table.orgId, table.roundKey, table.kind, table.animalId)
      .where(sql`round_key is not null`),
  ],
);

export type CareEntry = typeof careEntries.$inferSelect;
export type RoutineCareKind = (typeof ROUTINE_CARE_KINDS)[number];
