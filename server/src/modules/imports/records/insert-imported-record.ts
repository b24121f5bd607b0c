import { randomUUID } from 'node:crypto';
import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { OrgContext } from '../../../context.ts';
import { definePreparedQuery } from '../../../db/connection.ts';
import type { RecordValues, TenantTable } from '../../../db/records.ts';
import { getNow } from '../../../lib/dates.ts';
import { getRecordLabel, writeAuditEntry } from '../../audit/audit.service.ts';

function defineInsertQuery(table: SQLiteTable, fieldNames: string[]) {
  const placeholders = Object.fromEntries(fieldNames.map((name) => [name, sql.placeholder(name)]));
  return definePreparedQuery((db) => db.insert(table).values(placeholders).prepare());
}

const insertQueries = new Map<string, ReturnType<typeof defineInsertQuery>>();

/** Like `insertRecord`, but reuses one prepared statement per set of fields and returns only the id. */
export function insertImportedRecord<Table extends TenantTable>(
  context: OrgContext,
  table: Table,
  values: RecordValues<Table>,
): string {
  const now = getNow(context);
  const entity = getTableName(table);
  const row = { ...values, id: randomUUID(), orgId: context.orgId, createdAt: now, updatedAt: now };
  const fieldNames = Object.keys(row);
  const queryKey = [entity, ...fieldNames].join();
  const getQuery = insertQueries.get(queryKey) ?? defineInsertQuery(table, fieldNames);
  insertQueries.set(queryKey, getQuery);

  getQuery(context.db).run(row);
  writeAuditEntry(context, {
    action: 'create',
    entity,
    entityId: row.id,
    label: getRecordLabel(row),
    changedFields: Object.keys(values),
  });
  return row.id;
}
