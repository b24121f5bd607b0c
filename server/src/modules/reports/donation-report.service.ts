import { and, between, count, eq, isNull, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { donations } from '../donations/donations.tables.ts';
import { getPreviousPeriod, listMonths, type Period } from './report-periods.ts';
import type { DonationReport } from './reports.schemas.ts';
import { sumBy } from './statistics.ts';

function sumDonationsByMonth(context: OrgContext, { startDate, endDate }: Period) {
  const month = sql<string>`substr(${donations.date}, 1, 7)`;
  return context.db
    .select({ month, donationCount: count(), totalCents: sql<number>`sum(${donations.amountCents})` })
    .from(donations)
    .where(
      and(
        eq(donations.orgId, context.orgId),
        between(donations.date, startDate, endDate),
        isNull(donations.voidedAt),
      ),
    )
    .groupBy(month)
    .all();
}

export function getDonationReport(context: OrgContext, period: Period): DonationReport {
  const rows = sumDonationsByMonth(context, period);
  const totalCents = sumBy(rows, (row) => row.totalCents);
  const previousPeriod = getPreviousPeriod(period);
  const previousTotalCents = sumBy(sumDonationsByMonth(context, previousPeriod), (row) => row.totalCents);
  return {
    donationCount: sumBy(rows, (row) => row.donationCount),
    totalCents,
    previous: { ...previousPeriod, totalCents: previousTotalCents },
    changeCents: totalCents - previousTotalCents,
    months: listMonths(period).map(
      (month) => rows.find((row) => row.month === month) ?? { month, donationCount: 0, totalCents: 0 },
    ),
  };
}
