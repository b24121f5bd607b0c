import { Image } from 'expo-image';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { useColors } from '@/context/ColorContext';
import { t } from '@/i18n';
import type { FormPhoto } from '@/lib/form-photos';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { IconAction } from '../IconButton';
import { StoredImage } from '../StoredImage';

interface PhotoTileProps {
  photo: FormPhoto;
  label: string;
  isMain: boolean;
  onPress: () => void;
}

export function PhotoTile({ photo, label, isMain, onPress }: PhotoTileProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-[83px] w-[83px] items-start justify-end overflow-hidden rounded-field bg-neutral-tint active:opacity-70"
    >
      {'key' in photo ? (
        <StoredImage fileKey={photo.key} style={StyleSheet.absoluteFill} />
      ) : (
        <Image source={photo.file.uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
      {isMain && (
        <View className="m-1 rounded-full bg-scrim px-2 py-0.5">
          <AppText variant="badge" color="onScrim" maxFontSizeMultiplier={1.3}>
            {t('camera.mainPhoto')}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

export function AddPhotoTile({ icon, label, isBusy = false, onPress }: IconAction) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      className="h-[83px] w-[83px] items-center justify-center gap-1 rounded-field border border-dashed border-input-border bg-surface active:opacity-70"
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name={icon} color="primary" size={26} />
      )}
      <AppText variant="label" color="primary" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Pressable>
  );
}
