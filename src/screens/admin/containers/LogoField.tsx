import { launchImageLibraryAsync } from 'expo-image-picker';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { FieldFrame } from '@/components/shared/fields/FieldFrame';
import { useField, type FieldProps } from '@/components/shared/fields/useField';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { uploadFileMutation } from '@/services/api';
import { createUploadOptions } from '@/services/api/uploads';
import { OrganisationLogo } from '../components/OrganisationLogo';

/** Holds the file key of the logo, or null. */
export function LogoField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { value: logoKey, setValue, frameProps } = useField<Values, string | null>(props);
  const { save, isSaving } = useSave(uploadFileMutation(), { onSuccess: (file) => setValue(file.key) });

  // The image is uploaded as chosen: reducing it to a JPEG, as for a photo, would lose its transparency.
  async function chooseLogo() {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) return;
    await save(
      await createUploadOptions(
        { uri: asset.uri, name: asset.fileName ?? 'logo', type: asset.mimeType ?? 'image/png' },
        { kind: 'photo' } as const,
      ),
    );
  }

  return (
    <FieldFrame {...frameProps}>
      <View className="flex-row flex-wrap items-center gap-3">
        <OrganisationLogo logoKey={logoKey} />
        <Button
          label={t(logoKey ? 'admin.organisation.changeLogo' : 'admin.organisation.chooseLogo')}
          variant="secondary"
          size="small"
          isBusy={isSaving}
          onPress={chooseLogo}
        />
        {logoKey ? (
          <Button label={t('common.remove')} variant="text" size="small" onPress={() => setValue(null)} />
        ) : null}
      </View>
    </FieldFrame>
  );
}
