import { useEffect } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { estimateBirthDate } from '@/lib/age';
import { DateField } from '../fields/DateField';
import { TextField } from '../fields/TextField';
import { useProfileForm } from './profile-form';

/** A typed age fills the birth date, and a chosen birth date clears the typed age. */
export function AgeFields() {
  const { control, subscribe, setValue } = useProfileForm();
  const { getToday } = useFormat();
  const { hasLargeText } = useLayout();

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, type, values }) {
          // Only an edit by the user has a `type`; the `setValue` calls below do not.
          if (type !== 'change') return;
          if (name === 'estimatedBirthDate') setValue('age', '', { shouldValidate: true });
          if (name === 'age') {
            setValue('estimatedBirthDate', estimateBirthDate(values.age, getToday()) ?? '', {
              shouldDirty: true,
            });
          }
        },
      }),
    [subscribe, setValue, getToday],
  );

  return (
    <View className={hasLargeText ? 'gap-4' : 'flex-row gap-2.5'}>
      <View className={hasLargeText ? undefined : 'flex-[2]'}>
        <TextField
          control={control}
          name="age"
          label={t('animals.fields.age')}
          placeholder={t('animals.fields.agePlaceholder')}
          autoCapitalize="none"
          maxLength={40}
        />
      </View>
      <View className={hasLargeText ? undefined : 'flex-[3]'}>
        <DateField
          control={control}
          name="estimatedBirthDate"
          label={t('animals.fields.birthDate')}
          maxDate={getToday()}
          isOptional
        />
      </View>
    </View>
  );
}
