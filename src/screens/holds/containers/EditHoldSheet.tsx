import { DateField } from '@/components/shared/fields/DateField';
import { TextField } from '@/components/shared/fields/TextField';
import { FormSheet } from '@/components/shared/FormSheet';
import { useFormat } from '@/hooks/useFormat';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { updateHoldMutation, type Hold } from '@/services/api';
import { editHoldFormSchema } from '../hold-form';

export function EditHoldSheet({ hold, onClose }: { hold: Hold; onClose: () => void }) {
  const today = useFormat().getToday();
  const form = useRecordForm(editHoldFormSchema, hold, ({ reason, endDate }) => ({
    reason,
    endDate: endDate ?? '',
  }));
  const { save, isSaving } = useSave(updateHoldMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t(`holds.kinds.${hold.kind}`)}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) => save({ path: { id: hold.id }, body: form.getChanges(values) }))}
      onClose={onClose}
    >
      <TextField control={form.control} name="reason" label={t('common.reason')} maxLength={1000} />
      <DateField
        control={form.control}
        name="endDate"
        label={t('holds.lastDay')}
        hint={t('holds.openEndedHint')}
        minDate={today}
        isOptional
      />
    </FormSheet>
  );
}
