import { foreignKey, integer, primaryKey, text, type AnySQLiteColumn } from 'drizzle-orm/sqlite-core';
import { organisations } from '../modules/organisations/organisations.tables.ts';

interface TenantKeyColumns {
  id: AnySQLiteColumn;
  orgId: AnySQLiteColumn;
}

/** The columns of every tenant table. Pair with `tenantPrimaryKey`. */
export function tenantColumns() {
  return {
    id: text().notNull(),
    orgId: orgIdColumn(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  };
}

export function orgIdColumn() {
  return text()
    .notNull()
    .references(() => organisations.id);
}

/** The columns of a record that is voided with a reason and never deleted. */
export function voidColumns() {
  return { voidedAt: text(), voidReason: text() };
}

/** The normalised text by which the record is found. `indexRecord` writes it. */
export function searchTermsColumn() {
  return text().notNull().default('');
}

export function booleanColumn(defaultValue = false) {
  return integer({ mode: 'boolean' }).notNull().default(defaultValue);
}

/** `id` comes first so that a join on `id` alone uses this index. */
export function tenantPrimaryKey(table: TenantKeyColumns) {
  return primaryKey({ columns: [table.id, table.orgId] });
}

/** A composite foreign key, with which the database refuses a link to another organisation's row. */
export function tenantForeignKey(
  table: { orgId: AnySQLiteColumn },
  column: AnySQLiteColumn,
  parent: TenantKeyColumns,
) {
  return foreignKey({ columns: [column, table.orgId], foreignColumns: [parent.id, parent.orgId] });
}
