import { and, count, desc, eq, getTableColumns, ne, sql, type SQL } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { countWhere } from '../../db/expressions.ts';
import { getRecord } from '../../db/records.ts';
import { createKeyset } from '../../http/pagination.ts';
import { caseReferenceColumns } from '../cases/case-reference.ts';
import { cases } from '../cases/cases.tables.ts';
import { officerColumns } from '../cases/officers.ts';
import { matchesOrganisation, planSearch } from '../search-index/search-index.service.ts';
import { users } from '../users/users.tables.ts';
import type { ListCallsQuery } from './calls.schemas.ts';
import { calls, type Call } from './calls.tables.ts';

const SAME_LOCATION_LIMIT = 5;

const priorityRank = sql`case ${calls.priority} when 'emergency' then 2 when 'urgent' then 1 else 0 end`;

function selectCalls(
  context: OrgContext,
  condition: SQL | undefined,
  { cursor = sql<string>`''`, isSelective = false } = {},
) {
  return context.db
    .select({ ...getTableColumns(calls), officer: officerColumns, case: caseReferenceColumns, cursor })
    .from(calls)
    .leftJoin(users, eq(users.id, calls.officerId))
    .leftJoin(cases, eq(cases.id, calls.caseId))
    .where(and(matchesOrganisation(context, calls, isSelective), condition));
}

function countOpenCalls(context: RequestContext) {
  const counts = context.db
    .select({
      open: count(),
      mine: countWhere(eq(calls.officerId, context.userId)),
    })
    .from(calls)
    .where(and(eq(calls.orgId, context.orgId), eq(calls.status, 'open')))
    .get();
  return counts ?? { open: 0, mine: 0 };
}

/** Returns calls newest first; with `query.status` 'open', by priority first. */
export function listCalls(context: RequestContext, query: ListCallsQuery) {
  const leadingColumns = query.status === 'open' ? [priorityRank] : [];
  const keyset = createKeyset(query, 'desc', [...leadingColumns, calls.receivedAt, calls.id]);
  const { condition: searchCondition, isSelective } = planSearch(context, calls, query.search);
  const condition = and(
    query.status && eq(calls.status, query.status),
    query.officerId ? eq(calls.officerId, query.officerId) : undefined,
    searchCondition,
    keyset.condition,
  );
  const rows = selectCalls(context, condition, { cursor: keyset.cursor, isSelective })
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return { ...keyset.toPage(rows, (row) => row), counts: countOpenCalls(context) };
}

export function listCaseCalls(context: OrgContext, caseId: string) {
  return selectCalls(context, eq(calls.caseId, caseId)).orderBy(calls.receivedAt).all();
}

function listSameLocationCalls(context: OrgContext, { id, normalisedLocation }: Call) {
  if (!normalisedLocation) return [];
  return selectCalls(context, and(eq(calls.normalisedLocation, normalisedLocation), ne(calls.id, id)))
    .orderBy(desc(calls.receivedAt))
    .limit(SAME_LOCATION_LIMIT)
    .all();
}

export function toCallDetail(context: OrgContext, call: Call) {
  return {
    ...call,
    officer: call.officerId ? getRecord(context, users, call.officerId) : null,
    case: call.caseId ? getRecord(context, cases, call.caseId) : null,
    sameLocationCalls: listSameLocationCalls(context, call),
  };
}
