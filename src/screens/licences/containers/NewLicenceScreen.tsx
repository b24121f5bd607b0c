import { AnimalField } from '@/components/shared/fields/AnimalField';
import { FormScreen } from '@/components/shared/FormScreen';
import { OptionalRecordScreen } from '@/components/shared/OptionalRecordScreen';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import { addDays } from '@/lib/dates';
import { createLicenceMutation, getAnimalOptions, type AnimalReference } from '@/services/api';
import { LicenceFields } from '../components/LicenceFields';
import { licenceFormSchema } from '../licence-form';

const DEFAULT_TERM_DAYS = 365;

function NewLicenceForm({ animal }: { animal: AnimalReference | null }) {
  const today = useFormat().getToday();
  const form = useAppForm(licenceFormSchema, {
    animalId: animal,
    ownerId: null,
    number: '',
    issueDate: today,
    expiryDate: addDays(today, DEFAULT_TERM_DAYS),
    notes: '',
  });
  const { save, isSaving } = useSaveAndGoBack(createLicenceMutation(), {
    form,
    successMessage: ({ number }) => t('licences.licenceAdded', { number }),
  });

  return (
    <FormScreen
      title={t('licences.newLicence')}
      form={form}
      submitLabel={t('licences.saveLicence')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((body) => save({ body }))}
    >
      <AnimalField
        control={form.control}
        name="animalId"
        label={t('licences.animal')}
        hint={animal ? undefined : t('licences.animalHint')}
        canCreate
      />
      <LicenceFields form={form} />
    </FormScreen>
  );
}

export function NewLicenceScreen() {
  const params = useRouteParams<'NewLicence'>();
  return (
    <OptionalRecordScreen
      title={t('licences.newLicence')}
      recordId={params?.animalId}
      getQueryOptions={getAnimalOptions}
    >
      {(animal) => <NewLicenceForm animal={animal} />}
    </OptionalRecordScreen>
  );
}
