import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { orgIdColumn, tenantForeignKey } from '../../db/columns.ts';
import { INTAKE_TYPES } from '../animals/animal-enums.ts';
import { animals } from '../animals/animals.tables.ts';
import { people } from '../people/people.tables.ts';

/**
 * An animal's earlier intakes from a file without outcomes. Only its latest stay can be open, so each of these
 * becomes a stay when its outcome is imported.
 */
export const pendingIntakes = sqliteTable(
  'import_pending_intakes',
  {
    orgId: orgIdColumn(),
    animalId: text().notNull(),
    intakeDate: text().notNull(),
    intakeType: text({ enum: INTAKE_TYPES }).notNull(),
    foundLocation: text().notNull(),
    sourcePersonId: text(),
  },
  (table) => [
    primaryKey({ columns: [table.animalId, table.intakeDate, table.intakeType] }),
    tenantForeignKey(table, table.animalId, animals),
    tenantForeignKey(table, table.sourcePersonId, people),
  ],
);

export type PendingIntake = typeof pendingIntakes.$inferSelect;
