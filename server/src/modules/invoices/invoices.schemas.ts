import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  centsSchema,
  dateSchema,
  freeText,
  idSchema,
  namedReferenceSchema,
  recordFields,
  requiredText,
  versionFields,
} from '../../http/schemas.ts';
import { hasAtMostThreeDecimals } from '../../lib/decimals.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';
import { sumLineCents } from './invoice-totals.ts';
import { INVOICE_STATUSES, PAYMENT_KINDS, PAYMENT_METHODS } from './invoices.tables.ts';

const MAX_LINE_COUNT = 100;

const invoiceStatusSchema = z.enum(INVOICE_STATUSES).meta({ id: 'InvoiceStatus' });
const paymentKindSchema = z.enum(PAYMENT_KINDS).meta({ id: 'PaymentKind' });
export const paymentMethodSchema = z.enum(PAYMENT_METHODS).meta({ id: 'PaymentMethod' });

/** The person whom an invoice, a receipt or a statement is for. */
export const addresseeSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    email: z.string().nullable(),
    emailAvailability: z.enum(['available', 'email_not_configured', 'no_email_address']),
  })
  .meta({ id: 'Addressee' });

const paymentSchema = z
  .object({
    ...recordFields,
    kind: paymentKindSchema,
    amountCents: z.int(),
    method: paymentMethodSchema,
    date: z.string(),
    reference: z.string(),
    recordedByName: z.string().nullable(),
    voidedAt: z.string().nullable(),
    voidReason: z.string().nullable(),
    canVoid: z.boolean(),
  })
  .meta({ id: 'Payment' });

export const paymentSummarySchema = paymentSchema
  .pick({ id: true, kind: true, amountCents: true, method: true, date: true, reference: true })
  .extend({ invoiceId: z.string(), invoiceNumber: z.string(), person: namedReferenceSchema })
  .meta({ id: 'PaymentSummary' });

export const invoiceTotalsSchema = z
  .object({ taxRatePercent: z.number(), subtotalCents: z.int(), taxCents: z.int(), totalCents: z.int() })
  .meta({ id: 'InvoiceTotals' });

export const invoiceSummarySchema = z
  .object({
    ...recordFields,
    ...invoiceTotalsSchema.shape,
    number: z.string(),
    status: invoiceStatusSchema,
    person: namedReferenceSchema,
    date: z.string(),
    dueDate: z.string().nullable(),
    /** The descriptions of the lines, joined. */
    description: z.string(),
    paidCents: z.int(),
    refundedCents: z.int(),
    balanceCents: z.int(),
    isOverdue: z.boolean(),
  })
  .meta({ id: 'InvoiceSummary' });

export const invoiceSchema = z
  .object({
    ...invoiceSummarySchema.shape,
    person: addresseeSchema,
    animal: animalReferenceSchema.nullable(),
    lines: z.array(
      z.object({
        description: z.string(),
        quantity: z.number(),
        unitPriceCents: z.int(),
        isTaxable: z.boolean(),
        amountCents: z.int(),
      }),
    ),
    notes: z.string(),
    payments: z.array(paymentSchema),
    refundableCents: z.int(),
    emailedAt: z.string().nullable(),
    voidReason: z.string().nullable(),
    permittedActions: z.array(z.enum(['edit', 'issue', 'email', 'payment', 'refund', 'void'])),
  })
  .meta({ id: 'Invoice' });

const lineAmountsSchema = z.object({
  quantity: z.number().positive().max(1_000_000).refine(hasAtMostThreeDecimals, 'Use at most three decimals'),
  unitPriceCents: centsSchema,
  isTaxable: z.boolean().default(true),
});

const subtotalLimitCheck = z.refine<z.output<typeof lineAmountsSchema>[]>(
  (lines) => centsSchema.safeParse(sumLineCents(lines)).success,
  { error: 'The total is too large', when: ({ issues }) => issues.length === 0 },
);

export const previewInvoiceSchema = z.object({
  lines: z.array(lineAmountsSchema).max(MAX_LINE_COUNT).check(subtotalLimitCheck),
});

export const createInvoiceSchema = z.object({
  personId: idSchema,
  lines: z
    .array(lineAmountsSchema.extend({ description: requiredText(300) }))
    .min(1, 'Add at least one line')
    .max(MAX_LINE_COUNT, `Use at most ${MAX_LINE_COUNT} lines`)
    .check(subtotalLimitCheck),
  date: dateSchema.optional(),
  dueDate: dateSchema.nullish(),
  notes: freeText(2000).optional(),
});

export const updateInvoiceSchema = createInvoiceSchema.partial().extend(versionFields);

export const listInvoicesQuerySchema = pageQuerySchema.extend({
  /** An invoice number, or a person's name or email address. */
  search: freeText().optional(),
  status: z
    .enum([...INVOICE_STATUSES, 'overdue'])
    .meta({ id: 'InvoiceFilter' })
    .optional(),
  personId: idSchema.optional(),
  /** Both limits are inclusive, and apply to the invoice date. */
  startDate: dateSchema.optional(),
  endDate: dateSchema.optional(),
});

export const recordPaymentSchema = z.object({
  kind: paymentKindSchema.optional(),
  amountCents: centsSchema.positive(),
  method: paymentMethodSchema,
  date: dateSchema.optional(),
  reference: freeText().optional(),
  /** Defaults to true. The payment is also recorded when no email can be sent. */
  shouldEmailReceipt: z.boolean().optional(),
});

export type InvoiceDetail = z.output<typeof invoiceSchema>;
export type Addressee = z.output<typeof addresseeSchema>;
export type CreateInvoiceInput = z.output<typeof createInvoiceSchema>;
export type UpdateInvoiceInput = z.output<typeof updateInvoiceSchema>;
export type ListInvoicesQuery = z.output<typeof listInvoicesQuerySchema>;
export type RecordPaymentInput = z.output<typeof recordPaymentSchema>;
