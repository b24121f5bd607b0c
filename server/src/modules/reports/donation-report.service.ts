import type { OrgContext } from '../../context.ts';
import { getPreviousPeriod, listMonths, type Period } from '../../lib/periods.ts';
import { sumBy } from '../../lib/sum.ts';
import { sumDonationsByMonth } from '../donations/donation-totals.ts';
import type { DonationReport } from './reports.schemas.ts';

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
