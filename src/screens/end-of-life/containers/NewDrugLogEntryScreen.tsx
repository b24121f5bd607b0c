import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from '@/components/shared/Banner';
import { AnimalField } from '@/components/shared/fields/AnimalField';
import { ChipsField } from '@/components/shared/fields/ChipsField';
import { DateTimeFields } from '@/components/shared/fields/DateTimeFields';
import { TextField } from '@/components/shared/fields/TextField';
import { FormScreen } from '@/components/shared/FormScreen';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { useSession } from '@/context/SessionContext';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import { createOptionalChoiceSchema, requiredTextSchema, textSchema } from '@/lib/form-schemas';
import { convertToGrams } from '@/lib/weight';
import {
  createDrugLogEntryMutation,
  getDrugBottleOptions,
  type AnimalReference,
  type DrugBottle,
  type NewDrugLogEntryKind,
} from '@/services/api';
import { BottleCard } from '../components/BottleCard';
import { optionalQuantitySchema, quantitySchema } from '../drug-quantities';

const ENTRY_KINDS: NewDrugLogEntryKind[] = ['administered', 'wasted', 'count', 'correction'];

const entryFormSchema = z.object({
  kind: z.custom<NewDrugLogEntryKind>(),
  quantity: quantitySchema,
  wastedQuantity: optionalQuantitySchema,
  animalId: createOptionalChoiceSchema<AnimalReference>().transform((animal) => animal?.id),
  weight: optionalQuantitySchema,
  date: requiredTextSchema,
  time: requiredTextSchema,
  handledBy: requiredTextSchema,
  witness: textSchema,
  notes: textSchema,
});

function NewEntryForm({ bottle }: { bottle: DrugBottle }) {
  const { user, organisation } = useSession();
  const { getToday, getCurrentTime } = useFormat();
  const [initialTime] = useState(getCurrentTime);
  const form = useAppForm(entryFormSchema, {
    kind: 'administered',
    quantity: '',
    wastedQuantity: '',
    animalId: null,
    weight: '',
    date: getToday(),
    time: initialTime,
    handledBy: user.name,
    witness: '',
    notes: '',
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const { save, isSaving } = useSaveAndGoBack(createDrugLogEntryMutation(), {
    form,
    successMessage: t('endOfLife.drugLog.entryAdded'),
  });
  const saveEntry = form.handleSubmit(({ weight, ...fields }) => {
    const animalWeightGrams = weight ? convertToGrams(weight, organisation.weightUnit) : null;
    return save({ path: { id: bottle.id }, body: { ...fields, animalWeightGrams } });
  });

  return (
    <FormScreen
      title={t('endOfLife.drugLog.newEntry')}
      form={form}
      submitLabel={t('endOfLife.drugLog.saveEntry')}
      isSaving={isSaving}
      onSubmit={saveEntry}
    >
      <BottleCard bottle={bottle} />
      <ChipsField
        control={control}
        name="kind"
        label={t('endOfLife.drugLog.kind')}
        options={ENTRY_KINDS.map((value) => ({ value, label: t(`endOfLife.drugLog.kinds.${value}`) }))}
      />
      <TextField
        control={control}
        name="quantity"
        label={t(`endOfLife.drugLog.quantities.${kind}`)}
        kind="decimal"
        unit={bottle.unit}
      />
      {kind === 'administered' && (
        <>
          <AnimalField control={control} name="animalId" label={t('endOfLife.animal')} />
          <TextField
            control={control}
            name="weight"
            label={t('endOfLife.drugLog.weight')}
            hint={t('endOfLife.drugLog.weightHint')}
            kind="decimal"
            unit={organisation.weightUnit}
          />
          <TextField
            control={control}
            name="wastedQuantity"
            label={t('endOfLife.drugLog.quantities.wasted')}
            kind="decimal"
            unit={bottle.unit}
          />
        </>
      )}
      <DateTimeFields
        control={control}
        dateName="date"
        timeName="time"
        minDate={bottle.receivedDate}
        maxDate={getToday()}
      />
      <TextField control={control} name="handledBy" label={t('endOfLife.drugLog.handledBy')} kind="name" />
      <TextField
        control={control}
        name="witness"
        label={t('endOfLife.drugLog.witness')}
        hint={t('endOfLife.drugLog.witnessHint')}
        kind="name"
      />
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        title={t('endOfLife.drugLog.appendOnlyTitle')}
        message={t('endOfLife.drugLog.appendOnlyMessage')}
      />
    </FormScreen>
  );
}

export function NewDrugLogEntryScreen() {
  const { bottleId } = useRouteParams<'NewDrugLogEntry'>();
  const query = useApiQuery(getDrugBottleOptions({ path: { id: bottleId } }));
  return (
    <QueryScreen title={t('endOfLife.drugLog.newEntry')} query={query}>
      {(bottle) => <NewEntryForm bottle={bottle} />}
    </QueryScreen>
  );
}
