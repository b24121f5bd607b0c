import { t } from '@/i18n';
import { allowEmpty, createNumberSchema } from '@/lib/form-schemas';
import { formatNumber, joinDetails } from '@/lib/format';
import type { DrugLogEntry } from '@/services/api';

export const quantitySchema = createNumberSchema(3);
export const optionalQuantitySchema = allowEmpty(quantitySchema);

export function formatQuantity(quantity: number, unit: string): string {
  return `${formatNumber(quantity)} ${unit}`;
}

/** "6 mL given · 0.5 mL wasted · Witness: Marco Reyes" */
export function formatDrugUse(
  {
    administeredQuantity,
    wastedQuantity,
    witness,
  }: Pick<DrugLogEntry, 'administeredQuantity' | 'wastedQuantity' | 'witness'>,
  unit: string,
): string {
  return joinDetails(
    administeredQuantity > 0 &&
      t('endOfLife.drugLog.given', { quantity: formatQuantity(administeredQuantity, unit) }),
    wastedQuantity > 0 && t('endOfLife.drugLog.wasted', { quantity: formatQuantity(wastedQuantity, unit) }),
    witness && t('endOfLife.drugLog.witnessedBy', { name: witness }),
  );
}
