import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { TextField } from '@/components/shared/fields/TextField';
import { FormSheet } from '@/components/shared/FormSheet';
import { Grid } from '@/components/shared/Grid';
import { RemoveRecordButton } from '@/components/shared/RemoveRecordButton';
import { useSession } from '@/context/SessionContext';
import { useFormat } from '@/hooks/useFormat';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import {
  archiveVaccinationMutation,
  createVaccinationMutation,
  updateVaccinationMutation,
  type AnimalReference,
  type Vaccination,
} from '@/services/api';
import type { EditorSheetProps } from '../useRecordEditor';
import { toVaccinationFormValues, vaccinationFormSchema } from '../vaccination-form';
import { VaccinationScheduleFields } from './VaccinationScheduleFields';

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
  const form = useRecordForm(vaccinationFormSchema, record ?? draft, toVaccinationFormValues);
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
      <VaccinationScheduleFields form={form} animalId={animal.id} isNew={!record} />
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
