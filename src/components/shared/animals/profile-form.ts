import { useFormContext } from 'react-hook-form';
import { z } from 'zod';
import { t } from '@/i18n';
import { parseAge } from '@/lib/age';
import { photosSchema, toFormPhotos } from '@/lib/form-photos';
import {
  allowEmpty,
  createOptionalChoiceSchema,
  createRequiredChoiceSchema,
  moneySchema,
  textSchema,
} from '@/lib/form-schemas';
import { toMoneyInput } from '@/lib/numbers';
import type { Animal, AnimalSize, Sex, Species, TriState } from '@/services/api';

const triStateSchema = z.custom<TriState>();

export const profileFormSchema = z.object({
  photos: photosSchema,
  species: createRequiredChoiceSchema<Species>(),
  sex: z.custom<Sex>(),
  microchip: textSchema,
  name: textSchema,
  /** An input aid that fills `estimatedBirthDate`. It is not sent. */
  age: textSchema
    .refine((text) => text === '' || parseAge(text) !== null, t('animals.fields.ageInvalid'))
    .transform(() => undefined),
  estimatedBirthDate: allowEmpty(textSchema),
  breed: textSchema,
  colour: textSchema,
  size: createOptionalChoiceSchema<AnimalSize>(),
  sterilised: triStateSchema,
  diet: textSchema,
  warnings: z.array(z.string()),
  staffNotes: textSchema,
  goodWithDogs: triStateSchema,
  goodWithCats: triStateSchema,
  goodWithChildren: triStateSchema,
  houseTrained: triStateSchema,
  hasSpecialNeeds: z.boolean(),
  adoptionFeeCents: allowEmpty(moneySchema),
  description: textSchema,
});

type ProfileFormValues = z.input<typeof profileFormSchema>;

export function toProfileFormValues(animal?: Animal): ProfileFormValues {
  return {
    photos: toFormPhotos(animal?.photoKeys ?? []),
    species: animal?.species ?? null,
    sex: animal?.sex ?? 'unknown',
    microchip: animal?.microchip ?? '',
    name: animal?.name ?? '',
    age: '',
    estimatedBirthDate: animal?.estimatedBirthDate ?? '',
    breed: animal?.breed ?? '',
    colour: animal?.colour ?? '',
    size: animal?.size ?? null,
    sterilised: animal?.sterilised ?? 'unknown',
    diet: animal?.diet ?? '',
    warnings: animal?.warnings ?? [],
    staffNotes: animal?.staffNotes ?? '',
    goodWithDogs: animal?.goodWithDogs ?? 'unknown',
    goodWithCats: animal?.goodWithCats ?? 'unknown',
    goodWithChildren: animal?.goodWithChildren ?? 'unknown',
    houseTrained: animal?.houseTrained ?? 'unknown',
    hasSpecialNeeds: animal?.hasSpecialNeeds ?? false,
    adoptionFeeCents: toMoneyInput(animal?.adoptionFeeCents),
    description: animal?.description ?? '',
  };
}

/** Returns the enclosing FormProvider's form, whose schema must include the fields of `profileFormSchema`. */
export function useProfileForm() {
  return useFormContext<ProfileFormValues>();
}
