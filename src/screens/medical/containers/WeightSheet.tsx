import { z } from 'zod';
import { DateField } from '@/components/shared/fields/DateField';
import { TextField } from '@/components/shared/fields/TextField';
import { FormSheet } from '@/components/shared/FormSheet';
import { Grid } from '@/components/shared/Grid';
import { RemoveRecordButton } from '@/components/shared/RemoveRecordButton';
import { useSession } from '@/context/SessionContext';
import { useFormat } from '@/hooks/useFormat';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { createNumberSchema, requiredTextSchema } from '@/lib/form-schemas';
import { toNumberInput } from '@/lib/numbers';
import { convertFromGrams, convertToGrams, type WeightUnit } from '@/lib/weight';
import {
  archiveWeightMutation,
  createWeightMutation,
  updateWeightMutation,
  type Weight,
} from '@/services/api';
import type { EditorSheetProps } from '../useRecordEditor';

/** The `grams` field holds text in `unit`, and yields grams. */
function createWeightFormSchema(unit: WeightUnit) {
  return z.object({
    grams: createNumberSchema(3).transform((value) => convertToGrams(value, unit)),
    date: requiredTextSchema,
  });
}

export function WeightSheet({ animalId, record, onClose }: EditorSheetProps<Weight> & { animalId: string }) {
  const { weightUnit } = useSession().organisation;
  const today = useFormat().getToday();
  const form = useRecordForm(
    createWeightFormSchema(weightUnit),
    record ?? { updatedAt: '', date: today, grams: 0 },
    ({ date, grams }) => ({
      date,
      grams: grams > 0 ? toNumberInput(convertFromGrams(grams, weightUnit)) : '',
    }),
  );
  const creation = useSave(createWeightMutation(), {
    form,
    successMessage: t('medical.weights.recorded'),
    onSuccess: onClose,
  });
  const update = useSave(updateWeightMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t(record ? 'medical.weights.edit' : 'medical.weights.add')}
      form={form}
      isSaving={creation.isSaving || update.isSaving}
      onSubmit={form.handleSubmit((values) =>
        record
          ? update.save({ path: { id: record.id }, body: form.getChanges(values) })
          : creation.save({ path: { id: animalId }, body: values }),
      )}
      onClose={onClose}
    >
      <Grid columnCount={2}>
        <TextField
          control={form.control}
          name="grams"
          kind="decimal"
          unit={weightUnit}
          autoFocus={!record}
          label={t('medical.weights.title')}
        />
        <DateField control={form.control} name="date" label={t('common.date')} maxDate={today} />
      </Grid>
      {record && (
        <RemoveRecordButton
          label={t('medical.weights.remove')}
          mutation={archiveWeightMutation()}
          recordId={record.id}
          successMessage={t('medical.weights.removed')}
          onSuccess={onClose}
        />
      )}
    </FormSheet>
  );
}
