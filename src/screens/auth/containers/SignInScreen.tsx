import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/shared/Button';
import { PasswordField } from '@/components/shared/fields/PasswordField';
import { TextField } from '@/components/shared/fields/TextField';
import { useSessionActions } from '@/context/SessionContext';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { emailSchema } from '@/lib/form-schemas';
import { signInMutation } from '@/services/api';
import { WelcomeLayout } from '../components/WelcomeLayout';

const signInFormSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, t('common.validation.required')),
});

export function SignInScreen() {
  const navigation = useAppNavigation();
  const { signIn } = useSessionActions();
  const form = useAppForm(signInFormSchema, { email: '', password: '' });
  const { save, isSaving } = useSave(signInMutation(), {
    form,
    onSuccess: signIn,
    onRefusal: { invalid_credentials: ({ message }) => form.showFieldErrors({ password: message }) },
  });
  const submitForm = form.handleSubmit((body) => save({ body }));

  return (
    <WelcomeLayout>
      <TextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        kind="email"
        autoComplete="email"
        placeholder={t('auth.emailPlaceholder')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <View className="-my-2 -mr-4 items-end">
        <Button
          label={t('auth.forgotPassword')}
          variant="text"
          size="small"
          onPress={() =>
            navigation.navigate('ForgotPassword', { email: form.getValues('email') || undefined })
          }
        />
      </View>
      <Button label={t('auth.signIn')} isBusy={isSaving} onPress={submitForm} />
      <Button
        label={t('auth.createOrganisationLink')}
        variant="secondary"
        onPress={() => navigation.navigate('CreateOrganisation')}
      />
    </WelcomeLayout>
  );
}
