import { z } from 'zod';
import type { PersonChoice } from '@/components/shared/fields/PersonField';
import { t } from '@/i18n';
import {
  allowEmpty,
  createOptionalChoiceSchema,
  createRequiredChoiceSchema,
  moneySchema,
  requiredTextSchema,
  textSchema,
} from '@/lib/form-schemas';
import type { AnimalReference, KennelReference } from '@/services/api';
import { hasDrawnStroke, type Stroke } from './signature-strokes';

export const signedOutcomeFormSchema = z.object({
  person: createRequiredChoiceSchema<PersonChoice>(),
  additionalAnimals: z.custom<AnimalReference[]>(),
  date: requiredTextSchema,
  feeCents: allowEmpty(moneySchema).transform((cents) => cents ?? 0),
  isFeeTaxable: z.boolean(),
  templateId: createRequiredChoiceSchema<string>(),
  isKeptListed: z.boolean(),
  notes: textSchema,
});

export const unsignedOutcomeFormSchema = z.object({ date: requiredTextSchema, notes: textSchema });

export const notesFormSchema = z.object({ notes: textSchema });

export const signatureFormSchema = z.object({
  signerName: requiredTextSchema,
  strokes: z.custom<Stroke[]>().refine(hasDrawnStroke, t('signing.signatureRequired')),
  hasConsented: z.boolean().refine(Boolean, t('signing.consentRequired')),
});

export const endFosterFormSchema = z.object({
  date: requiredTextSchema,
  kennel: createOptionalChoiceSchema<KennelReference>(),
});

export const adoptionReturnFormSchema = z.object({
  intakeDate: requiredTextSchema,
  kennel: createOptionalChoiceSchema<KennelReference>(),
  reason: textSchema,
});
