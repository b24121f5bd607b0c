import { MultiChipsField } from '@/components/shared/fields/ChipsField';
import { TextField } from '@/components/shared/fields/TextField';
import { ContactFields } from '@/components/shared/people/ContactFields';
import type { personFormSchema } from '@/components/shared/people/person-form';
import type { FormOf } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { usePersonRoleOptions } from '../usePersonRoleOptions';

export function PersonFields({ form }: { form: FormOf<typeof personFormSchema> }) {
  return (
    <>
      <ContactFields form={form} />
      <MultiChipsField
        control={form.control}
        name="roles"
        label={t('people.tags')}
        options={usePersonRoleOptions()}
      />
      <TextField control={form.control} name="notes" label={t('common.notes')} multiline />
    </>
  );
}
