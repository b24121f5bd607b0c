import type { FormOf } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { TextField } from '../fields/TextField';
import type { personFormSchema } from './person-form';

export function ContactFields({ form: { control } }: { form: FormOf<typeof personFormSchema> }) {
  return (
    <>
      <TextField control={control} name="name" label={t('people.name')} kind="name" />
      <TextField control={control} name="phone" label={t('people.phone')} kind="phone" />
      <TextField control={control} name="email" label={t('people.email')} kind="email" />
      <TextField control={control} name="address" label={t('people.address')} kind="name" multiline />
    </>
  );
}
