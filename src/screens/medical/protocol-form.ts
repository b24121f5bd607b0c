import { z } from 'zod';
import { allowEmpty, createNumberSchema, requiredTextSchema, textSchema } from '@/lib/form-schemas';
import { toNumberInput } from '@/lib/numbers';
import type { MedicalProtocol, Species } from '@/services/api';
import type { Editable } from './useRecordEditor';

const optionalIntegerSchema = allowEmpty(createNumberSchema(0));

export const protocolFormSchema = z.object({
  product: requiredTextSchema,
  species: z.custom<Species>(),
  minimumAgeWeeks: optionalIntegerSchema,
  seriesCount: createNumberSchema(0),
  seriesIntervalDays: optionalIntegerSchema,
  seriesEndAgeWeeks: optionalIntegerSchema,
  boosterIntervalDays: optionalIntegerSchema,
  notes: textSchema,
});

export const DRAFT_PROTOCOL: Editable<MedicalProtocol> = {
  updatedAt: '',
  product: '',
  species: 'dog',
  minimumAgeWeeks: null,
  seriesCount: 1,
  seriesIntervalDays: null,
  seriesEndAgeWeeks: null,
  boosterIntervalDays: null,
  notes: '',
};

export function toProtocolFormValues(
  protocol: Editable<MedicalProtocol>,
): z.input<typeof protocolFormSchema> {
  return {
    product: protocol.product,
    species: protocol.species,
    minimumAgeWeeks: toNumberInput(protocol.minimumAgeWeeks),
    seriesCount: toNumberInput(protocol.seriesCount),
    seriesIntervalDays: toNumberInput(protocol.seriesIntervalDays),
    seriesEndAgeWeeks: toNumberInput(protocol.seriesEndAgeWeeks),
    boosterIntervalDays: toNumberInput(protocol.boosterIntervalDays),
    notes: protocol.notes,
  };
}
