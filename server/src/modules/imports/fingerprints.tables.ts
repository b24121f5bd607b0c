import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { orgIdColumn, tenantForeignKey } from '../../db/columns.ts';
import { animals } from '../animals/animals.tables.ts';

/** Identifies animals that were imported from rows without an ID, so that a repeated import finds them. */
export const importFingerprints = sqliteTable(
  'import_fingerprints',
  { orgId: orgIdColumn(), fingerprint: text().notNull(), animalId: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.orgId, table.fingerprint] }),
    tenantForeignKey(table, table.animalId, animals),
  ],
);
