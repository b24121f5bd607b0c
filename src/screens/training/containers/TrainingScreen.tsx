import { getVisibleData, QueryBoundary } from '@/components/shared/QueryBoundary';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { t } from '@/i18n';
import { listTrainingVideosOptions } from '@/services/api';
import { TrainingProgress } from '../components/TrainingProgress';
import { VideoLibrary } from '../components/VideoLibrary';

export function TrainingScreen() {
  const navigation = useAppNavigation();
  const query = useApiQuery(listTrainingVideosOptions());
  const videos = getVisibleData(query)?.items;

  return (
    <ScreenScaffold
      title={t('training.title')}
      headerContent={videos && <TrainingProgress videos={videos} />}
    >
      <QueryBoundary query={query}>
        {({ items }) => (
          <VideoLibrary
            videos={items}
            onOpenVideo={({ id }) => navigation.navigate('TrainingVideo', { videoId: id })}
          />
        )}
      </QueryBoundary>
    </ScreenScaffold>
  );
}
