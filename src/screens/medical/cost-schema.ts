import { allowEmpty, moneySchema } from '@/lib/form-schemas';
import { toMoneyInput } from '@/lib/numbers';

/** Yields cents. An empty field means no cost. */
export const costSchema = allowEmpty(moneySchema).transform((cents) => cents ?? 0);

export function toCostInput(cents: number): string {
  return toMoneyInput(cents || null);
}
