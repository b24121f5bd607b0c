import { useEffect } from 'react';
import { DateField } from '@/components/shared/fields/DateField';
import { TextField } from '@/components/shared/fields/TextField';
import { Grid } from '@/components/shared/Grid';
import { ReminderField } from '@/components/shared/reminders/ReminderField';
import type { FormOf } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { getDefaultEndTime, type eventFormSchema } from '../event-form';

export function EventFields({
  form: { control, subscribe, setValue },
}: {
  form: FormOf<typeof eventFormSchema>;
}) {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, values: { startTime, endTime, endDate } }) {
          const hasStartPassedEnd = name === 'startTime' && !endDate && startTime >= endTime;
          if (startTime && hasStartPassedEnd)
            setValue('endTime', getDefaultEndTime(startTime), { shouldValidate: true });
        },
      }),
    [subscribe, setValue],
  );

  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('calendar.eventTitle')}
        placeholder={t('calendar.eventTitlePlaceholder')}
      />
      <DateField control={control} name="date" label={t('common.date')} />
      <Grid columnCount={2}>
        <DateField control={control} name="startTime" mode="time" label={t('calendar.startTime')} />
        <DateField control={control} name="endTime" mode="time" label={t('calendar.endTime')} />
      </Grid>
      <TextField control={control} name="location" label={t('calendar.location')} />
      <ReminderField control={control} name="reminder" />
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
      <DateField
        control={control}
        name="endDate"
        isOptional
        label={t('calendar.endDate')}
        hint={t('calendar.endDateHint')}
      />
    </>
  );
}
