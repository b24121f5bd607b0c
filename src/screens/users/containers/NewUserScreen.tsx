import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ChipsField } from '@/components/shared/fields/ChipsField';
import { PasswordField } from '@/components/shared/fields/PasswordField';
import { RadioField } from '@/components/shared/fields/RadioField';
import { TextField } from '@/components/shared/fields/TextField';
import { FormScreen } from '@/components/shared/FormScreen';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { emailSchema, requiredTextSchema, textSchema } from '@/lib/form-schemas';
import { toOptions } from '@/lib/options';
import { createUserMutation, type Role } from '@/services/api';
import { ROLE_OPTIONS } from '../role-options';

const newUserFormSchema = z
  .object({
    name: requiredTextSchema,
    email: emailSchema,
    phone: textSchema,
    role: z.custom<Role>(),
    accessMethod: z.enum(['invitation', 'password']),
    initialPassword: z.string(),
  })
  .transform(({ accessMethod, initialPassword, ...fields }) => ({
    ...fields,
    initialPassword: accessMethod === 'password' ? initialPassword : undefined,
  }));

export function NewUserScreen() {
  const navigation = useAppNavigation();
  const form = useAppForm(newUserFormSchema, {
    name: '',
    email: '',
    phone: '',
    role: 'staff',
    accessMethod: 'invitation',
    initialPassword: '',
  });
  const { control } = form;
  const isInvitation = useWatch({ control, name: 'accessMethod' }) === 'invitation';
  const { save, isSaving } = useSave(createUserMutation(), {
    form,
    successMessage: ({ isInvited, email, name }) =>
      isInvited ? t('users.invitationSent', { email }) : t('users.userAdded', { name }),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen
      title={t('users.newUser')}
      form={form}
      submitLabel={t(isInvitation ? 'users.sendInvitation' : 'users.addUser')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((body) => save({ body }))}
    >
      <TextField control={control} name="name" label={t('users.name')} kind="name" />
      <TextField control={control} name="email" label={t('users.email')} kind="email" />
      <ChipsField
        control={control}
        name="accessMethod"
        label={t('users.access')}
        options={toOptions(t('users.accessMethods', { returnObjects: true }))}
      />
      {!isInvitation && (
        <PasswordField
          control={control}
          name="initialPassword"
          label={t('users.initialPassword')}
          hint={t('users.initialPasswordHint')}
          autoComplete="off"
        />
      )}
      <RadioField control={control} name="role" label={t('users.role')} options={ROLE_OPTIONS} />
      <TextField
        control={control}
        name="phone"
        label={t('users.phone')}
        hint={t('users.phoneHint')}
        kind="phone"
      />
    </FormScreen>
  );
}
