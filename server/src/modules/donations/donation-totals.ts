import { and, between, count, eq, isNull, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { selectMonth } from '../../db/expressions.ts';
import type { Period } from '../../lib/periods.ts';
import { donations } from './donations.tables.ts';

export function sumDonationsByMonth(context: OrgContext, { startDate, endDate }: Period) {
  const month = selectMonth(donations.date);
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
