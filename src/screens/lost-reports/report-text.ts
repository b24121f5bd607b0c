import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { LostReportSummary } from '@/services/api';

export function getReportTitle({ name, species }: LostReportSummary): string {
  return name || t(`labels.species.${species}`);
}

/** "Husky · Grey and white · Female" */
export function formatAppearance({
  breed,
  colour,
  sex,
}: Pick<LostReportSummary, 'breed' | 'colour' | 'sex'>): string {
  return joinDetails(breed, colour, sex !== 'unknown' && t(`labels.sex.${sex}`));
}
