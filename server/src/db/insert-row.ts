import { randomUUID } from 'node:crypto';
import { getTableColumns, sql, type Column } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { OrgContext } from '../context.ts';
import { getNow } from '../lib/dates.ts';
import { defineTableQuery, type Database } from './connection.ts';

/** Returns a version 7 UUID. Records of similar age then share index pages, so reads and commits touch fewer pages. */
export function generateId(): string {
  const timestamp = Date.now().toString(16).padStart(12, '0');
  return `${timestamp.slice(0, 8)}-${timestamp.slice(8)}-7${randomUUID().slice(15)}`;
}

/** Returns the values of `tenantColumns` for a new row. */
export function createTenantValues(context: OrgContext) {
  const now = getNow(context);
  return { id: generateId(), orgId: context.orgId, createdAt: now, updatedAt: now };
}

export function toDriverValue(column: Column, value: unknown): unknown {
  return value === null ? null : column.mapToDriverValue(value);
}

/** Drizzle writes the SQL and the driver binds it by position, which is much faster than Drizzle's placeholders. */
const getInsertQuery = defineTableQuery((db, table: SQLiteTable) => {
  const columns = Object.entries(getTableColumns(table));
  const placeholders = Object.fromEntries(columns.map(([name]) => [name, sql.placeholder(name)]));
  return { columns, statement: db.$client.prepare(db.insert(table).values(placeholders).toSQL().sql) };
});

/** Inserts `values` without an audit entry, and returns the row with the defaults of the omitted columns. */
export function insertRow<Table extends SQLiteTable>(
  db: Database,
  table: Table,
  values: Table['$inferInsert'],
): Table['$inferSelect'] {
  const { columns, statement } = getInsertQuery(db, table);
  const row: Record<string, unknown> = {};
  const parameters: unknown[] = [];
  for (const [name, column] of columns) {
    const { [name]: value = column.default ?? null }: Record<string, unknown> = values;
    row[name] = value;
    parameters.push(toDriverValue(column, value));
  }
  statement.run(parameters);
  return row;
}
