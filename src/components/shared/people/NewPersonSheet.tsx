import { t } from '@/i18n';
import type { Person } from '@/services/api';
import { FormSheet } from '../FormSheet';
import { ContactFields } from './ContactFields';
import { DuplicatePeopleSheet } from './DuplicatePeopleSheet';
import { useNewPersonForm } from './useNewPersonForm';

interface NewPersonSheetProps {
  /** What the user searched for. It prefills the field that it resembles. */
  search: string;
  onSaved: (person: Person) => void;
  onClose: () => void;
}

function toInitialValues(search: string) {
  if (search.includes('@')) return { email: search };
  return /^[\d\s()+.-]+$/.test(search) ? { phone: search } : { name: search };
}

export function NewPersonSheet({ search, onSaved, onClose }: NewPersonSheetProps) {
  const { formProps, duplicateOffer } = useNewPersonForm({
    initialValues: toInitialValues(search),
    onDone: onSaved,
  });
  if (duplicateOffer) return <DuplicatePeopleSheet {...duplicateOffer} />;
  return (
    <FormSheet
      {...formProps}
      title={t('people.newPerson')}
      submitLabel={t('people.savePerson')}
      onClose={onClose}
    >
      <ContactFields form={formProps.form} />
    </FormSheet>
  );
}
