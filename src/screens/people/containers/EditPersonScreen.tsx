import { FormScreen } from '@/components/shared/FormScreen';
import { personFormSchema, toPersonFormValues } from '@/components/shared/people/person-form';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import { getPersonOptions, updatePersonMutation, type Person } from '@/services/api';
import { PersonFields } from '../components/PersonFields';

function EditPersonForm({ person }: { person: Person }) {
  const form = useRecordForm(personFormSchema, person, toPersonFormValues);
  const { save, isSaving } = useSaveAndGoBack(updatePersonMutation(), { form });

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
