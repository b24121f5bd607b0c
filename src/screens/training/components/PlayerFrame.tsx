import { VideoView, type VideoPlayer } from 'expo-video';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/shared/AppText';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import type { TrainingVideo } from '@/services/api';
import { PlayGlyph, VideoPoster } from './VideoPoster';

const VIDEO_ASPECT_RATIO = 0.5;
/** Below this width the captions are too small to read. */
const MIN_WIDTH = 240;
const MAX_WIDTH = 390;
/** Leaves a readable column for the steps beside the video. */
const MAX_TABLET_WIDTH = 300;
/** The window height that the header and the margins occupy. On a phone it includes the next heading. */
const RESERVED_HEIGHTS = { phone: 156, desktop: 210 };

interface PlayerFrameProps {
  video: TrainingVideo;
  player: VideoPlayer;
  hasStarted: boolean;
  isLoading: boolean;
}

/** Shows the whole portrait video without scrolling, under its poster until playback starts. */
export function PlayerFrame({ video, player, hasStarted, isLoading }: PlayerFrameProps) {
  const { isWide, isDesktop, gutter } = useLayout();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const availableHeight = windowSize.height - insets.top - RESERVED_HEIGHTS[isDesktop ? 'desktop' : 'phone'];
  const maxWidth = isWide && !isDesktop ? MAX_TABLET_WIDTH : MAX_WIDTH;
  const width = Math.max(
    MIN_WIDTH,
    Math.min(maxWidth, windowSize.width - 3 * gutter, Math.floor(availableHeight * VIDEO_ASPECT_RATIO)),
  );

  return (
    <View className="self-center overflow-hidden rounded-card border-2 border-input-border">
      <VideoView
        player={player}
        nativeControls
        playsInline
        contentFit="contain"
        fullscreenOptions={{ enable: true }}
        allowsVideoFrameAnalysis={false}
        // Android does not clip a SurfaceView to rounded corners.
        surfaceType="textureView"
        // Under `expo start` the API has another origin, and its resource policy refuses a no-cors request.
        crossOrigin="anonymous"
        style={{ width, height: width / VIDEO_ASPECT_RATIO }}
      />
      {!hasStarted && (
        <Pressable
          role="button"
          aria-label={t('training.play')}
          onPress={() => player.play()}
          className="absolute inset-0 justify-center gap-4 bg-header-inset p-4 active:opacity-90"
        >
          <View className="overflow-hidden rounded-field">
            <VideoPoster video={video}>
              <PlayGlyph isLoading={isLoading} />
            </VideoPoster>
          </View>
          <AppText variant="rowTitle" color="onHeader" className="text-center">
            {video.summary}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}
