import { FormScreen } from '@/components/shared/FormScreen';
import { personFormSchema, toPersonFormValues } from '@/components/shared/people/person-form';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { getPersonOptions, updatePersonMutation, type Person } from '@/services/api';
import { PersonFields } from '../components/PersonFields';

function EditPersonForm({ person }: { person: Person }) {
  const navigation = useAppNavigation();
  const form = useRecordForm(personFormSchema, person, toPersonFormValues);
  const { save, isSaving } = useSave(updatePersonMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen
      title={t('people.editPerson')}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) =>
        save({ path: { id: person.id }, body: form.getChanges(values) }),
      )}
    >
      <PersonFields form={form} />
    </FormScreen>
  );
}

export function EditPersonScreen() {
  const { personId } = useRouteParams<'EditPerson'>();
  const query = useApiQuery(getPersonOptions({ path: { id: personId } }));
  return (
    <QueryScreen title={t('people.editPerson')} query={query}>
      {(person) => <EditPersonForm person={person} />}
    </QueryScreen>
  );
}
