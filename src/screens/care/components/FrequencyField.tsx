import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/shared/Chip';
import { FieldFrame } from '@/components/shared/fields/FieldFrame';
import { TextField } from '@/components/shared/fields/TextField';
import { useField } from '@/components/shared/fields/useField';
import type { FormOf } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { COMMON_INTERVAL_HOURS, describeFrequency } from '../dose-frequency';
import { medicationFormSchema, type MedicationFormValues } from '../medication-form';

function isCommonInterval(text: string): boolean {
  return COMMON_INTERVAL_HOURS.includes(Number(text));
}

/** Chips for the common intervals, and a number field for any other. Both edit `everyHours`. */
export function FrequencyField({ control }: Pick<FormOf<typeof medicationFormSchema>, 'control'>) {
  const label = t('medications.form.frequency');
  const { value, setValue, frameProps } = useField<MedicationFormValues, string>({
    control,
    name: 'everyHours',
    label,
  });
  const [isCustom, setIsCustom] = useState(value !== '' && !isCommonInterval(value));

  function selectInterval(hours: number) {
    setIsCustom(false);
    setValue(String(hours));
  }

  return (
    <>
      <FieldFrame {...frameProps} error={isCustom ? undefined : frameProps.error}>
        <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
          {COMMON_INTERVAL_HOURS.map((hours) => (
            <Chip
              key={hours}
              label={describeFrequency(hours)}
              isSelected={!isCustom && value === String(hours)}
              onPress={() => selectInterval(hours)}
            />
          ))}
          <Chip
            label={t('medications.frequency.other')}
            isSelected={isCustom}
            onPress={() => setIsCustom(true)}
          />
        </View>
      </FieldFrame>
      {isCustom && (
        <TextField
          control={control}
          name="everyHours"
          kind="integer"
          label={t('medications.form.everyHours')}
        />
      )}
    </>
  );
}
