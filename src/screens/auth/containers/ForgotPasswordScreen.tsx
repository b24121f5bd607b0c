import { useState } from 'react';
import { z } from 'zod';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { TextField } from '@/components/shared/fields/TextField';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { emailSchema } from '@/lib/form-schemas';
import { requestPasswordResetMutation } from '@/services/api';
import { WelcomeLayout } from '../components/WelcomeLayout';

const resetFormSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen() {
  const navigation = useAppNavigation();
  const [requestedEmail, setRequestedEmail] = useState<string>();
  const form = useAppForm(resetFormSchema, { email: useRouteParams<'ForgotPassword'>()?.email ?? '' });
  const { save, isSaving } = useSave(requestPasswordResetMutation(), {
    form,
    onSuccess: (_response, { body }) => setRequestedEmail(body.email),
  });
  const submitForm = form.handleSubmit((body) => save({ body }));

  return (
    <WelcomeLayout>
      <AppText role="heading" variant="figure">
        {t(requestedEmail ? 'auth.checkEmail' : 'auth.resetTitle')}
      </AppText>
      <AppText color="textMuted">
        {requestedEmail ? t('auth.checkEmailMessage', { email: requestedEmail }) : t('auth.resetIntro')}
      </AppText>
      {!requestedEmail && (
        <>
          <TextField
            control={form.control}
            name="email"
            label={t('auth.email')}
            kind="email"
            autoComplete="email"
            enterKeyHint="send"
            onSubmitEditing={() => submitForm()}
          />
          <Button label={t('auth.sendResetLink')} isBusy={isSaving} onPress={submitForm} />
        </>
      )}
      <Button label={t('auth.backToSignIn')} variant="secondary" onPress={() => navigation.popTo('SignIn')} />
    </WelcomeLayout>
  );
}
