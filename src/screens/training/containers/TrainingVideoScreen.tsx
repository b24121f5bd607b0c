import { useState } from 'react';
import { EmptyState } from '@/components/shared/EmptyState';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { listTrainingVideosOptions } from '@/services/api';
import { findNextVideo } from '../videos';
import { VideoLesson } from './VideoLesson';

function VideoNotFound() {
  const navigation = useAppNavigation();
  return (
    <ScreenScaffold title={t('training.title')}>
      <EmptyState
        icon="play"
        title={t('training.notFound')}
        message={t('training.notFoundMessage')}
        action={{ label: t('training.allVideos'), onPress: () => navigation.popTo('Training') }}
      />
    </ScreenScaffold>
  );
}

export function TrainingVideoScreen() {
  const { videoId } = useRouteParams<'TrainingVideo'>();
  const query = useApiQuery(listTrainingVideosOptions());
  const [retryCount, setRetryCount] = useState(0);

  return (
    <QueryScreen title={t('training.title')} query={query}>
      {({ items: videos }) => {
        const video = videos.find(({ id }) => id === videoId);
        if (!video) return <VideoNotFound />;
        return (
          <ScreenScaffold
            title={video.title}
            subtitle={t('training.position', {
              videoNumber: videos.indexOf(video) + 1,
              videoCount: videos.length,
            })}
            isRefreshable={false}
          >
            <VideoLesson
              // A new key creates a new player.
              key={`${video.version}/${retryCount}`}
              video={video}
              nextVideo={findNextVideo(videos, video)}
              onRetry={() => setRetryCount(retryCount + 1)}
            />
          </ScreenScaffold>
        );
      }}
    </QueryScreen>
  );
}
