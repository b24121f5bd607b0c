import { and, desc, eq, getTableColumns, gte, isNull, lte, sql, type SQL } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import { createKeyset, type PageQuery } from '../../http/pagination.ts';
import { caseReferenceColumns } from '../cases/case-reference.ts';
import { cases } from '../cases/cases.tables.ts';
import { officerColumns } from '../cases/officers.ts';
import { users } from '../users/users.tables.ts';
import type { MileageFilter } from './mileage.schemas.ts';
import { mileageEntries } from './mileage.tables.ts';

const SORT_COLUMNS = [mileageEntries.date, mileageEntries.endOdometer, mileageEntries.id];
const RECENT_ENTRY_LIMIT = 500;
const PURPOSE_LIMIT = 20;

/** In the entry's own `distanceUnit`. */
export const entryDistance = sql<number>`(${mileageEntries.endOdometer} - ${mileageEntries.startOdometer})`;

export function matchesMileageFilter(context: OrgContext, filter: MileageFilter = {}): SQL | undefined {
  return and(
    eq(mileageEntries.orgId, context.orgId),
    isNull(mileageEntries.archivedAt),
    filter.startDate ? gte(mileageEntries.date, filter.startDate) : undefined,
    filter.endDate ? lte(mileageEntries.date, filter.endDate) : undefined,
    filter.driverId ? eq(mileageEntries.driverId, filter.driverId) : undefined,
    filter.caseId ? eq(mileageEntries.caseId, filter.caseId) : undefined,
  );
}

function selectEntries(
  context: OrgContext,
  filter: MileageFilter,
  condition?: SQL,
  cursor = sql<string>`''`,
) {
  return context.db
    .select({
      ...getTableColumns(mileageEntries),
      distance: entryDistance,
      driver: officerColumns,
      case: caseReferenceColumns,
      cursor,
    })
    .from(mileageEntries)
    .innerJoin(users, eq(users.id, mileageEntries.driverId))
    .leftJoin(cases, eq(cases.id, mileageEntries.caseId))
    .where(and(matchesMileageFilter(context, filter), condition));
}

export function getMileageEntryView(context: OrgContext, id: string) {
  const entry = selectEntries(context, {}, eq(mileageEntries.id, id)).get();
  if (!entry) throw new NotFoundError();
  return entry;
}

/** Returns one page of entries, newest first. */
export function listMileageEntries(context: OrgContext, query: PageQuery & MileageFilter) {
  const keyset = createKeyset(query, 'desc', SORT_COLUMNS);
  const rows = selectEntries(context, query, keyset.condition, keyset.cursor)
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => row);
}

/** Returns every entry that matches `filter`, oldest first. */
export function listAllMileageEntries(context: OrgContext, filter: MileageFilter) {
  return selectEntries(context, filter)
    .orderBy(...SORT_COLUMNS)
    .all();
}

/** Returns the vehicles and purposes of recent entries. Entries without a vehicle count only for their own driver. */
export function getMileageSuggestions(context: RequestContext) {
  const { driverId, vehicle, purpose, endOdometer } = mileageEntries;
  const entries = context.db
    .select({ driverId, vehicle, purpose, endOdometer })
    .from(mileageEntries)
    .where(matchesMileageFilter(context))
    .orderBy(desc(mileageEntries.date), desc(endOdometer))
    .limit(RECENT_ENTRY_LIMIT)
    .all()
    .filter((entry) => entry.vehicle !== '' || entry.driverId === context.userId);
  const rankedEntries = [...entries.filter((entry) => entry.driverId === context.userId), ...entries];

  return {
    vehicles: [...new Set(rankedEntries.map((entry) => entry.vehicle))].map((name) => ({
      name,
      lastOdometer: entries.find((entry) => entry.vehicle === name)?.endOdometer ?? 0,
    })),
    purposes: [...new Set(rankedEntries.map((entry) => entry.purpose))].slice(0, PURPOSE_LIMIT),
  };
}
