import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { ListGroup } from '@/components/shared/ListGroup';
import { t } from '@/i18n';
import type { TrainingStep } from '@/services/api';
import { formatVideoTime } from '../videos';

const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 py-3';

interface StepRowProps {
  step: TrainingStep;
  stepNumber: number;
  isCurrent: boolean;
  onPress?: () => void;
}

function StepRow({ step, stepNumber, isCurrent, onPress }: StepRowProps) {
  const content = (
    <>
      <View
        className={clsx(
          'h-8 w-8 items-center justify-center rounded-full',
          isCurrent ? 'bg-accent' : 'bg-success-tint',
        )}
      >
        <AppText variant="label" color={isCurrent ? 'onAccent' : 'success'} maxFontSizeMultiplier={1.5}>
          {stepNumber}
        </AppText>
      </View>
      <AppText className="flex-1">{step.text}</AppText>
    </>
  );
  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={t('training.stepLabel', { stepNumber, text: step.text })}
      onPress={onPress}
      className={`${ROW_CLASS} active:opacity-60`}
    >
      {content}
      <AppText variant="label" color="primary">
        {formatVideoTime(step.startSeconds)}
      </AppText>
    </Pressable>
  );
}

interface StepListProps {
  steps: TrainingStep[];
  /** Without it the steps are plain text. */
  playback?: { positionSeconds: number; onSeek: (seconds: number) => void };
}

export function StepList({ steps, playback }: StepListProps) {
  const currentStepNumber =
    playback && steps.filter((step) => step.startSeconds <= playback.positionSeconds).length;
  return (
    <ListGroup>
      {steps.map((step, index) => (
        <StepRow
          key={step.startSeconds}
          step={step}
          stepNumber={index + 1}
          isCurrent={index + 1 === currentStepNumber}
          onPress={playback && (() => playback.onSeek(step.startSeconds))}
        />
      ))}
    </ListGroup>
  );
}
