import { View } from 'react-native';
import { Grid } from '@/components/shared/Grid';
import { Section } from '@/components/shared/Section';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import type { TrainingVideo } from '@/services/api';
import { VideoCard, VideoRow } from './VideoCard';

interface VideoLibraryProps {
  videos: TrainingVideo[];
  onOpenVideo: (video: TrainingVideo) => void;
}

export function VideoLibrary({ videos, onOpenVideo }: VideoLibraryProps) {
  const { isWide, isDesktop } = useLayout();
  const suggestedVideo = videos.find((video) => !video.isWatched);
  const suggestionLabel = t(
    videos.some((video) => video.isWatched) ? 'training.upNext' : 'training.startHere',
  );

  const renderCard = (video: TrainingVideo) => (
    <VideoCard
      key={video.id}
      video={video}
      badgeLabel={video === suggestedVideo ? suggestionLabel : undefined}
      onPress={() => onOpenVideo(video)}
    />
  );

  if (isWide) return <Grid columnCount={isDesktop ? 3 : 2}>{videos.map(renderCard)}</Grid>;
  return (
    <>
      {suggestedVideo && <View>{renderCard(suggestedVideo)}</View>}
      <Section title={t('training.allVideos')}>
        {videos.map((video) => (
          <VideoRow key={video.id} video={video} onPress={() => onOpenVideo(video)} />
        ))}
      </Section>
    </>
  );
}
