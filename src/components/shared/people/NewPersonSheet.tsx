import { useAppForm } from '@/hooks/useAppForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { createPersonMutation, type Person } from '@/services/api';
import { FormSheet } from '../FormSheet';
import { ContactFields } from './ContactFields';
import { personFormSchema, toPersonFormValues } from './person-form';

interface NewPersonSheetProps {
  initialName: string;
  onSaved: (person: Person) => void;
  onClose: () => void;
}

export function NewPersonSheet({ initialName, onSaved, onClose }: NewPersonSheetProps) {
  const form = useAppForm(personFormSchema, { ...toPersonFormValues(), name: initialName });
  const { save, isSaving } = useSave(createPersonMutation(), { form, onSuccess: onSaved });
  return (
    <FormSheet
      title={t('people.newPerson')}
      form={form}
      submitLabel={t('people.savePerson')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((body) => save({ body }))}
      onClose={onClose}
    >
      <ContactFields form={form} />
    </FormSheet>
  );
}
