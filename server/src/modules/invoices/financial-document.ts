import type { OrgContext } from '../../context.ts';
import type { PdfBlock } from '../../pdf/blocks.ts';
import { PDF_COLORS } from '../../pdf/page.ts';
import { renderPdf, type PdfContent } from '../../pdf/render-pdf.ts';
import type { Person } from '../people/people.tables.ts';
import type { PaymentMethod } from './invoices.tables.ts';

// What invoices, donation receipts and donor statements share.

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  cheque: 'Cheque',
  bank_transfer: 'Bank transfer',
  online: 'Online',
  other: 'Other',
};

export function formatPostalAddress({ name, address }: Person): string {
  return [name, address].filter(Boolean).join('\n');
}

export function createVoidNotice({ voidedAt }: { voidedAt: string | null }): PdfBlock[] {
  if (!voidedAt) return [];
  return [
    {
      type: 'paragraph',
      text: 'VOID. This document has been cancelled.',
      isBold: true,
      size: 13,
      color: PDF_COLORS.danger,
    },
  ];
}

export function createParagraphs(texts: string[]): PdfBlock[] {
  return texts.filter(Boolean).map((text) => ({ type: 'paragraph', text }));
}

export async function renderFinancialDocument(context: OrgContext, content: PdfContent) {
  return {
    fileName: `${content.title}.pdf`,
    contentType: 'application/pdf',
    content: await renderPdf(context, content),
  };
}
