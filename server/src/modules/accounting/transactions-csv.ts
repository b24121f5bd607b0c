import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { eq, isNull } from 'drizzle-orm';
import type { RequestContext } from '../../context.ts';
import type { Download } from '../../http/route.ts';
import { BYTE_ORDER_MARK, CSV_CONTENT_TYPE, formatCsvRows, type CsvCell } from '../../lib/csv.ts';
import { getMonthPeriod, listMonths, type Period } from '../../lib/periods.ts';
import { animals } from '../animals/animals.tables.ts';
import { donations } from '../donations/donations.tables.ts';
import { getVisibleDescription, selectExpenseEntries } from '../expenses/expense-entries.ts';
import { PAYMENT_METHOD_LABELS } from '../invoices/financial-document.ts';
import { invoices, payments, type PaymentMethod } from '../invoices/invoices.tables.ts';
import { people } from '../people/people.tables.ts';
import { isCountedInPeriod } from './overview.service.ts';

const HEADER = ['Date', 'Type', 'Number', 'Name', 'Description', 'Category', 'Method', 'Amount'];
const KIND_LABELS = {
  payment: 'Payment',
  refund: 'Refund',
  money: 'Donation',
  in_kind: 'Donation in kind',
  expense: 'Expense',
};

interface Transaction {
  date: string;
  kind: keyof typeof KIND_LABELS;
  /** The invoice number, the receipt number or the animal's ID. */
  number: string | null;
  name: string | null;
  description: string;
  category?: string;
  method?: PaymentMethod | null;
  amountCents: number;
}

function listPaymentTransactions(context: RequestContext, period: Period): Transaction[] {
  const { date, kind, method, amountCents } = payments;
  return context.db
    .select({
      date,
      kind,
      method,
      amountCents,
      number: invoices.number,
      name: people.name,
      description: payments.reference,
    })
    .from(payments)
    .innerJoin(invoices, eq(invoices.id, payments.invoiceId))
    .innerJoin(people, eq(people.id, invoices.personId))
    .where(isCountedInPeriod(context, payments, period))
    .all();
}

function listDonationTransactions(context: RequestContext, period: Period): Transaction[] {
  const { date, kind, method, amountCents, number, description } = donations;
  return context.db
    .select({ date, kind, method, amountCents, number, description, name: people.name })
    .from(donations)
    .leftJoin(people, eq(people.id, donations.personId))
    .where(isCountedInPeriod(context, donations, period))
    .all();
}

function listExpenseTransactions(context: RequestContext, period: Period): Transaction[] {
  const entries = selectExpenseEntries(context, period);
  const { date, source, category, amountCents, description } = entries;
  return context.db
    .select({
      date,
      source,
      category,
      amountCents,
      description,
      number: animals.shortId,
      name: entries.vendor,
    })
    .from(entries)
    .leftJoin(animals, eq(animals.id, entries.animalId))
    .where(isNull(entries.voidReason))
    .all()
    .map((entry) => ({ ...entry, kind: 'expense', description: getVisibleDescription(context, entry) }));
}

function listRows(context: RequestContext, period: Period): CsvCell[][] {
  return [
    ...listPaymentTransactions(context, period),
    ...listDonationTransactions(context, period),
    ...listExpenseTransactions(context, period),
  ]
    .toSorted((first, second) => Date.parse(first.date) - Date.parse(second.date))
    .map(({ date, kind, number, name, description, category, method, amountCents }) => [
      date,
      KIND_LABELS[kind],
      number,
      name,
      description,
      category,
      method && PAYMENT_METHOD_LABELS[method],
      (kind === 'refund' || kind === 'expense' ? -amountCents : amountCents) / 100,
    ]);
}

async function* generateCsvChunks(context: RequestContext, period: Period): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + formatCsvRows([HEADER]);
  for (const { startDate, endDate } of listMonths(period).map(getMonthPeriod)) {
    yield formatCsvRows(
      listRows(context, {
        startDate: startDate < period.startDate ? period.startDate : startDate,
        endDate: endDate > period.endDate ? period.endDate : endDate,
      }),
    );
    // Other requests are served between months.
    await setImmediate();
  }
}

/** Lists everything that the overview counts for `period`. Refunds and expenses are negative, so the column sums to `netCents`. */
export function createTransactionsCsv(context: RequestContext, period: Period): Download {
  return {
    fileName: `Transactions ${period.startDate} to ${period.endDate}.csv`,
    contentType: CSV_CONTENT_TYPE,
    content: Readable.from(generateCsvChunks(context, period), { objectMode: false }),
  };
}
