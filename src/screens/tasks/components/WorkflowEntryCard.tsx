import { View } from 'react-native';
import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { useFormat } from '@/hooks/useFormat';
import { useTaskFormat } from '@/hooks/useTaskFormat';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import { formatHoldDuration } from '@/lib/holds';
import type { WorkflowBoardEntry } from '@/services/api';
import type { Tone } from '@/theme/colors';

const LONG_WAIT_DAYS = 5;

function getWaitTone({ nextTask, dayCount }: WorkflowBoardEntry): Tone {
  if (nextTask?.isOverdue) return 'danger';
  return nextTask && dayCount >= LONG_WAIT_DAYS ? 'warning' : 'neutral';
}

function describeWait({ nextTask, hold, animalStatus }: WorkflowBoardEntry): string | null {
  if (nextTask)
    return t(nextTask.isOverdue ? 'workflow.overdueTask' : 'workflow.nextTask', { title: nextTask.title });
  if (hold) return null;
  if (animalStatus === 'fostered') return t('workflow.waitingInFoster');
  return t(animalStatus === 'adoptable' ? 'workflow.waitingForAdopter' : 'workflow.waitingToBeListed');
}

export function WorkflowEntryCard({ entry, onPress }: { entry: WorkflowBoardEntry; onPress: () => void }) {
  const { animal, hold, nextTask, taskCount, doneTaskCount, dayCount } = entry;
  const { getToday } = useFormat();
  const { formatOwner } = useTaskFormat();
  const waitText = describeWait(entry);

  return (
    <Card onPress={onPress} className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <AnimalPhoto animal={animal} size={48} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText variant="rowTitle" className="max-w-full">
              {animal.displayName}
            </AppText>
            <Badge tone={getWaitTone(entry)} label={t('workflow.daysInStep', { count: dayCount })} />
          </View>
          {waitText ? (
            <AppText variant="caption" color="textMuted">
              {waitText}
            </AppText>
          ) : null}
          {hold && (
            <AppText variant="caption" color="warning">
              {joinDetails(t(`holds.kinds.${hold.kind}`), formatHoldDuration(hold.endDate, getToday()))}
            </AppText>
          )}
        </View>
      </View>
      {nextTask && (
        <View className="flex-row items-center justify-between gap-3">
          <View className="max-w-[52%] flex-1">
            <ProgressBar value={doneTaskCount} total={taskCount} />
          </View>
          <AppText variant="caption" color="textMuted" className="max-w-[75%] text-right">
            {joinDetails(
              t('workflow.stepProgress', { doneCount: doneTaskCount, taskCount }),
              formatOwner(nextTask),
            )}
          </AppText>
        </View>
      )}
    </Card>
  );
}
