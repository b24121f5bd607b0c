import { t } from '@/i18n';
import { formatNumber } from '@/lib/format';

/** The smallest amount that rounds to 1,000 thousands. */
const MIN_MILLIONS_AMOUNT = 999_500;

/** Abbreviates `cents` to fit above a bar. Hermes has no compact number notation. */
export function formatBarAmount(cents: number): string {
  const amount = Math.round(cents / 100);
  if (amount < 1000) return formatNumber(amount);
  const isMillions = amount >= MIN_MILLIONS_AMOUNT;
  const scaledAmount = amount / (isMillions ? 1_000_000 : 1000);
  const value = formatNumber(scaledAmount, { maximumFractionDigits: scaledAmount < 10 ? 1 : 0 });
  return t(isMillions ? 'accounting.overview.millions' : 'accounting.overview.thousands', { value });
}
