import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import type { TrainingVideo } from '@/services/api';
import { formatVideoTime } from '../videos';
import { PlayGlyph, VideoPoster } from './VideoPoster';

interface VideoCardProps {
  video: TrainingVideo;
  onPress: () => void;
}

function getAccessibilityLabel({ title, durationSeconds, audience, isWatched }: TrainingVideo): string {
  return [title, formatVideoTime(durationSeconds), audience, isWatched && t('training.watched')]
    .filter(Boolean)
    .join(', ');
}

function WatchedBadge() {
  return <Badge tone="success" icon="checkmark-circle" label={t('training.watched')} />;
}

export function VideoCard({ video, badgeLabel, onPress }: VideoCardProps & { badgeLabel?: string }) {
  return (
    <Card
      isPadded={false}
      className="grow"
      accessibilityLabel={getAccessibilityLabel(video)}
      onPress={onPress}
    >
      <VideoPoster video={video}>{!video.isWatched && <PlayGlyph />}</VideoPoster>
      <View className="grow gap-1 p-3.5">
        <AppText variant="heading">{video.title}</AppText>
        <AppText color="textMuted" className="grow">
          {video.summary}
        </AppText>
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          {badgeLabel ? <Badge tone="warning" icon="play" label={badgeLabel} /> : null}
          {video.isWatched && <WatchedBadge />}
          <Badge icon="people" label={video.audience} />
        </View>
      </View>
    </Card>
  );
}

export function VideoRow({ video, onPress }: VideoCardProps) {
  const { hasLargeText } = useLayout();
  if (hasLargeText) return <VideoCard video={video} onPress={onPress} />;
  return (
    <Card
      isPadded={false}
      className="flex-row items-center gap-3 p-2.5"
      accessibilityLabel={getAccessibilityLabel(video)}
      onPress={onPress}
    >
      <View className="w-[120px] overflow-hidden rounded-[10px]">
        <VideoPoster video={video} />
      </View>
      <View className="flex-1 items-start gap-0.5">
        <AppText variant="rowTitle">{video.title}</AppText>
        <AppText variant="caption" color="textMuted">
          {video.audience}
        </AppText>
        {video.isWatched && <WatchedBadge />}
      </View>
    </Card>
  );
}
