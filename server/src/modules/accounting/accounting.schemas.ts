import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { periodQuerySchema } from '../../http/schemas.ts';
import { countDaysBetween } from '../../lib/dates.ts';
import { categoryTotalSchema } from '../expenses/expenses.schemas.ts';

const MAX_PERIOD_YEARS = 10;

export const accountingPeriodSchema = periodQuerySchema.refine(
  ({ startDate, endDate }) => countDaysBetween(startDate, endDate) <= MAX_PERIOD_YEARS * 366,
  {
    path: ['endDate'],
    error: `Choose at most ${MAX_PERIOD_YEARS} years`,
  },
);

export const listPaymentsQuerySchema = periodQuerySchema.safeExtend(pageQuerySchema.shape);

const flowFields = {
  /** Invoice payments less refunds. */
  receivedCents: z.int(),
  donationCents: z.int(),
  expenseCents: z.int(),
  /** `receivedCents` plus `donationCents`. */
  incomeCents: z.int(),
};

export const accountingOverviewSchema = z
  .object({
    ...flowFields,
    netCents: z.int(),
    refundedCents: z.int(),
    donationCount: z.int(),
    /** The current balances of the unpaid invoices dated up to the end of the period. */
    outstandingCents: z.int(),
    unpaidInvoiceCount: z.int(),
    overdueCents: z.int(),
    overdueInvoiceCount: z.int(),
    months: z.array(z.object({ month: z.string(), ...flowFields })),
    expenseCategories: z.array(categoryTotalSchema),
  })
  .meta({ id: 'AccountingOverview' });

export type ListPaymentsQuery = z.output<typeof listPaymentsQuerySchema>;
export type AccountingOverview = z.output<typeof accountingOverviewSchema>;
