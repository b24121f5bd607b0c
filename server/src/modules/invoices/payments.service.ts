import type { RequestContext } from '../../context.ts';
import { getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError, ForbiddenError, ValidationError } from '../../http/errors.ts';
import { getNow, getToday } from '../../lib/dates.ts';
import { formatMoney } from '../../lib/format.ts';
import { assertNotInFuture } from '../../http/date-validation.ts';
import { getAddressee } from './addressee.ts';
import { canCorrectPayment, getPermittedInvoice } from './invoice-access.ts';
import { enqueuePaymentReceipt } from './invoice-emails.ts';
import { getIssuedStatus, issueDraft } from './invoice-lifecycle.ts';
import { getInvoice } from './invoice-queries.ts';
import { getBalanceCents, getRefundableCents } from './invoice-totals.ts';
import type { InvoiceDetail, RecordPaymentInput } from './invoices.schemas.ts';
import { assertInvoiceNotVoid } from './invoices.service.ts';
import { invoices, payments, type Invoice, type Payment } from './invoices.tables.ts';

function assertWithinLimit(
  context: RequestContext,
  invoice: Invoice,
  kind: Payment['kind'],
  amountCents: number,
): void {
  const limitCents = kind === 'payment' ? getBalanceCents(invoice) : getRefundableCents(invoice);
  if (amountCents <= limitCents) return;
  const limit = formatMoney(context.organisation, limitCents);
  throw new ValidationError({
    amountCents: kind === 'payment' ? `The balance is only ${limit}` : `At most ${limit} can be refunded`,
  });
}

function changeInvoiceSums(
  context: RequestContext,
  invoice: Invoice,
  kind: Payment['kind'],
  changeCents: number,
): Invoice {
  const paidCents = invoice.paidCents + (kind === 'payment' ? changeCents : 0);
  const refundedCents = invoice.refundedCents + (kind === 'refund' ? changeCents : 0);
  const status = invoice.voidedAt ? 'void' : getIssuedStatus(invoice.totalCents, paidCents);
  return updateRecord(context, invoices, invoice.id, { paidCents, refundedCents, status });
}

/** Records a payment or a refund. A payment on a draft issues it first. */
export function recordPayment(
  context: RequestContext,
  invoiceId: string,
  { kind = 'payment', date = getToday(context), shouldEmailReceipt = true, ...input }: RecordPaymentInput,
): InvoiceDetail {
  const invoice = issueDraft(context, getPermittedInvoice(context, invoiceId, 'accounting:write'));
  if (kind === 'payment') assertInvoiceNotVoid(invoice);
  assertNotInFuture(context, 'date', date);
  assertWithinLimit(context, invoice, kind, input.amountCents);

  const payment = insertRecord(context, payments, {
    ...input,
    invoiceId,
    kind,
    date,
    recordedById: context.userId,
  });
  const updatedInvoice = changeInvoiceSums(context, invoice, kind, payment.amountCents);
  if (shouldEmailReceipt && getAddressee(context, invoice.personId).emailAvailability === 'available') {
    enqueuePaymentReceipt(context, updatedInvoice, payment);
  }
  return getInvoice(context, invoiceId);
}

export function voidPayment(context: RequestContext, paymentId: string, reason: string): InvoiceDetail {
  const payment = getRecord(context, payments, paymentId);
  const invoice = getPermittedInvoice(context, payment.invoiceId, 'accounting:write');
  if (!canCorrectPayment(context, payment)) throw new ForbiddenError();
  if (payment.voidedAt) return getInvoice(context, invoice.id);
  if (payment.kind === 'payment' && payment.amountCents > getRefundableCents(invoice)) {
    throw new BusinessRuleError(
      'payment_refunded',
      'Some of this payment has been refunded. Void the refund first.',
    );
  }

  updateRecord(context, payments, paymentId, { voidedAt: getNow(context), voidReason: reason });
  changeInvoiceSums(context, invoice, payment.kind, -payment.amountCents);
  return getInvoice(context, invoice.id);
}
