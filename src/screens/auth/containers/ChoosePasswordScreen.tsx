import { useState } from 'react';
import { z } from 'zod';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { PasswordField } from '@/components/shared/fields/PasswordField';
import { useOptionalSession, useSessionActions } from '@/context/SessionContext';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { newPasswordSchema } from '@/lib/form-schemas';
import { redeemAccountLinkMutation } from '@/services/api';
import { WelcomeLayout } from '../components/WelcomeLayout';

const passwordFormSchema = z.object({ password: newPasswordSchema });

/** Opened by the link in an invitation or a password-reset email. */
export function ChoosePasswordScreen() {
  const { token } = useRouteParams<'ChoosePassword'>();
  const navigation = useAppNavigation();
  const isSignedIn = useOptionalSession() !== null;
  const { signIn } = useSessionActions();
  const [refusalMessage, setRefusalMessage] = useState<string>();
  const form = useAppForm(passwordFormSchema, { password: '' });
  const { save, isSaving } = useSave(redeemAccountLinkMutation(), {
    form,
    onSuccess: signIn,
    onRefusal: { link_expired: ({ message }) => setRefusalMessage(message) },
  });
  const submitForm = form.handleSubmit(({ password }) => save({ body: { token, password } }));

  if (refusalMessage) {
    return (
      <WelcomeLayout>
        <Banner tone="warning" icon="time-outline" title={refusalMessage} />
        <Button
          label={t(isSignedIn ? 'auth.goHome' : 'auth.requestNewLink')}
          onPress={() => navigation.popTo(isSignedIn ? 'Tabs' : 'ForgotPassword')}
        />
      </WelcomeLayout>
    );
  }
  return (
    <WelcomeLayout>
      <AppText role="heading" variant="figure">
        {t('auth.choosePassword')}
      </AppText>
      <PasswordField
        control={form.control}
        name="password"
        label={t('users.newPassword')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('auth.saveAndSignIn')} isBusy={isSaving} onPress={submitForm} />
    </WelcomeLayout>
  );
}
