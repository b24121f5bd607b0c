import { useState } from 'react';
import { z } from 'zod';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { TextField } from '@/components/shared/fields/TextField';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { emailSchema } from '@/lib/form-schemas';
import { requestPasswordResetMutation } from '@/services/api';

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
  const openSignIn = () => navigation.popTo('SignIn');

  return (
    <ScreenScaffold
      title={t('auth.resetTitle')}
      isNarrow
      isRefreshable={false}
      onBack={openSignIn}
      footer={
        !requestedEmail && (
          <Button label={t('auth.sendResetLink')} isFlexible isBusy={isSaving} onPress={submitForm} />
        )
      }
    >
      {requestedEmail ? (
        <EmptyState
          icon="mail"
          animals={['husky', 'calicoCat']}
          title={t('auth.checkEmail')}
          message={t('auth.checkEmailMessage', { email: requestedEmail })}
          action={{ label: t('auth.backToSignIn'), onPress: openSignIn }}
        />
      ) : (
        <>
          <AppText color="textMuted">{t('auth.resetIntro')}</AppText>
          <TextField
            control={form.control}
            name="email"
            label={t('auth.email')}
            kind="email"
            autoComplete="email"
            enterKeyHint="send"
            onSubmitEditing={() => submitForm()}
          />
        </>
      )}
    </ScreenScaffold>
  );
}
