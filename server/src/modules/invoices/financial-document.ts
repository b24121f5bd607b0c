import type { PdfBlock } from '../../pdf/blocks.ts';
import { PDF_COLORS } from '../../pdf/page.ts';
import { drawText } from '../../pdf/text.ts';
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

const PANEL_HEIGHT = 46;
const PANEL_PADDING = 14;

/** The document's main figure, which a long table would otherwise leave to the last page. */
export function createAmountPanel(label: string, amount: string): PdfBlock {
  return {
    type: 'custom',
    height: PANEL_HEIGHT + 4,
    draw(document, { x, y, width }) {
      document.roundedRect(x, y, width, PANEL_HEIGHT, 8).fill(PDF_COLORS.tint);
      const box = { x: x + PANEL_PADDING, width: width - PANEL_PADDING * 2, isBold: true };
      drawText(document, label, { ...box, y: y + 15, size: 11 });
      drawText(document, amount, { ...box, y: y + 10, size: 18, color: PDF_COLORS.brand, align: 'right' });
    },
  };
}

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
