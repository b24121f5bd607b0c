import type { OrgContext } from '../../context.ts';
import { getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { getNow } from '../../lib/dates.ts';
import { formatSequenceNumber, reserveSequenceNumbers } from '../organisations/sequences.service.ts';
import { calculateInvoiceTotals } from './invoice-totals.ts';
import { invoices, type Invoice } from './invoices.tables.ts';

type InvoiceValues = Pick<Invoice, 'personId' | 'date' | 'lines' | 'taxRatePercent'> &
  Partial<Pick<Invoice, 'animalId' | 'dueDate' | 'notes' | 'collectPermission'>>;

export function formatInvoiceNumber(sequenceNumber: number): string {
  return formatSequenceNumber('INV', sequenceNumber);
}

export function getIssuedStatus(totalCents: number, paidCents: number): 'sent' | 'paid' {
  return paidCents >= totalCents ? 'paid' : 'sent';
}

/** Returns a draft with its totals at the organisation's current rate, and any other invoice unchanged. */
export function applyDraftTaxRate(context: OrgContext, invoice: Invoice): Invoice {
  if (invoice.status !== 'draft') return invoice;
  return { ...invoice, ...calculateInvoiceTotals(invoice.lines, context.organisation.taxRatePercent) };
}

export function insertInvoice(
  context: OrgContext,
  values: InvoiceValues,
  { isDraft }: { isDraft: boolean },
): Invoice {
  const sequenceNumber = reserveSequenceNumbers(context, 'invoice');
  const totals = calculateInvoiceTotals(values.lines, values.taxRatePercent);
  return insertRecord(context, invoices, {
    ...values,
    ...totals,
    sequenceNumber,
    number: formatInvoiceNumber(sequenceNumber),
    status: isDraft ? 'draft' : getIssuedStatus(totals.totalCents, 0),
  });
}

/** Freezes the tax rate and totals of a draft and makes it payable. Returns any other invoice unchanged. */
export function issueDraft(context: OrgContext, invoice: Invoice): Invoice {
  if (invoice.status !== 'draft') return invoice;
  const totals = calculateInvoiceTotals(invoice.lines, context.organisation.taxRatePercent);
  return updateRecord(context, invoices, invoice.id, {
    ...totals,
    status: getIssuedStatus(totals.totalCents, 0),
  });
}

/** Leaves the invoice's payments as they are. Has no effect on an invoice that is already void. */
export function markInvoiceVoid(context: OrgContext, invoiceId: string, reason: string): Invoice {
  const invoice = issueDraft(context, getRecord(context, invoices, invoiceId));
  if (invoice.voidedAt) return invoice;
  return updateRecord(context, invoices, invoiceId, {
    status: 'void',
    voidedAt: getNow(context),
    voidReason: reason,
  });
}
