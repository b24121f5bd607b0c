import { useEffect, useEffectEvent, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { Banner } from '@/components/shared/Banner';
import { Chip } from '@/components/shared/Chip';
import { DateField } from '@/components/shared/fields/DateField';
import { TextField } from '@/components/shared/fields/TextField';
import { FormSheet } from '@/components/shared/FormSheet';
import { Grid } from '@/components/shared/Grid';
import { RemoveRecordButton } from '@/components/shared/RemoveRecordButton';
import { useSession } from '@/context/SessionContext';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { FormOf } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { allowEmpty, requiredTextSchema, textSchema } from '@/lib/form-schemas';
import {
  archiveVaccinationMutation,
  createVaccinationMutation,
  listVaccinationProposalsOptions,
  updateVaccinationMutation,
  type AnimalReference,
  type Vaccination,
} from '@/services/api';
import type { Editable, EditorSheetProps } from '../useRecordEditor';

const vaccinationFormSchema = z.object({
  product: requiredTextSchema,
  date: requiredTextSchema,
  nextDueDate: allowEmpty(textSchema),
  lot: textSchema,
  givenBy: textSchema,
});

type EditableVaccination = Editable<Omit<Vaccination, 'status'>>;

function toFormValues({ product, date, nextDueDate, lot, givenBy }: EditableVaccination) {
  return { product, date, nextDueDate: nextDueDate ?? '', lot, givenBy };
}

interface ScheduleFieldsProps {
  form: FormOf<typeof vaccinationFormSchema>;
  animalId: string;
  isNew: boolean;
}

/** The product and its dates. For a new record the next due date follows the schedule until the user edits it. */
function ScheduleFields({ form, animalId, isNew }: ScheduleFieldsProps) {
  const today = useFormat().getToday();
  const [product, date] = useWatch({ control: form.control, name: ['product', 'date'] });
  const query = useApiQuery({
    ...listVaccinationProposalsOptions({ path: { id: animalId }, query: { date: date || today } }),
    enabled: isNew,
  });
  const proposals = (isNew && query.data?.proposals) || [];
  const proposal = proposals.find(
    (candidate) => candidate.product.toLowerCase() === product.trim().toLowerCase(),
  );
  const proposedDate = proposal?.nextDueDate ?? '';

  const appliedDate = useRef('');
  const applyProposedDate = useEffectEvent(() => {
    if (form.getValues('nextDueDate') !== appliedDate.current) return;
    appliedDate.current = proposedDate;
    form.setValue('nextDueDate', proposedDate);
  });
  useEffect(() => applyProposedDate(), [proposedDate]);

  return (
    <>
      <View className="gap-2">
        <TextField
          control={form.control}
          name="product"
          kind="name"
          label={t('medical.vaccinations.product')}
          hint={proposal?.notes}
        />
        <View className="flex-row flex-wrap gap-2">
          {proposals.map((candidate) => (
            <Chip
              key={candidate.product}
              label={candidate.product}
              isSelected={candidate === proposal}
              onPress={() =>
                form.setValue('product', candidate.product, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </View>
      </View>
      {proposal?.unmetMinimumAgeWeeks ? (
        <Banner
          tone="warning"
          icon="warning"
          title={t('medical.vaccinations.tooYoung', { count: proposal.unmetMinimumAgeWeeks })}
        />
      ) : null}
      <DateField control={form.control} name="date" label={t('medical.vaccinations.date')} maxDate={today} />
      <DateField
        control={form.control}
        name="nextDueDate"
        isOptional
        label={t('medical.vaccinations.nextDueDate')}
        hint={
          proposal &&
          t(proposedDate ? 'medical.vaccinations.proposalHint' : 'medical.vaccinations.noRepeatHint')
        }
      />
    </>
  );
}

interface VaccinationSheetProps extends EditorSheetProps<Vaccination> {
  animal: AnimalReference;
  initialProduct?: string;
}

export function VaccinationSheet({ animal, record, initialProduct = '', onClose }: VaccinationSheetProps) {
  const { user } = useSession();
  const draft = {
    updatedAt: '',
    product: initialProduct,
    date: useFormat().getToday(),
    nextDueDate: null,
    lot: '',
    givenBy: user.name,
  };
  const form = useRecordForm(vaccinationFormSchema, record ?? draft, toFormValues);
  const creation = useSave(createVaccinationMutation(), {
    form,
    successMessage: ({ product }) => t('medical.vaccinations.recorded', { product }),
    onSuccess: onClose,
  });
  const update = useSave(updateVaccinationMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t(record ? 'medical.vaccinations.edit' : 'medical.vaccinations.add')}
      subtitle={animal.displayName}
      leading={<AnimalPhoto animal={animal} />}
      form={form}
      isSaving={creation.isSaving || update.isSaving}
      onSubmit={form.handleSubmit((values) =>
        record
          ? update.save({ path: { id: record.id }, body: form.getChanges(values) })
          : creation.save({ path: { id: animal.id }, body: values }),
      )}
      onClose={onClose}
    >
      <ScheduleFields form={form} animalId={animal.id} isNew={!record} />
      <Grid columnCount={2}>
        <TextField control={form.control} name="lot" kind="code" label={t('medical.vaccinations.lot')} />
        <TextField
          control={form.control}
          name="givenBy"
          kind="name"
          label={t('medical.vaccinations.givenBy')}
        />
      </Grid>
      {record && (
        <RemoveRecordButton
          label={t('medical.vaccinations.remove')}
          mutation={archiveVaccinationMutation()}
          recordId={record.id}
          successMessage={t('medical.vaccinations.removed')}
          onSuccess={onClose}
        />
      )}
    </FormSheet>
  );
}
