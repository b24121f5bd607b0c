import { z } from 'zod';
import { t } from '@/i18n';
import {
  createNumberSchema,
  createOptionalChoiceSchema,
  requiredTextSchema,
  textSchema,
} from '@/lib/form-schemas';
import { toNumberInput } from '@/lib/numbers';
import type { CaseReference, MileageEntry } from '@/services/api';

export const mileageFormSchema = z
  .object({
    vehicle: textSchema,
    startOdometer: createNumberSchema(0),
    endOdometer: createNumberSchema(0),
    purpose: requiredTextSchema,
    destination: textSchema,
    date: requiredTextSchema,
    caseId: createOptionalChoiceSchema<CaseReference>().transform((officerCase) => officerCase?.id ?? null),
  })
  .refine(({ startOdometer, endOdometer }) => endOdometer >= startOdometer, {
    path: ['endOdometer'],
    error: t('mileage.endBeforeStart'),
  });

export function toMileageFormValues(entry: Partial<MileageEntry>): z.input<typeof mileageFormSchema> {
  return {
    vehicle: entry.vehicle ?? '',
    startOdometer: toNumberInput(entry.startOdometer),
    endOdometer: toNumberInput(entry.endOdometer),
    purpose: entry.purpose ?? '',
    destination: entry.destination ?? '',
    date: entry.date ?? '',
    caseId: entry.case ?? null,
  };
}
