import { and, between, count, eq, isNull, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { countWhere, selectMonth } from '../../db/expressions.ts';
import { getToday } from '../../lib/dates.ts';
import { listMonths, type Period } from '../../lib/periods.ts';
import { sumBy } from '../../lib/sum.ts';
import { sumDonationsByMonth } from '../donations/donation-totals.ts';
import { donations } from '../donations/donations.tables.ts';
import { getExpenseTotals, selectExpenseEntries } from '../expenses/expense-entries.ts';
import { isOverdueOn } from '../invoices/invoice-queries.ts';
import { invoices, payments } from '../invoices/invoices.tables.ts';
import type { AccountingOverview } from './accounting.schemas.ts';

function sumCents(amount: SQLWrapper, condition: SQL = sql`true`) {
  return sql<number>`coalesce(sum(${amount}) filter (where ${condition}), 0)`;
}

export function isCountedInPeriod(
  context: OrgContext,
  table: typeof payments | typeof donations,
  period: Period,
) {
  return and(
    eq(table.orgId, context.orgId),
    between(table.date, period.startDate, period.endDate),
    isNull(table.voidedAt),
  );
}

function sumPaymentsByMonth(context: OrgContext, period: Period) {
  const refundedCents = sumCents(payments.amountCents, eq(payments.kind, 'refund'));
  const paidCents = sumCents(payments.amountCents, eq(payments.kind, 'payment'));
  return context.db
    .select({
      month: selectMonth(payments.date),
      totalCents: sql<number>`${paidCents} - ${refundedCents}`,
      refundedCents,
    })
    .from(payments)
    .where(isCountedInPeriod(context, payments, period))
    .groupBy(selectMonth(payments.date))
    .all();
}

function sumExpensesByMonth(context: OrgContext, period: Period) {
  const entries = selectExpenseEntries(context, period);
  return context.db
    .select({ month: selectMonth(entries.date), totalCents: sumCents(entries.amountCents) })
    .from(entries)
    .where(isNull(entries.voidReason))
    .groupBy(selectMonth(entries.date))
    .all();
}

function sumOutstanding(context: OrgContext, { endDate }: Period) {
  const balance = sql`${invoices.totalCents} - ${invoices.paidCents}`;
  const isOverdue = isOverdueOn(getToday(context));
  const totals = context.db
    .select({
      outstandingCents: sumCents(balance),
      unpaidInvoiceCount: count(),
      overdueCents: sumCents(balance, isOverdue),
      overdueInvoiceCount: countWhere(isOverdue),
    })
    .from(invoices)
    .where(and(eq(invoices.orgId, context.orgId), eq(invoices.status, 'sent'), lte(invoices.date, endDate)))
    .get();
  return totals ?? { outstandingCents: 0, unpaidInvoiceCount: 0, overdueCents: 0, overdueInvoiceCount: 0 };
}

export function getAccountingOverview(context: OrgContext, period: Period): AccountingOverview {
  const paymentRows = sumPaymentsByMonth(context, period);
  const donationRows = sumDonationsByMonth(context, period);
  const expenseRows = sumExpensesByMonth(context, period);
  const months = listMonths(period).map((month) => {
    const getCents = (rows: { month: string; totalCents: number }[]) =>
      rows.find((row) => row.month === month)?.totalCents ?? 0;
    return {
      month,
      receivedCents: getCents(paymentRows),
      donationCents: getCents(donationRows),
      incomeCents: getCents(paymentRows) + getCents(donationRows),
      expenseCents: getCents(expenseRows),
    };
  });

  return {
    ...sumOutstanding(context, period),
    receivedCents: sumBy(months, (row) => row.receivedCents),
    donationCents: sumBy(months, (row) => row.donationCents),
    incomeCents: sumBy(months, (row) => row.incomeCents),
    expenseCents: sumBy(months, (row) => row.expenseCents),
    netCents: sumBy(months, (row) => row.incomeCents) - sumBy(months, (row) => row.expenseCents),
    refundedCents: sumBy(paymentRows, (row) => row.refundedCents),
    donationCount: sumBy(donationRows, (row) => row.donationCount),
    months,
    expenseCategories: getExpenseTotals(context, period).categories,
  };
}
