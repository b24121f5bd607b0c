import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { booleanColumn, tenantColumns, tenantPrimaryKey } from '../../db/columns.ts';
import { SIGNED_OUTCOME_TYPES } from '../outcomes/outcome-types.ts';

export const contractTemplates = sqliteTable(
  'contract_templates',
  {
    ...tenantColumns(),
    type: text({ enum: SIGNED_OUTCOME_TYPES }).notNull(),
    /** Also the title of the contracts made from this template. */
    name: text().notNull(),
    body: text().notNull(),
    /** Null unless `type` is 'adoption'. */
    returnWindowDays: integer(),
    /** True for exactly one unarchived template of each type. */
    isDefault: booleanColumn(),
    archivedAt: text(),
  },
  (table) => [
    tenantPrimaryKey(table),
    index('contract_templates_type').on(table.orgId, table.type, table.name, table.id),
  ],
);

export type ContractTemplate = typeof contractTemplates.$inferSelect;
