import { View } from 'react-native';
import { Badge } from '@/components/shared/Badge';
import { ListGroup } from '@/components/shared/ListGroup';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { SectionHeader } from '@/components/shared/Section';
import { ListSkeleton } from '@/components/shared/Skeleton';
import { TaskRow } from '@/components/shared/tasks/TaskRow';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { useTaskFormat } from '@/hooks/useTaskFormat';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import { getJourneyOptions, type Journey } from '@/services/api';
import { JourneySteps } from '../components/JourneySteps';

export function AnimalJourneyCard({ animalId }: { animalId: string }) {
  const navigation = useAppNavigation();
  const { hasPermission } = usePermissions();
  const { formatDue, formatOwner } = useTaskFormat();
  const query = useApiQuery(getJourneyOptions({ path: { id: animalId } }));

  function renderJourney({ steps, nextTask, taskCount, doneTaskCount }: Journey) {
    if (steps.length === 0 && !nextTask) return null;
    const progress =
      taskCount > 0 ? t('workflow.taskProgress', { count: taskCount, doneCount: doneTaskCount }) : undefined;
    const headerProps = hasPermission('tasks:read')
      ? {
          action: {
            label: progress ?? t('tasks.title'),
            onPress: () => navigation.push('AnimalTasks', { animalId }),
          },
        }
      : { note: progress };

    return (
      <ListGroup>
        {steps.length > 0 && (
          <View className="pt-1">
            <SectionHeader title={t('workflow.journey')} {...headerProps} />
            <JourneySteps steps={steps} />
          </View>
        )}
        {nextTask && (
          <TaskRow
            task={nextTask}
            title={t('workflow.nextTask', { title: nextTask.title })}
            subtitle={joinDetails(formatDue(nextTask), formatOwner(nextTask))}
            leading={null}
            badge={
              nextTask.dueGroup === 'overdue' ? (
                <Badge tone="danger" label={t('tasks.groups.overdue')} />
              ) : null
            }
          />
        )}
      </ListGroup>
    );
  }

  return (
    <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={1} />}>
      {renderJourney}
    </QueryBoundary>
  );
}
