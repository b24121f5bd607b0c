import { FormProvider, useWatch } from 'react-hook-form';
import { formatNameWithId } from '@/components/shared/animals/animal-text';
import { AppearanceFields } from '@/components/shared/animals/AppearanceFields';
import { CareAndAdoptionFields } from '@/components/shared/animals/CareAndAdoptionFields';
import {
  profileFormSchema,
  toProfileFormValues,
  useProfileForm,
} from '@/components/shared/animals/profile-form';
import { NameField, SexField } from '@/components/shared/animals/IdentityFields';
import { Banner } from '@/components/shared/Banner';
import { MicrochipField } from '@/components/shared/fields/MicrochipField';
import { PhotosField } from '@/components/shared/fields/PhotosField';
import { SpeciesField } from '@/components/shared/fields/SpeciesField';
import { FormScreen } from '@/components/shared/FormScreen';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMicrochipMatches } from '@/hooks/useMicrochipMatches';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import type { FormPhoto } from '@/lib/form-photos';
import { getAnimalOptions, updateAnimal, type Animal, type UpdateAnimalData } from '@/services/api';
import { uploadPhotos } from '@/services/api/photo-uploads';

interface ProfileUpdate {
  id: string;
  changes: UpdateAnimalData['body'] & { photos?: FormPhoto[] };
  headers?: Record<string, string>;
}

async function sendProfileUpdate({ id, changes: { photos, ...fields }, headers }: ProfileUpdate) {
  const photoKeys = photos && (await uploadPhotos(photos));
  const { data } = await updateAnimal({ path: { id }, body: { ...fields, photoKeys }, headers });
  return data;
}

function DuplicateMicrochipWarning({ animal }: { animal: Animal }) {
  const microchip = useWatch({ control: useProfileForm().control, name: 'microchip' });
  const editedMicrochip = microchip === animal.microchip ? '' : microchip;
  const duplicate = useMicrochipMatches(editedMicrochip).find((match) => match.id !== animal.id);
  if (!duplicate) return null;
  return (
    <Banner
      tone="warning"
      icon="copy-outline"
      title={t('animals.fields.microchipDuplicate', { name: formatNameWithId(duplicate) })}
    />
  );
}

function EditAnimalForm({ animal }: { animal: Animal }) {
  const form = useRecordForm(profileFormSchema, animal, toProfileFormValues);
  const { save, isSaving } = useSaveAndGoBack({ mutationFn: sendProfileUpdate }, { form });

  return (
    <FormScreen
      title={t('animals.actions.edit')}
      subtitle={formatNameWithId(animal)}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) => save({ id: animal.id, changes: form.getChanges(values) }))}
    >
      <FormProvider {...form}>
        <PhotosField control={form.control} name="photos" label={t('animals.fields.photos')} />
        <NameField control={form.control} name="name" />
        <SpeciesField control={form.control} name="species" label={t('animals.fields.species')} />
        <SexField control={form.control} name="sex" />
        <AppearanceFields areSuggestionsDeferred />
        <MicrochipField control={form.control} name="microchip" label={t('animals.fields.microchip')} />
        <DuplicateMicrochipWarning animal={animal} />
        <CareAndAdoptionFields />
      </FormProvider>
    </FormScreen>
  );
}

export function EditAnimalScreen() {
  const { animalId } = useRouteParams<'EditAnimal'>();
  const query = useApiQuery(getAnimalOptions({ path: { id: animalId } }));
  return (
    <QueryScreen title={t('animals.actions.edit')} query={query}>
      {(animal) => <EditAnimalForm animal={animal} />}
    </QueryScreen>
  );
}
