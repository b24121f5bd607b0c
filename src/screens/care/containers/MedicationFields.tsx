import { useWatch } from 'react-hook-form';
import { DateField } from '@/components/shared/fields/DateField';
import { DateTimeFields } from '@/components/shared/fields/DateTimeFields';
import { TextField } from '@/components/shared/fields/TextField';
import type { FormOf } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { FrequencyField } from '../components/FrequencyField';
import { medicationFormSchema } from '../medication-form';
import { InventoryItemField } from './InventoryItemField';

export function MedicationFields({ form: { control } }: { form: FormOf<typeof medicationFormSchema> }) {
  const [inventoryItem, quantityPerDose] = useWatch({ control, name: ['inventoryItem', 'quantityPerDose'] });
  return (
    <>
      <TextField
        control={control}
        name="drug"
        kind="name"
        label={t('medications.form.drug')}
        placeholder={t('medications.form.drugPlaceholder')}
      />
      <TextField
        control={control}
        name="dose"
        autoCorrect={false}
        label={t('medications.form.dose')}
        hint={t('medications.form.doseHint')}
      />
      <FrequencyField control={control} />
      <DateTimeFields
        control={control}
        dateName="startDate"
        timeName="firstDoseTime"
        dateLabel={t('medications.form.startDate')}
        timeLabel={t('medications.form.firstDoseTime')}
      />
      <DateField
        control={control}
        name="endDate"
        isOptional
        label={t('medications.form.endDate')}
        hint={t('medications.form.endDateHint')}
      />
      <TextField
        control={control}
        name="instructions"
        label={t('medications.form.instructions')}
        placeholder={t('medications.form.instructionsPlaceholder')}
      />
      <InventoryItemField
        control={control}
        name="inventoryItem"
        isOptional
        label={t('medications.form.inventoryItem')}
        hint={t('medications.form.inventoryItemHint')}
      />
      {(inventoryItem !== null || quantityPerDose !== '') && (
        <TextField
          control={control}
          name="quantityPerDose"
          kind="decimal"
          unit={inventoryItem?.unit}
          label={t('medications.form.quantityPerDose')}
        />
      )}
    </>
  );
}
