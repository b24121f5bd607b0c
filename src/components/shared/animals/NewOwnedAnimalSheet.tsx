import { useAppForm } from '@/hooks/useAppForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { createOwnedAnimalMutation, type Animal } from '@/services/api';
import { SpeciesField } from '../fields/SpeciesField';
import { TextField } from '../fields/TextField';
import { FormSheet } from '../FormSheet';
import { profileFormSchema } from './profile-form';

const ownedAnimalFormSchema = profileFormSchema.pick({
  species: true,
  name: true,
  breed: true,
  microchip: true,
});

interface NewOwnedAnimalSheetProps {
  onSaved: (animal: Animal) => void;
  onClose: () => void;
}

export function NewOwnedAnimalSheet({ onSaved, onClose }: NewOwnedAnimalSheetProps) {
  const form = useAppForm(ownedAnimalFormSchema, { species: null, name: '', breed: '', microchip: '' });
  const { save, isSaving } = useSave(createOwnedAnimalMutation(), {
    form,
    onSuccess: (animal) => onSaved(animal),
  });
  return (
    <FormSheet
      title={t('animals.picker.newPet')}
      subtitle={t('animals.picker.newPetSubtitle')}
      form={form}
      submitLabel={t('animals.picker.savePet')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((body) => save({ body }))}
      onClose={onClose}
    >
      <SpeciesField control={form.control} name="species" label={t('animals.fields.species')} />
      <TextField control={form.control} name="name" label={t('animals.fields.name')} kind="name" />
      <TextField control={form.control} name="breed" label={t('animals.fields.breed')} />
      <TextField control={form.control} name="microchip" label={t('animals.fields.microchip')} kind="code" />
    </FormSheet>
  );
}
