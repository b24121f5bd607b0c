import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { formatDate, formatMoney, formatNumber } from '../../lib/format.ts';
import type { PdfBlock } from '../../pdf/blocks.ts';
import { renderPdfDownload } from '../../pdf/render-pdf.ts';
import { people } from '../people/people.tables.ts';
import {
  createAmountPanel,
  createParagraphs,
  createVoidNotice,
  formatPostalAddress,
  PAYMENT_METHOD_LABELS,
} from './financial-document.ts';
import { applyDraftTaxRate } from './invoice-lifecycle.ts';
import { listInvoicePayments } from './invoice-queries.ts';
import { calculateLineCents, getBalanceCents, getRefundableCents } from './invoice-totals.ts';
import { invoices, type Invoice } from './invoices.tables.ts';

const TITLES: Record<Invoice['status'], string> = {
  draft: 'Draft invoice',
  sent: 'Invoice',
  paid: 'Receipt',
  void: 'Invoice',
};

function createBalancePanel({ organisation }: OrgContext, invoice: Invoice): PdfBlock {
  if (invoice.status !== 'paid') {
    return createAmountPanel('Balance due', formatMoney(organisation, getBalanceCents(invoice)));
  }
  const label = invoice.refundedCents > 0 ? 'Paid, after refunds' : 'Paid in full. Thank you.';
  return createAmountPanel(label, formatMoney(organisation, getRefundableCents(invoice)));
}

function createLineBlocks({ organisation }: OrgContext, invoice: Invoice): PdfBlock[] {
  const hasTax = invoice.taxRatePercent > 0;
  const totals = [
    { label: 'Subtotal', cents: invoice.subtotalCents, isShown: hasTax },
    { label: `Tax (${invoice.taxRatePercent}%)`, cents: invoice.taxCents, isShown: hasTax },
    { label: 'Total', cents: invoice.totalCents, isShown: true, isBold: true },
    { label: 'Paid', cents: invoice.paidCents, isShown: invoice.paidCents > 0 },
    { label: 'Balance due', cents: getBalanceCents(invoice), isShown: true, isBold: true },
    { label: 'Refunded', cents: invoice.refundedCents, isShown: invoice.refundedCents > 0 },
  ];
  return [
    {
      type: 'table',
      columns: [
        { header: 'Description', weight: 4 },
        { header: 'Quantity', align: 'right' },
        { header: 'Unit price', align: 'right', weight: 1.3 },
        { header: 'Amount', align: 'right', weight: 1.5 },
      ],
      rows: invoice.lines.map((line) => [
        hasTax && !line.isTaxable ? `${line.description} (no tax)` : line.description,
        formatNumber(organisation, line.quantity),
        formatMoney(organisation, line.unitPriceCents),
        formatMoney(organisation, calculateLineCents(line)),
      ]),
    },
    {
      type: 'totals',
      totals: totals
        .filter(({ isShown }) => isShown)
        .map(({ label, cents, isBold }) => ({ label, isBold, value: formatMoney(organisation, cents) })),
    },
  ];
}

function createPaymentBlocks(context: OrgContext, invoice: Invoice): PdfBlock[] {
  const rows = listInvoicePayments(context, invoice)
    .filter((payment) => !payment.voidedAt)
    .map(({ date, kind, method, reference, amountCents }) => [
      formatDate(context.organisation, date),
      [kind === 'refund' && 'Refund', PAYMENT_METHOD_LABELS[method], reference].filter(Boolean).join(' · '),
      formatMoney(context.organisation, kind === 'refund' ? -amountCents : amountCents),
    ]);
  if (rows.length === 0) return [];
  return [
    { type: 'heading', text: 'Payments' },
    {
      type: 'table',
      columns: [{ header: 'Date' }, { header: 'Method', weight: 2 }, { header: 'Amount', align: 'right' }],
      rows,
    },
  ];
}

/** Renders the invoice with its payments so far. A paid invoice is titled as a receipt. */
export function renderInvoicePdf(context: OrgContext, invoiceId: string) {
  const { organisation } = context;
  const invoice = applyDraftTaxRate(context, getRecord(context, invoices, invoiceId));
  return renderPdfDownload(context, {
    title: `${TITLES[invoice.status]} ${invoice.number}`,
    blocks: [
      ...(invoice.voidedAt ? createVoidNotice(invoice) : [createBalancePanel(context, invoice)]),
      {
        type: 'fields',
        fields: [
          { label: 'Billed to', value: formatPostalAddress(getRecord(context, people, invoice.personId)) },
          { label: 'Invoice date', value: formatDate(organisation, invoice.date) },
          { label: 'Due date', value: invoice.dueDate && formatDate(organisation, invoice.dueDate) },
          { label: 'Our tax ID', value: organisation.taxId },
        ],
      },
      ...createLineBlocks(context, invoice),
      ...createPaymentBlocks(context, invoice),
      ...createParagraphs([invoice.notes]),
    ],
  });
}
