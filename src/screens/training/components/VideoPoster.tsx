import { Image } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { useColors } from '@/context/ColorContext';
import type { TrainingVideo } from '@/services/api';
import { getAuthorizationHeaders } from '@/services/api/http-client';
import { formatVideoTime, getPosterUrl } from '../videos';

const POSTER_ASPECT_RATIO = 1.6;

export function PlayGlyph({ isLoading = false }: { isLoading?: boolean }) {
  const { onAccent } = useColors();
  return (
    <View className="h-16 w-16 items-center justify-center rounded-full border-4 border-on-scrim bg-accent">
      {isLoading ? (
        <ActivityIndicator aria-hidden color={onAccent} />
      ) : (
        <View className="ml-1">
          <Icon name="play" color="onAccent" size={26} />
        </View>
      )}
    </View>
  );
}

/** Fills the available width. `children` are centred over the image. */
export function VideoPoster({ video, children }: { video: TrainingVideo; children?: ReactNode }) {
  const uri = getPosterUrl(video);
  const source = useMemo(() => ({ uri, headers: getAuthorizationHeaders() }), [uri]);
  return (
    <View
      className="w-full items-center justify-center bg-neutral-tint"
      style={{ aspectRatio: POSTER_ASPECT_RATIO }}
    >
      <Image
        source={source}
        accessibilityLabel=""
        cachePolicy="memory-disk"
        style={StyleSheet.absoluteFill}
      />
      {children}
      <View className="absolute bottom-1.5 right-1.5 rounded-full bg-text px-2 py-0.5">
        <AppText variant="badge" color="surface" maxFontSizeMultiplier={1.5}>
          {formatVideoTime(video.durationSeconds)}
        </AppText>
      </View>
    </View>
  );
}
