import type { OrgContext } from '../../context.ts';
import { updateRecord } from '../../db/records.ts';
import { getNow } from '../../lib/dates.ts';
import { formatDate, formatMoney } from '../../lib/format.ts';
import { emailAddressee } from './addressee.ts';
import { getBalanceCents } from './invoice-totals.ts';
import { invoices, type Invoice, type Payment } from './invoices.tables.ts';

function describeBalance({ organisation }: OrgContext, invoice: Invoice): string {
  if (invoice.status === 'void') return 'The invoice has been cancelled.';
  if (invoice.status === 'paid') return 'There is nothing more to pay.';
  const dueClause = invoice.dueDate ? `, due on ${formatDate(organisation, invoice.dueDate)}` : '';
  return `The balance is ${formatMoney(organisation, getBalanceCents(invoice))}${dueClause}.`;
}

function emailDocument(context: OrgContext, invoice: Invoice, title: string, introduction: string): void {
  emailAddressee(context, invoice.personId, {
    subject: `${title} ${invoice.number} from ${context.organisation.name}`,
    paragraphs: [
      `${introduction} ${describeBalance(context, invoice)}`,
      'Thank you for supporting our animals.',
    ],
    attachments: [{ type: 'invoice', invoiceId: invoice.id }],
  });
  updateRecord(context, invoices, invoice.id, { emailedAt: getNow(context) });
}

export function enqueueInvoiceEmail(context: OrgContext, invoice: Invoice): void {
  const title = invoice.status === 'paid' ? 'Receipt' : 'Invoice';
  const total = formatMoney(context.organisation, invoice.totalCents);
  emailDocument(context, invoice, title, `Your ${title.toLowerCase()} for ${total} is attached.`);
}

export function enqueuePaymentReceipt(context: OrgContext, invoice: Invoice, payment: Payment): void {
  const amount = formatMoney(context.organisation, payment.amountCents);
  const summary =
    payment.kind === 'refund' ? `We have refunded ${amount}` : `We have received your payment of ${amount}`;
  emailDocument(context, invoice, 'Receipt', `${summary}, and your receipt is attached.`);
}
