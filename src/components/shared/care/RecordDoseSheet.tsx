import { useState } from 'react';
import { z } from 'zod';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { requiredTextSchema, textSchema } from '@/lib/form-schemas';
import { joinDetails } from '@/lib/format';
import type { Dose } from '@/services/api';
import { Banner } from '../Banner';
import { ChipsField } from '../fields/ChipsField';
import { DateTimeFields } from '../fields/DateTimeFields';
import { TextField } from '../fields/TextField';
import { FormSheet } from '../FormSheet';
import type { SheetProps } from '../Sheet';
import { getDoseAppearance } from './dose-appearance';
import { useDoseRecorder } from './useDoseRecorder';

const doseFormSchema = z.object({
  status: z.enum(['given', 'skipped', 'refused']),
  date: requiredTextSchema,
  // The time of day. It has the API field's name, so that it receives that field's errors.
  recordedAt: requiredTextSchema,
  notes: textSchema,
});

export function RecordDoseSheet({ dose, children, ...sheetProps }: SheetProps & { dose: Dose }) {
  const format = useFormat();
  // A missed dose is usually late paperwork, so its time starts at the time it was due.
  const [initial] = useState(() => format.toLocalDateTime(dose.isMissed ? dose.dueAt : Date.now()));
  const form = useAppForm(doseFormSchema, {
    status: 'given',
    date: initial.date,
    recordedAt: initial.time,
    notes: '',
  });
  const { saveDose, isSaving } = useDoseRecorder(dose, { form, onRecorded: sheetProps.onClose });

  const submitForm = form.handleSubmit(({ date, recordedAt, ...fields }) => {
    // The current time is left to the server, because the device's clock can be ahead.
    const isCurrentTime = !dose.isMissed && date === initial.date && recordedAt === initial.time;
    return saveDose({
      ...fields,
      recordedAt: isCurrentTime ? undefined : format.toInstant(date, recordedAt),
    });
  });

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      submitLabel={t('medications.dose.submit')}
      isSaving={isSaving}
      onSubmit={submitForm}
    >
      <Banner
        {...getDoseAppearance(dose)}
        title={joinDetails(
          t(dose.isOverdue ? 'medications.dose.overdue' : 'medications.dose.status.due'),
          format.formatDateTime(dose.dueAt),
        )}
        message={dose.instructions}
      />
      <ChipsField
        control={form.control}
        name="status"
        label={t('medications.dose.outcome')}
        options={doseFormSchema.shape.status.options.map((value) => ({
          value,
          label: t(`medications.dose.status.${value}`),
        }))}
      />
      <DateTimeFields
        control={form.control}
        dateName="date"
        timeName="recordedAt"
        maxDate={format.getToday()}
      />
      <TextField control={form.control} name="notes" label={t('common.notes')} />
      {children}
    </FormSheet>
  );
}
