import { and, desc, eq, or, sql } from 'drizzle-orm';
import type { RequestContext } from '../../context.ts';
import { isInLargeList } from '../../db/expressions.ts';
import { procedures, vetOffices, vetVisits } from '../medical/medical.tables.ts';
import { matchesSearchByScan, planSearch } from '../search-index/search-index.service.ts';
import { hasPermission } from '../users/permissions.ts';
import { listExpenseEntries, type SearchPlan, type SourceTable } from './expense-entries.ts';
import type { ListExpensesQuery } from './expenses.schemas.ts';
import { expenses } from './expenses.tables.ts';

export const RECENT_EXPENSE_COUNT = 1000;

const NO_MATCH_PLAN: SearchPlan = { condition: sql`false`, isSelective: true };

/** Returns the date at which the latest RECENT_EXPENSE_COUNT expenses start, unless there are no older ones. */
function findRecentStartDate(context: RequestContext): string | undefined {
  return context.db
    .select({ date: expenses.date })
    .from(expenses)
    .where(eq(expenses.orgId, context.orgId))
    .orderBy(desc(expenses.date))
    .limit(1)
    .offset(RECENT_EXPENSE_COUNT)
    .get()?.date;
}

function includeOfficeMatches(context: RequestContext, visitPlan: SearchPlan, search: string): SearchPlan {
  const officeIds = context.db
    .select({ id: vetOffices.id })
    .from(vetOffices)
    .where(and(eq(vetOffices.orgId, context.orgId), matchesSearchByScan(vetOffices, search)))
    .all()
    .map(({ id }) => id);
  if (officeIds.length === 0) return visitPlan;
  return {
    condition: or(visitPlan.condition, isInLargeList(vetVisits.vetOfficeId, officeIds)),
    isSelective: false,
  };
}

export function searchExpenseEntries(context: RequestContext, { search = '', ...query }: ListExpensesQuery) {
  if (!search) return listExpenseEntries(context, query);

  function listMatches(createPlan: (table: SourceTable) => SearchPlan, startDate = query.startDate) {
    // A match would reveal medical details to a user who may not read them.
    const createMedicalPlan = hasPermission(context, 'medical:read') ? createPlan : () => NO_MATCH_PLAN;
    const searchPlans = {
      expense: createPlan(expenses),
      vet_visit: includeOfficeMatches(context, createMedicalPlan(vetVisits), search),
      procedure: createMedicalPlan(procedures),
    };
    return listExpenseEntries(context, { ...query, startDate, searchPlans });
  }

  // A frequent word fills the page from recent rows. The index would visit all of its matches once per table.
  const recentStartDate = findRecentStartDate(context);
  if (recentStartDate && recentStartDate > (query.startDate ?? '')) {
    const recentPage = listMatches(
      (table) => ({ condition: matchesSearchByScan(table, search), isSelective: false }),
      recentStartDate,
    );
    if (recentPage.nextCursor) return recentPage;
  }
  return listMatches((table) => planSearch(context, table, search));
}
