import { HeaderProgress } from '@/components/shared/ProgressBar';
import { t } from '@/i18n';
import type { TrainingVideo } from '@/services/api';

export function TrainingProgress({ videos }: { videos: TrainingVideo[] }) {
  const unwatchedVideos = videos.filter((video) => !video.isWatched);
  const watchedCount = videos.length - unwatchedVideos.length;
  const remainingSeconds = unwatchedVideos.reduce((total, video) => total + video.durationSeconds, 0);
  return (
    <HeaderProgress
      value={watchedCount}
      total={videos.length}
      startLabel={t('training.progress', { watchedCount, videoCount: videos.length })}
      endLabel={t('training.remainingMinutes', { count: Math.ceil(remainingSeconds / 60) })}
    />
  );
}
