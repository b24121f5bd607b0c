import { FormScreen } from '@/components/shared/FormScreen';
import { personFormSchema, toPersonFormValues } from '@/components/shared/people/person-form';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { createPersonMutation } from '@/services/api';
import { PersonFields } from '../components/PersonFields';

export function NewPersonScreen() {
  const navigation = useAppNavigation();
  const form = useAppForm(personFormSchema, toPersonFormValues());
  const { save, isSaving } = useSave(createPersonMutation(), {
    form,
    successMessage: (person) => t('people.personAdded', { name: person.name }),
    onSuccess: (person) => navigation.replace('Person', { personId: person.id }),
  });

  return (
    <FormScreen
      title={t('people.newPerson')}
      form={form}
      submitLabel={t('people.savePerson')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((body) => save({ body }))}
    >
      <PersonFields form={form} />
    </FormScreen>
  );
}
