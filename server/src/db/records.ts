import { isDeepStrictEqual } from 'node:util';
import { and, count, eq, getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { AnySQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { OrgContext } from '../context.ts';
import { NotFoundError, StaleUpdateError } from '../http/errors.ts';
import { getRecordLabel, writeAuditEntry } from '../modules/audit/audit.service.ts';
import { definePreparedQuery, defineQueryVariants, defineTableQuery } from './connection.ts';
import { createTenantValues, insertRow, toDriverValue } from './insert-row.ts';

// Single-row access that applies the rules for every record: tenant scope, timestamps and the audit trail.

interface TenantRow {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
}

export type TenantTable = SQLiteTable & {
  id: AnySQLiteColumn;
  orgId: AnySQLiteColumn;
  $inferSelect: TenantRow;
};

export type RecordValues<Table extends TenantTable> = Omit<Table['$inferInsert'], keyof TenantRow>;

function isRequestedRow(table: TenantTable): SQL | undefined {
  return and(eq(table.id, sql.placeholder('id')), eq(table.orgId, sql.placeholder('orgId')));
}

const getLookupQuery = defineTableQuery((db, table: TenantTable) =>
  db.select().from(table).where(isRequestedRow(table)).prepare(),
);

export function findRecord<Table extends TenantTable>(
  context: OrgContext,
  table: Table,
  id: string,
): Table['$inferSelect'] | undefined {
  const row: unknown = getLookupQuery(context.db, table).get({ id, orgId: context.orgId });
  return row as Table['$inferSelect'] | undefined;
}

/** Returns the row with `id`. Throws NotFoundError when it is absent or belongs to another organisation. */
export function getRecord<Table extends TenantTable>(
  context: OrgContext,
  table: Table,
  id: string,
): Table['$inferSelect'] {
  const row = findRecord(context, table, id);
  if (!row) throw new NotFoundError();
  return row;
}

/** Like `getRecord`, but also throws NotFoundError for an archived row. */
export function getUnarchivedRecord<
  Table extends TenantTable & { $inferSelect: { archivedAt: string | null } },
>(context: OrgContext, table: Table, id: string): Table['$inferSelect'] {
  const row = getRecord(context, table, id);
  if (row.archivedAt) throw new NotFoundError();
  return row;
}

/** Returns a function that counts the organisation's rows of `table` that satisfy `condition`. */
export function defineRecordCount(table: TenantTable, condition: SQL | undefined) {
  const getQuery = definePreparedQuery((db) =>
    db
      .select({ rowCount: count() })
      .from(table)
      .where(and(eq(table.orgId, sql.placeholder('orgId')), condition))
      .prepare(),
  );
  return ({ db, orgId }: OrgContext): number => getQuery(db).get({ orgId })?.rowCount ?? 0;
}

export function insertRecord<Table extends TenantTable>(
  context: OrgContext,
  table: Table,
  values: RecordValues<Table>,
): Table['$inferSelect'] {
  const tenantValues = createTenantValues(context);
  const row = insertRow(context.db, table, { ...values, ...tenantValues });
  writeAuditEntry(context, {
    action: 'create',
    entity: getTableName(table),
    entityId: tenantValues.id,
    label: getRecordLabel(row),
    changedFields: Object.keys(values).filter((field) => Reflect.get(values, field) !== undefined),
  });
  return row;
}

const getUpdateQuery = defineQueryVariants(
  (db, { table, fields }: { table: TenantTable; fields: string[] }) => {
    // A column's own encoder would turn a null placeholder value into 0 or 'null'.
    const assignments = Object.entries(getTableColumns<SQLiteTable>(table))
      .filter(([field]) => fields.includes(field))
      .map(([field, column]) => {
        const mapToDriverValue = (value: unknown) => toDriverValue(column, value);
        return [field, sql.param(sql.placeholder(field), { mapToDriverValue }).getSQL()];
      });
    return db
      .update<SQLiteTable>(table)
      .set(Object.fromEntries(assignments))
      .where(isRequestedRow(table))
      .prepare();
  },
  ({ table, fields }) => [getTableName(table), ...fields].join(),
);

/** Writes the entries of `changes` that are defined and differ from the stored row, and returns the new row. */
export function updateRecord<Table extends TenantTable>(
  context: OrgContext,
  table: Table,
  id: string,
  changes: Partial<RecordValues<Table>>,
): Table['$inferSelect'] {
  const row = getRecord(context, table, id);
  const changedFields = pickChangedFields(row, changes);
  if (Object.keys(changedFields).length === 0) return row;

  const values = { ...changedFields, updatedAt: getNextUpdatedAt(context, row) };
  getUpdateQuery(context.db, { table, fields: Object.keys(values) }).run({
    ...values,
    id,
    orgId: context.orgId,
  });
  const updatedRow = { ...row, ...values };
  writeAuditEntry(context, {
    action: 'update',
    entity: getTableName(table),
    entityId: id,
    label: getRecordLabel(updatedRow),
    changedFields: Object.keys(changedFields),
  });
  return updatedRow;
}

/** `label` names the row in the audit trail when none of its own columns does. */
export function deleteRecord(context: OrgContext, table: TenantTable, id: string, label?: string): void {
  const row = getRecord(context, table, id);
  context.db
    .delete(table)
    .where(and(eq(table.id, id), eq(table.orgId, context.orgId)))
    .run();
  writeAuditEntry(context, {
    action: 'delete',
    entity: getTableName(table),
    entityId: id,
    label: label ?? getRecordLabel(row),
    changedFields: [],
  });
}

/** Throws StaleUpdateError when `row` changed after the client read `expectedUpdatedAt`. */
export function assertNotStale(row: { updatedAt: string }, expectedUpdatedAt: string): void {
  if (row.updatedAt !== expectedUpdatedAt) throw new StaleUpdateError();
}

/** Returns a timestamp later than `row.updatedAt`, also when the clock has not advanced. */
export function getNextUpdatedAt(context: OrgContext, row: { updatedAt: string }): string {
  return new Date(Math.max(context.clock.now().getTime(), Date.parse(row.updatedAt) + 1)).toISOString();
}

export function pickChangedFields(row: object, changes: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(changes).filter(
      ([field, value]) => value !== undefined && !isDeepStrictEqual(value, Reflect.get(row, field)),
    ),
  );
}
