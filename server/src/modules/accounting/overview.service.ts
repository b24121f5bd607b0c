import { and, between, count, eq, isNull, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { getToday } from '../../lib/dates.ts';
import { donations } from '../donations/donations.tables.ts';
import { getExpenseTotals, selectExpenseEntries } from '../expenses/expense-entries.ts';
import { isOverdueOn } from '../invoices/invoice-queries.ts';
import { invoices, payments } from '../invoices/invoices.tables.ts';
import { listMonths, type Period } from '../reports/report-periods.ts';
import type { AccountingOverview } from './accounting.schemas.ts';

function sumCents(amount: SQLWrapper, condition: SQL = sql`true`) {
  return sql<number>`coalesce(sum(${amount}) filter (where ${condition}), 0)`;
}

function selectMonth(date: SQLWrapper) {
  return sql<string>`substr(${date}, 1, 7)`;
}

function sumField<Field extends string>(rows: Record<Field, number>[], field: Field): number {
  return rows.reduce((sum, row) => sum + row[field], 0);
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
      cents: sql<number>`${paidCents} - ${refundedCents}`,
      refundedCents,
    })
    .from(payments)
    .where(isCountedInPeriod(context, payments, period))
    .groupBy(selectMonth(payments.date))
    .all();
}

function sumDonationsByMonth(context: OrgContext, period: Period) {
  return context.db
    .select({
      month: selectMonth(donations.date),
      cents: sumCents(donations.amountCents),
      donationCount: count(),
    })
    .from(donations)
    .where(isCountedInPeriod(context, donations, period))
    .groupBy(selectMonth(donations.date))
    .all();
}

function sumExpensesByMonth(context: OrgContext, period: Period) {
  const entries = selectExpenseEntries(context, { range: period });
  return context.db
    .select({ month: selectMonth(entries.date), cents: sumCents(entries.amountCents) })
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
      overdueInvoiceCount: sql<number>`count(*) filter (where ${isOverdue})`,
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
    const getCents = (rows: { month: string; cents: number }[]) =>
      rows.find((row) => row.month === month)?.cents ?? 0;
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
    receivedCents: sumField(months, 'receivedCents'),
    donationCents: sumField(months, 'donationCents'),
    incomeCents: sumField(months, 'incomeCents'),
    expenseCents: sumField(months, 'expenseCents'),
    netCents: sumField(months, 'incomeCents') - sumField(months, 'expenseCents'),
    refundedCents: sumField(paymentRows, 'refundedCents'),
    donationCount: sumField(donationRows, 'donationCount'),
    months,
    expenseCategories: getExpenseTotals(context, { range: period }).categories,
  };
}
