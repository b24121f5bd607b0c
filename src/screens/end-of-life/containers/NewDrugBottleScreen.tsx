import { z } from 'zod';
import { DateField } from '@/components/shared/fields/DateField';
import { TextField } from '@/components/shared/fields/TextField';
import { FormScreen } from '@/components/shared/FormScreen';
import { Grid } from '@/components/shared/Grid';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import { allowEmpty, requiredTextSchema, textSchema } from '@/lib/form-schemas';
import { createDrugBottleMutation } from '@/services/api';
import { quantitySchema } from '../drug-quantities';

const bottleFormSchema = z.object({
  drug: requiredTextSchema,
  strength: textSchema,
  lotNumber: requiredTextSchema,
  receivedQuantity: quantitySchema,
  unit: requiredTextSchema,
  receivedDate: requiredTextSchema,
  expiryDate: allowEmpty(textSchema),
  supplier: textSchema,
});

export function NewDrugBottleScreen() {
  const today = useFormat().getToday();
  const form = useAppForm(bottleFormSchema, {
    drug: '',
    strength: '',
    lotNumber: '',
    receivedQuantity: '',
    unit: t('endOfLife.drugLog.defaultUnit'),
    receivedDate: today,
    expiryDate: '',
    supplier: '',
  });
  const { control } = form;
  const { save, isSaving } = useSaveAndGoBack(createDrugBottleMutation(), {
    form,
    successMessage: ({ number }) => t('endOfLife.drugLog.bottleAdded', { number }),
  });

  return (
    <FormScreen
      title={t('endOfLife.drugLog.newBottle')}
      form={form}
      submitLabel={t('endOfLife.drugLog.saveBottle')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((body) => save({ body }))}
    >
      <TextField control={control} name="drug" label={t('endOfLife.drugLog.drug')} autoCorrect={false} />
      <Grid columnCount={2}>
        <TextField
          control={control}
          name="strength"
          label={t('endOfLife.drugLog.strength')}
          autoCapitalize="none"
        />
        <TextField control={control} name="lotNumber" label={t('endOfLife.drugLog.lotNumber')} kind="code" />
      </Grid>
      <Grid columnCount={2}>
        <TextField
          control={control}
          name="receivedQuantity"
          label={t('endOfLife.drugLog.receivedQuantity')}
          kind="decimal"
        />
        <TextField control={control} name="unit" label={t('endOfLife.drugLog.unit')} autoCapitalize="none" />
      </Grid>
      <DateField
        control={control}
        name="receivedDate"
        label={t('endOfLife.drugLog.receivedDate')}
        maxDate={today}
      />
      <DateField control={control} name="expiryDate" label={t('endOfLife.drugLog.expiryDate')} isOptional />
      <TextField control={control} name="supplier" label={t('endOfLife.drugLog.supplier')} kind="name" />
    </FormScreen>
  );
}
