import { setImmediate } from 'node:timers/promises';
import { and, eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { runInTransaction } from '../../db/connection.ts';
import { indexProcedure, indexVetVisit } from '../medical/medical-index.ts';
import { procedures, vetVisits } from '../medical/medical.tables.ts';
import { indexRecord } from '../search-index/search-index.service.ts';
import { expenses, type Expense } from './expenses.tables.ts';

const BATCH_SIZE = 100;

export type CostTable = typeof expenses | typeof vetVisits | typeof procedures;

export function indexExpense(context: OrgContext, { id, description, vendor, category }: Expense): void {
  indexRecord(context, expenses, id, [description, vendor, category]);
}

/** Each table indexes a required value, so the `searchTerms` of an indexed row are never empty. */
function selectUnindexedRows<Table extends CostTable>(context: OrgContext, table: Table) {
  return context.db
    .select()
    .from(table)
    .where(and(eq(table.orgId, context.orgId), eq(table.searchTerms, '')))
    .limit(BATCH_SIZE);
}

/** Indexes up to BATCH_SIZE unindexed rows of each table, and returns their number. */
export function indexCostBatch(context: OrgContext): number {
  const expenseRows = selectUnindexedRows(context, expenses).all();
  const visitRows = selectUnindexedRows(context, vetVisits).all();
  const procedureRows = selectUnindexedRows(context, procedures).all();
  for (const expense of expenseRows) indexExpense(context, expense);
  for (const visit of visitRows) indexVetVisit(context, visit);
  for (const procedure of procedureRows) indexProcedure(context, procedure);
  return expenseRows.length + visitRows.length + procedureRows.length;
}

/** Indexes the rows that predate `searchTerms`. A migration cannot, because SQL cannot remove accents. */
export async function indexStoredCosts(context: OrgContext): Promise<void> {
  while (runInTransaction(context.db, () => indexCostBatch(context)) > 0) await setImmediate();
}
