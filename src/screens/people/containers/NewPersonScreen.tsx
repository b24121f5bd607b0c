import { FormScreen } from '@/components/shared/FormScreen';
import { DuplicatePeopleSheet } from '@/components/shared/people/DuplicatePeopleSheet';
import { useNewPersonForm } from '@/components/shared/people/useNewPersonForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { t } from '@/i18n';
import { PersonFields } from '../components/PersonFields';

export function NewPersonScreen() {
  const navigation = useAppNavigation();
  const { formProps, duplicateOffer } = useNewPersonForm({
    successMessage: (person) => t('people.personAdded', { name: person.name }),
    onDone: (person) => navigation.replace('Person', { personId: person.id }),
  });

  return (
    <FormScreen {...formProps} title={t('people.newPerson')} submitLabel={t('people.savePerson')}>
      <PersonFields form={formProps.form} />
      {duplicateOffer && <DuplicatePeopleSheet {...duplicateOffer} />}
    </FormScreen>
  );
}
