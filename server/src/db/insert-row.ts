import { randomUUID } from 'node:crypto';
import { getTableColumns, sql } from 'drizzle-orm';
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

const getInsertQuery = defineTableQuery((db, table: SQLiteTable) => {
  // A placeholder inside a template bypasses the column's encoder, which would turn null into JSON or 0.
  const placeholders = Object.keys(getTableColumns(table)).map((name) => [
    name,
    sql`${sql.placeholder(name)}`,
  ]);
  return db.insert(table).values(Object.fromEntries(placeholders)).prepare();
});

/** Inserts `values` without an audit entry, and returns the row with the defaults of the omitted columns. */
export function insertRow<Table extends SQLiteTable>(
  db: Database,
  table: Table,
  values: Table['$inferInsert'],
): Table['$inferSelect'] {
  const row: Record<string, unknown> = {};
  const parameters: Record<string, unknown> = {};
  for (const [name, column] of Object.entries(getTableColumns<SQLiteTable>(table))) {
    const { [name]: value = column.default ?? null }: Record<string, unknown> = values;
    row[name] = value;
    parameters[name] = value === null ? null : column.mapToDriverValue(value);
  }
  getInsertQuery(db, table).run(parameters);
  return row;
}
