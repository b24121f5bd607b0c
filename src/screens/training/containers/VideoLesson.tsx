import clsx from 'clsx';
import { use, useRef } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/shared/EmptyState';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ScrollToViewContext } from '@/components/shared/ScreenScrollView';
import { Section } from '@/components/shared/Section';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { setVideoWatchedMutation, type TrainingVideo } from '@/services/api';
import { PlayerFrame } from '../components/PlayerFrame';
import { StepList } from '../components/StepList';
import { VideoRow } from '../components/VideoCard';
import { usePlayback } from '../usePlayback';
import { getVideoUrl } from '../videos';

interface VideoLessonProps {
  video: TrainingVideo;
  nextVideo: TrainingVideo | undefined;
  onRetry: () => void;
}

export function VideoLesson({ video, nextVideo, onRetry }: VideoLessonProps) {
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const scrollToView = use(ScrollToViewContext);
  const rootRef = useRef<View>(null);
  const { save, pendingVariables } = useSave(setVideoWatchedMutation(), {
    successMessage: (_data, { body }) =>
      t(body.isWatched ? 'training.markedWatched' : 'training.markedUnwatched'),
  });
  const setWatched = (isWatched: boolean) => save({ path: { id: video.id }, body: { isWatched } });
  const { hasFailed, positionSeconds, playFrom, ...playerProps } = usePlayback(getVideoUrl(video), () => {
    if (!video.isWatched) void setWatched(true);
  });
  const hasColumns = isWide && !hasFailed;

  function showStep(startSeconds: number) {
    playFrom(startSeconds);
    if (rootRef.current) scrollToView?.(rootRef.current);
  }

  return (
    <View ref={rootRef} collapsable={false} className={hasColumns ? 'flex-row items-start gap-6' : 'gap-4'}>
      {hasFailed ? (
        <EmptyState
          isCompact
          tone="danger"
          icon="videocam-off-outline"
          title={t('training.playbackFailed')}
          message={t('training.playbackFailedMessage')}
          action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry }}
        />
      ) : (
        <View>
          <PlayerFrame video={video} {...playerProps} />
        </View>
      )}
      <View className={clsx('gap-4', hasColumns && 'flex-1')}>
        <Section title={t('training.steps')}>
          <StepList
            steps={video.steps}
            playback={hasFailed ? undefined : { positionSeconds, onSeek: showStep }}
          />
          <ListGroup>
            <SwitchRow
              title={t('training.watched')}
              subtitle={t('training.watchedHint')}
              leading={<IconTile icon="checkmark-circle-outline" />}
              value={pendingVariables?.body.isWatched ?? video.isWatched}
              onChange={setWatched}
            />
          </ListGroup>
        </Section>
        {nextVideo && (
          <Section title={t('training.upNext')}>
            <VideoRow
              video={nextVideo}
              onPress={() => navigation.replace('TrainingVideo', { videoId: nextVideo.id })}
            />
          </Section>
        )}
      </View>
    </View>
  );
}
