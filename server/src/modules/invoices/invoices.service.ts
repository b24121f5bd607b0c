import type { RequestContext } from '../../context.ts';
import { assertNotStale, getRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError, ValidationError } from '../../http/errors.ts';
import { getToday } from '../../lib/dates.ts';
import { assertNotInFuture } from '../../http/date-validation.ts';
import { people } from '../people/people.tables.ts';
import { getPermittedInvoice } from './invoice-access.ts';
import { enqueueInvoiceEmail } from './invoice-emails.ts';
import { insertInvoice, issueDraft, markInvoiceVoid } from './invoice-lifecycle.ts';
import { getInvoice } from './invoice-queries.ts';
import { calculateInvoiceTotals, getRefundableCents } from './invoice-totals.ts';
import type { CreateInvoiceInput, InvoiceDetail, UpdateInvoiceInput } from './invoices.schemas.ts';
import { invoices, type Invoice } from './invoices.tables.ts';

function assertValidDates(context: RequestContext, { date, dueDate }: Invoice): void {
  assertNotInFuture(context, 'date', date);
  if (dueDate && dueDate < date) throw new ValidationError({ dueDate: 'Cannot be before the invoice date' });
}

export function assertInvoiceNotVoid(invoice: Invoice): void {
  if (invoice.status === 'void') throw new BusinessRuleError('invoice_void', `${invoice.number} is void.`);
}

export function createInvoice(context: RequestContext, input: CreateInvoiceInput): InvoiceDetail {
  getRecord(context, people, input.personId);
  const invoice = insertInvoice(
    context,
    { ...input, date: input.date ?? getToday(context), taxRatePercent: context.organisation.taxRatePercent },
    { isDraft: true },
  );
  assertValidDates(context, invoice);
  return getInvoice(context, invoice.id);
}

export function updateInvoice(
  context: RequestContext,
  id: string,
  { updatedAt, ...changes }: UpdateInvoiceInput,
): InvoiceDetail {
  const previous = getRecord(context, invoices, id);
  assertNotStale(previous, updatedAt);
  if (previous.status !== 'draft') {
    throw new BusinessRuleError(
      'invoice_not_draft',
      'Only a draft can be edited. Void this invoice and make a new one.',
    );
  }
  if (changes.personId) getRecord(context, people, changes.personId);
  const totals = calculateInvoiceTotals(changes.lines ?? previous.lines, context.organisation.taxRatePercent);
  assertValidDates(context, updateRecord(context, invoices, id, { ...changes, ...totals }));
  return getInvoice(context, id);
}

export function issueInvoice(context: RequestContext, id: string): InvoiceDetail {
  const invoice = getRecord(context, invoices, id);
  assertInvoiceNotVoid(invoice);
  issueDraft(context, invoice);
  return getInvoice(context, id);
}

export function emailInvoice(context: RequestContext, id: string): InvoiceDetail {
  const invoice = getPermittedInvoice(context, id, 'accounting:write');
  assertInvoiceNotVoid(invoice);
  enqueueInvoiceEmail(context, issueDraft(context, invoice));
  return getInvoice(context, id);
}

export function voidInvoice(context: RequestContext, id: string, reason: string): InvoiceDetail {
  if (getRefundableCents(getRecord(context, invoices, id)) > 0) {
    throw new BusinessRuleError('invoice_has_payments', 'Refund or void this invoice’s payments first.');
  }
  markInvoiceVoid(context, id, reason);
  return getInvoice(context, id);
}
