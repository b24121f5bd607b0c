import { THOUSANDTHS_PER_UNIT, toThousandths } from '../../lib/decimals.ts';
import { sumBy } from '../../lib/sum.ts';
import type { Invoice, InvoiceLine } from './invoices.tables.ts';

/** Returns `cents × factor ÷ divisor`, rounded half up. The intermediate product can exceed 2^53. */
function scaleCents(cents: number, factor: number, divisor: number): number {
  const denominator = BigInt(divisor * THOUSANDTHS_PER_UNIT);
  return Number((BigInt(cents) * BigInt(toThousandths(factor)) + denominator / BigInt(2)) / denominator);
}

export function calculateTaxCents(taxableCents: number, taxRatePercent: number): number {
  return scaleCents(taxableCents, taxRatePercent, 100);
}

export function calculateLineCents({ quantity, unitPriceCents }: Omit<InvoiceLine, 'description'>): number {
  return scaleCents(unitPriceCents, quantity, 1);
}

export function sumLineCents(lines: Omit<InvoiceLine, 'description'>[]): number {
  return sumBy(lines, (line) => calculateLineCents(line));
}

export function calculateInvoiceTotals(lines: Omit<InvoiceLine, 'description'>[], taxRatePercent: number) {
  const subtotalCents = sumLineCents(lines);
  const taxCents = calculateTaxCents(sumLineCents(lines.filter((line) => line.isTaxable)), taxRatePercent);
  return { taxRatePercent, subtotalCents, taxCents, totalCents: subtotalCents + taxCents };
}

/** A refund also cancels the charge that it returns, so it leaves the balance unchanged. */
export function getBalanceCents(invoice: Invoice): number {
  return invoice.status === 'void' ? 0 : invoice.totalCents - invoice.paidCents;
}

export function getRefundableCents(invoice: Invoice): number {
  return invoice.paidCents - invoice.refundedCents;
}
