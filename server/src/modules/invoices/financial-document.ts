import type { PdfBlock } from '../../pdf/blocks.ts';
import { PDF_COLORS } from '../../pdf/page.ts';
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
