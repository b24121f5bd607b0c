import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import {
  searchTermsColumn,
  tenantColumns,
  tenantForeignKey,
  tenantPrimaryKey,
  voidColumns,
} from '../../db/columns.ts';
import { animals } from '../animals/animals.tables.ts';
import { people } from '../people/people.tables.ts';
import { PERMISSIONS } from '../users/permissions.ts';
import { users } from '../users/users.tables.ts';

export const INVOICE_STATUSES = ['draft', 'sent', 'paid', 'void'] as const;
export const PAYMENT_KINDS = ['payment', 'refund'] as const;
export const PAYMENT_METHODS = ['cash', 'card', 'cheque', 'bank_transfer', 'online', 'other'] as const;

export interface InvoiceLine {
  description: string;
  quantity: number;
  unitPriceCents: number;
  isTaxable: boolean;
}

export const invoices = sqliteTable(
  'invoices',
  {
    ...tenantColumns(),
    ...voidColumns(),
    sequenceNumber: integer().notNull(),
    number: text().notNull(),
    status: text({ enum: INVOICE_STATUSES }).notNull(),
    personId: text().notNull(),
    animalId: text(),
    date: text().notNull(),
    dueDate: text(),
    lines: text({ mode: 'json' }).$type<InvoiceLine[]>().notNull(),
    /** Printed on the invoice. */
    notes: text().notNull().default(''),
    /** The rate and the totals are final once the invoice leaves draft. A draft is read at the current rate. */
    taxRatePercent: real().notNull(),
    subtotalCents: integer().notNull(),
    taxCents: integer().notNull(),
    totalCents: integer().notNull(),
    /** The sums of the payments and of the refunds that are not voided. */
    paidCents: integer().notNull().default(0),
    refundedCents: integer().notNull().default(0),
    /** For an outcome's invoice: the permission that records the outcome, which may also read and collect it. */
    collectPermission: text({ enum: PERMISSIONS }),
    emailedAt: text(),
    /** A copy of the person's `searchTerms`, which triggers keep current. */
    searchTerms: searchTermsColumn(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.personId, people),
    tenantForeignKey(table, table.animalId, animals),
    uniqueIndex('invoices_sequence').on(table.orgId, table.sequenceNumber),
    index('invoices_date').on(table.orgId, table.date, table.sequenceNumber, table.searchTerms),
    index('invoices_status').on(
      table.orgId,
      table.status,
      table.date,
      table.sequenceNumber,
      table.searchTerms,
    ),
    index('invoices_person').on(table.personId, table.orgId, table.sequenceNumber),
  ],
);

export const payments = sqliteTable(
  'payments',
  {
    ...tenantColumns(),
    ...voidColumns(),
    invoiceId: text().notNull(),
    kind: text({ enum: PAYMENT_KINDS }).notNull(),
    /** Positive for both kinds. */
    amountCents: integer().notNull(),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    date: text().notNull(),
    reference: text().notNull().default(''),
    recordedById: text(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.invoiceId, invoices),
    tenantForeignKey(table, table.recordedById, users),
    index('payments_invoice').on(table.invoiceId, table.date, table.createdAt),
    index('payments_date').on(table.orgId, table.date, table.voidedAt, table.kind, table.amountCents),
  ],
);

export type Invoice = typeof invoices.$inferSelect;
export type Payment = typeof payments.$inferSelect;
export type PaymentMethod = Payment['method'];
