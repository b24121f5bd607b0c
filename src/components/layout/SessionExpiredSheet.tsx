import { z } from 'zod';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { PasswordField } from '@/components/shared/fields/PasswordField';
import { IconTile } from '@/components/shared/IconTile';
import { Sheet } from '@/components/shared/Sheet';
import { useSession, useSessionActions } from '@/context/SessionContext';
import { useAppForm } from '@/hooks/useAppForm';
import { useSave } from '@/hooks/useSave';
import { useDiscardDialog } from '@/hooks/useUnsavedChangesGuard';
import { t } from '@/i18n';
import { signInMutation } from '@/services/api';

const passwordFormSchema = z.object({ password: z.string().min(1, t('common.validation.required')) });

/** Renews an expired session above a form that has unsaved changes. Closing it signs out. */
export function SessionExpiredSheet() {
  const { email } = useSession().user;
  const { renewSession, signOut } = useSessionActions();
  const showDiscardDialog = useDiscardDialog();
  const form = useAppForm(passwordFormSchema, { password: '' });
  const { save, isSaving } = useSave(signInMutation(), {
    form,
    onSuccess: renewSession,
    onRefusal: { invalid_credentials: ({ message }) => form.showFieldErrors({ password: message }) },
  });
  const submitForm = form.handleSubmit(({ password }) => save({ body: { email, password } }));

  return (
    <Sheet
      title={t('common.signInAgain')}
      subtitle={email}
      leading={<IconTile icon="lock-closed-outline" tone="warning" />}
      onClose={async () => {
        if (await showDiscardDialog()) await signOut();
      }}
      footer={<Button label={t('auth.signIn')} isBusy={isSaving} isFlexible onPress={submitForm} />}
    >
      <AppText color="textMuted">{t('common.signInAgainMessage')}</AppText>
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
