import type { OrgContext } from '../../context.ts';
import type { Permission } from '../users/permissions.ts';
import { insertInvoice, markInvoiceVoid } from './invoice-lifecycle.ts';
import type { Invoice } from './invoices.tables.ts';

export interface OutcomeInvoiceInput {
  personId: string;
  /** Omitted when the contract covers several animals. */
  animalId?: string;
  date: string;
  fees: { description: string; feeCents: number }[];
  /** The rate stored on the contract, which can differ from the organisation's current rate. */
  taxRatePercent: number;
  /** The permission that records this type of outcome. */
  collectPermission: Permission;
}

/** Issues an invoice, due on `date`, for the sum of `fees` plus `calculateTaxCents` of that sum. */
export function createOutcomeInvoice(context: OrgContext, { fees, ...input }: OutcomeInvoiceInput): Invoice {
  const lines = fees.map(({ description, feeCents }) => ({
    description,
    quantity: 1,
    unitPriceCents: feeCents,
    isTaxable: true,
  }));
  return insertInvoice(context, { ...input, lines, dueDate: input.date }, { isDraft: false });
}

/** Voids the invoice even when it has payments, which then remain refundable. */
export function voidOutcomeInvoice(context: OrgContext, invoiceId: string, reason: string): void {
  markInvoiceVoid(context, invoiceId, `Outcome voided: ${reason}`);
}
