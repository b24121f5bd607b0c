import { z } from 'zod';
import { PasswordField } from '@/components/shared/fields/PasswordField';
import { FormSheet } from '@/components/shared/FormSheet';
import { useAppForm } from '@/hooks/useAppForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { newPasswordSchema } from '@/lib/form-schemas';
import { changePasswordMutation } from '@/services/api';

const passwordFormSchema = z.object({ currentPassword: z.string(), password: newPasswordSchema });

export function ChangePasswordSheet({ onClose }: { onClose: () => void }) {
  const form = useAppForm(passwordFormSchema, { currentPassword: '', password: '' });
  const { save, isSaving } = useSave(changePasswordMutation(), {
    form,
    successMessage: t('users.passwordSet'),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t('profile.changePassword')}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((body) => save({ body }))}
      onClose={onClose}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('profile.currentPassword')}
        autoComplete="current-password"
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('users.newPassword')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
      />
    </FormSheet>
  );
}
