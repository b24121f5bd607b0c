import { z } from 'zod';
import { PasswordField } from '@/components/shared/fields/PasswordField';
import { FormSheet } from '@/components/shared/FormSheet';
import { useAppForm } from '@/hooks/useAppForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { newPasswordSchema } from '@/lib/form-schemas';
import { setUserPasswordMutation, type ManagedUser } from '@/services/api';

const passwordFormSchema = z.object({ password: newPasswordSchema });

export function SetUserPasswordSheet({ user, onClose }: { user: ManagedUser; onClose: () => void }) {
  const form = useAppForm(passwordFormSchema, { password: '' });
  const { save, isSaving } = useSave(setUserPasswordMutation(), {
    form,
    successMessage: t('users.passwordSet'),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t('users.setPassword')}
      subtitle={user.name}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((body) => save({ path: { id: user.id }, body }))}
      onClose={onClose}
    >
      <PasswordField
        control={form.control}
        name="password"
        label={t('users.newPassword')}
        hint={t('users.initialPasswordHint')}
        autoComplete="off"
      />
    </FormSheet>
  );
}
