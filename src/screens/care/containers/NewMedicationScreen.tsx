import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { FormScreen } from '@/components/shared/FormScreen';
import { ListGroup } from '@/components/shared/ListGroup';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import { createMedicationMutation, getAnimalOptions } from '@/services/api';
import { createMedicationFormValues, medicationFormSchema } from '../medication-form';
import { MedicationFields } from './MedicationFields';

export function NewMedicationScreen() {
  const format = useFormat();
  const path = { id: useRouteParams<'NewMedication'>().animalId };
  const { data: animal } = useApiQuery(getAnimalOptions({ path }));
  const form = useAppForm(medicationFormSchema, createMedicationFormValues(format));
  const { save, isSaving } = useSaveAndGoBack(createMedicationMutation(), {
    form,
    successMessage: ({ drug }) => t('medications.form.added', { drug }),
  });

  return (
    <FormScreen
      title={t('medications.form.newTitle')}
      form={form}
      submitLabel={t('medications.form.save')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((body) => save({ path, body }))}
    >
      {animal && (
        <ListGroup>
          <AnimalLinkRow animal={animal} />
        </ListGroup>
      )}
      <MedicationFields form={form} />
    </FormScreen>
  );
}
