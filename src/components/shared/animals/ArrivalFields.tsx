import { useFormContext } from 'react-hook-form';
import { z } from 'zod';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { createOptionalChoiceSchema, requiredTextSchema, textSchema } from '@/lib/form-schemas';
import { toOptions } from '@/lib/options';
import type { IntakeType } from '@/services/api';
import { ChipsField } from '../fields/ChipsField';
import { DateField } from '../fields/DateField';
import { PersonField, type PersonChoice } from '../fields/PersonField';
import { TextField } from '../fields/TextField';

// The fields of a stay. They read the enclosing FormProvider's form, whose schema must include `arrivalFormSchema`.

export const arrivalFormSchema = z.object({
  intakeType: z.custom<IntakeType>(),
  intakeDate: requiredTextSchema,
  foundLocation: textSchema,
  sourcePersonId: createOptionalChoiceSchema<PersonChoice>().transform((person) => person?.id ?? null),
});

export type ArrivalFormValues = z.input<typeof arrivalFormSchema>;

export function IntakeTypeField() {
  const { control } = useFormContext<ArrivalFormValues>();
  return (
    <ChipsField
      control={control}
      name="intakeType"
      label={t('animals.fields.intakeType')}
      options={toOptions(t('labels.intakeType', { returnObjects: true }))}
    />
  );
}

export function ArrivalFields() {
  const { control } = useFormContext<ArrivalFormValues>();
  const { getToday } = useFormat();
  return (
    <>
      <DateField
        control={control}
        name="intakeDate"
        label={t('animals.fields.intakeDate')}
        maxDate={getToday()}
      />
      <TextField control={control} name="foundLocation" label={t('animals.fields.foundLocation')} />
      <PersonField
        control={control}
        name="sourcePersonId"
        label={t('animals.fields.sourcePerson')}
        isOptional
      />
    </>
  );
}
