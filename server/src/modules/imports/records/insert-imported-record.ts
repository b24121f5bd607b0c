import { randomUUID } from 'node:crypto';
import { getTableName, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { OrgContext } from '../../../context.ts';
import { definePreparedQuery } from '../../../db/connection.ts';
import type { RecordValues, TenantTable } from '../../../db/records.ts';
import { getNow } from '../../../lib/dates.ts';
import { getRecordLabel, writeAuditEntry } from '../../audit/audit.service.ts';

/** Returns a version 7 UUID. Consecutive ids share index pages, so a slice writes far fewer pages than with random ids. */
function generateOrderedId(): string {
  const timestamp = Date.now().toString(16).padStart(12, '0');
  return `${timestamp.slice(0, 8)}-${timestamp.slice(8)}-7${randomUUID().slice(15)}`;
}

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
  const row = { id: generateOrderedId(), orgId: context.orgId, createdAt: now, updatedAt: now, ...values };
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
