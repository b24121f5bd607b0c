import { z } from 'zod';
import type { Formatters } from '@/hooks/useFormat';
import {
  createOptionalChoiceSchema,
  createRequiredChoiceSchema,
  requiredTextSchema,
  textSchema,
} from '@/lib/form-schemas';
import type { AnimalReference, VetOffice, VetVisit } from '@/services/api';
import { costSchema, toCostInput } from './cost-schema';

export const visitResultsFormSchema = z.object({ findings: textSchema, costCents: costSchema });

export const vetVisitFormSchema = z.object({
  ...visitResultsFormSchema.shape,
  animal: createRequiredChoiceSchema<AnimalReference>(),
  reason: requiredTextSchema,
  // The date. It has the API field's name, so that it receives that field's errors.
  startsAt: requiredTextSchema,
  time: requiredTextSchema,
  vetOffice: createOptionalChoiceSchema<VetOffice>(),
});

export function toVisitResultsFormValues({ findings, costCents }: VetVisit) {
  return { findings, costCents: toCostInput(costCents) };
}

export function toVetVisitFormValues(
  visit: VetVisit,
  format: Formatters,
): z.input<typeof vetVisitFormSchema> {
  const { animal, reason, vetOffice } = visit;
  const { date, time } = format.toLocalDateTime(visit.startsAt);
  return { ...toVisitResultsFormValues(visit), animal, reason, vetOffice, startsAt: date, time };
}

export function toVetVisitBody(values: z.output<typeof vetVisitFormSchema>, format: Formatters) {
  const { reason, findings, costCents, startsAt: date, time, vetOffice } = values;
  return {
    reason,
    findings,
    costCents,
    startsAt: format.toInstant(date, time),
    vetOfficeId: vetOffice?.id ?? null,
  };
}
