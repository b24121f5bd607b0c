import { and, eq, or, sql } from 'drizzle-orm';
import type { RequestContext } from '../../context.ts';
import { isInLargeList } from '../../db/expressions.ts';
import { procedures, vetOffices, vetVisits } from '../medical/medical.tables.ts';
import { matchesSearch, planSearch } from '../search-index/search-index.service.ts';
import { hasPermission } from '../users/permissions.ts';
import type { ExpenseDetail } from './expenses.schemas.ts';
import { expenses } from './expenses.tables.ts';

type SearchPlan = ReturnType<typeof planSearch>;

export type CostSearchPlans = Record<ExpenseDetail['source'], SearchPlan>;

/** A match would reveal medical details to a user who may not read them. */
function planMedicalSearch(
  context: RequestContext,
  table: typeof vetVisits | typeof procedures,
  search: string,
): SearchPlan {
  if (!hasPermission(context, 'medical:read')) return { condition: sql`false`, isSelective: true };
  return planSearch(context, table, search);
}

function planVisitSearch(context: RequestContext, search: string): SearchPlan {
  const reasonPlan = planMedicalSearch(context, vetVisits, search);
  const officeIds = context.db
    .select({ id: vetOffices.id })
    .from(vetOffices)
    .where(and(eq(vetOffices.orgId, context.orgId), matchesSearch(context, vetOffices, search)))
    .all()
    .map(({ id }) => id);
  if (officeIds.length === 0) return reasonPlan;
  return {
    condition: or(reasonPlan.condition, isInLargeList(vetVisits.vetOfficeId, officeIds)),
    isSelective: false,
  };
}

export function planCostSearch(context: RequestContext, search: string): CostSearchPlans {
  return {
    expense: planSearch(context, expenses, search),
    vet_visit: planVisitSearch(context, search),
    procedure: planMedicalSearch(context, procedures, search),
  };
}
