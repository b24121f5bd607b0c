import { useWatch } from 'react-hook-form';
import { ChipsField } from '@/components/shared/fields/ChipsField';
import { DateField } from '@/components/shared/fields/DateField';
import { TextField } from '@/components/shared/fields/TextField';
import { FormSheet } from '@/components/shared/FormSheet';
import { useSession } from '@/context/SessionContext';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import { createHoldMutation, type HoldKind } from '@/services/api';
import { newHoldFormSchema } from '../hold-form';

function getEndDateHint(kind: HoldKind | null, strayHoldDays: number | null): string {
  if (kind === 'bite') return t('holds.biteHint');
  return kind === 'stray' && strayHoldDays
    ? t('holds.strayHint', { count: strayHoldDays })
    : t('holds.openEndedHint');
}

export function NewHoldSheet({ animalId, onClose }: { animalId: string; onClose: () => void }) {
  const { strayHoldDays } = useSession().organisation;
  const today = useFormat().getToday();
  const form = useAppForm(newHoldFormSchema, { kind: null, reason: '', startDate: today, endDate: '' });
  const selectedKind = useWatch({ control: form.control, name: 'kind' });
  const { save, isSaving } = useSave(createHoldMutation(), {
    form,
    successMessage: t('holds.holdPlaced'),
    onSuccess: onClose,
  });

  const submitHold = form.handleSubmit(({ kind, reason, startDate, endDate }) =>
    save({
      path: { id: animalId },
      body: {
        kind,
        reason,
        startDate: kind === 'bite' ? startDate : undefined,
        endDate: endDate ?? undefined,
      },
    }),
  );

  return (
    <FormSheet
      title={t('holds.placeHold')}
      form={form}
      isSaving={isSaving}
      onSubmit={submitHold}
      onClose={onClose}
    >
      <ChipsField
        control={form.control}
        name="kind"
        label={t('holds.kind')}
        hint={t(selectedKind === 'court' ? 'holds.courtHoldMessage' : 'holds.noHoldsMessage')}
        options={toOptions(t('holds.kinds', { returnObjects: true }))}
      />
      <TextField control={form.control} name="reason" label={t('common.reason')} maxLength={1000} />
      {selectedKind === 'bite' && (
        <DateField control={form.control} name="startDate" label={t('holds.biteDate')} maxDate={today} />
      )}
      <DateField
        control={form.control}
        name="endDate"
        label={t('holds.lastDay')}
        hint={getEndDateHint(selectedKind, strayHoldDays)}
        minDate={today}
        isOptional
      />
    </FormSheet>
  );
}
