import { Image } from 'expo-image';
import { getCalendars, getLocales } from 'expo-localization';
import { View } from 'react-native';
import { z } from 'zod';
import { AppText } from '@/components/shared/AppText';
import { PasswordField } from '@/components/shared/fields/PasswordField';
import { TextField } from '@/components/shared/fields/TextField';
import { FormScreen } from '@/components/shared/FormScreen';
import { ILLUSTRATIONS } from '@/components/shared/illustrations';
import { useSessionActions } from '@/context/SessionContext';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { emailSchema, newPasswordSchema, requiredTextSchema } from '@/lib/form-schemas';
import { createOrganisationMutation } from '@/services/api';
import { BrandFrame } from '../components/WelcomeLayout';

const organisationFormSchema = z.object({
  organisationName: requiredTextSchema,
  name: requiredTextSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

/** Returns the device's regional settings, which become the new organisation's. */
function getRegionalSettings() {
  const [{ regionCode, currencyCode }] = getLocales();
  const usesUsUnits = regionCode === 'US' || regionCode === null;
  return {
    timezone: getCalendars()[0].timeZone ?? 'UTC',
    countryCode: regionCode?.match(/^[A-Z]{2}$/)?.[0],
    currency: currencyCode ?? undefined,
    weightUnit: usesUsUnits ? 'lb' : 'kg',
    distanceUnit: usesUsUnits || regionCode === 'GB' ? 'mi' : 'km',
  } as const;
}

export function CreateOrganisationScreen() {
  const navigation = useAppNavigation();
  const { signIn } = useSessionActions();
  const { hasLargeText } = useLayout();
  const form = useAppForm(organisationFormSchema, {
    organisationName: '',
    name: '',
    email: '',
    password: '',
  });
  const { save, isSaving } = useSave(createOrganisationMutation(), { form, onSuccess: signIn });

  return (
    <BrandFrame>
      <FormScreen
        title={t('auth.createOrganisationTitle')}
        onBack={() => navigation.popTo('SignIn')}
        form={form}
        submitLabel={t('auth.createOrganisation')}
        isSaving={isSaving}
        onSubmit={form.handleSubmit((values) => save({ body: { ...values, ...getRegionalSettings() } }))}
      >
        <View className="flex-row items-end overflow-hidden rounded-card bg-success-tint pr-1">
          <View className="flex-1 gap-0.5 self-center py-4 pl-4">
            <AppText variant="heading">{t('auth.welcome')}</AppText>
            <AppText color="textMuted">{t('auth.createOrganisationIntro')}</AppText>
          </View>
          {!hasLargeText && (
            <Image
              source={ILLUSTRATIONS.goldenDog}
              accessibilityLabel=""
              style={{ width: 100, height: 100 }}
            />
          )}
        </View>
        <TextField
          control={form.control}
          name="organisationName"
          label={t('auth.organisationName')}
          kind="name"
        />
        <TextField
          control={form.control}
          name="name"
          label={t('auth.yourName')}
          kind="name"
          autoComplete="name"
        />
        <TextField
          control={form.control}
          name="email"
          label={t('auth.email')}
          kind="email"
          autoComplete="email"
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          hint={t('auth.passwordHint')}
          autoComplete="new-password"
        />
      </FormScreen>
    </BrandFrame>
  );
}
