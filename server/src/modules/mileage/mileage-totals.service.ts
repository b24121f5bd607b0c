import { count, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { selectMonth } from '../../db/expressions.ts';
import { listMonths } from '../../lib/periods.ts';
import { sumBy } from '../../lib/sum.ts';
import { entryDistance, matchesMileageFilter } from './mileage-views.service.ts';
import type { MileagePeriod } from './mileage.schemas.ts';
import { mileageEntries } from './mileage.tables.ts';

const KILOMETRES_PER_MILE = 1.609344;

/** Sums in whole units of the organisation's `distanceUnit`, converting entries that were recorded in the other unit. */
function sumDistance({ organisation: { distanceUnit } }: OrgContext) {
  const factor = distanceUnit === 'km' ? KILOMETRES_PER_MILE : 1 / KILOMETRES_PER_MILE;
  return sql<number>`round(total(${entryDistance} * iif(${mileageEntries.distanceUnit} = ${distanceUnit}, 1, ${factor})))`;
}

export function getCaseDistance(context: OrgContext, caseId: string): number {
  const row = context.db
    .select({ distance: sumDistance(context) })
    .from(mileageEntries)
    .where(matchesMileageFilter(context, { caseId }))
    .get();
  return row?.distance ?? 0;
}

export function getMileageTotals(context: OrgContext, period: MileagePeriod) {
  const entryMonth = selectMonth(mileageEntries.date);
  const rows = context.db
    .select({ month: entryMonth, distance: sumDistance(context), tripCount: count() })
    .from(mileageEntries)
    .where(matchesMileageFilter(context, period))
    .groupBy(entryMonth)
    .all();
  const rowsByMonth = new Map(rows.map((row) => [row.month, row]));
  return {
    distance: sumBy(rows, (row) => row.distance),
    tripCount: sumBy(rows, (row) => row.tripCount),
    months: listMonths(period).map((month) => rowsByMonth.get(month) ?? { month, distance: 0, tripCount: 0 }),
  };
}
