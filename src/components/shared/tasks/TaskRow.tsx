import { View } from 'react-native';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { useTaskFormat } from '@/hooks/useTaskFormat';
import { t } from '@/i18n';
import { formatClockTime, joinDetails } from '@/lib/format';
import type { Task } from '@/services/api';
import { AnimalPhoto } from '../AnimalPhoto';
import { Badge } from '../Badge';
import { IconTile } from '../IconTile';
import { ListRow, type ListRowProps } from '../ListRow';
import { TaskCheckbox } from './TaskCheckbox';

interface TaskRowProps {
  task: Task;
  /** Set under an "Overdue" heading, where the badge shows when the task was due instead of repeating it. */
  hasDueHeading?: boolean;
}

function TaskTimingBadge({ task, hasDueHeading }: TaskRowProps) {
  const { formatRelativeDate, formatTime, getToday } = useFormat();
  const { status, dueGroup, dueDate, dueTime, completedAt } = task;
  const dueLabel = dueTime && dueDate === getToday() ? formatClockTime(dueTime) : formatRelativeDate(dueDate);
  if (completedAt) return <Badge tone="success" label={formatTime(completedAt)} />;
  if (status === 'in_progress') return <Badge tone="info" label={t('tasks.statuses.in_progress')} />;
  if (dueGroup === 'overdue')
    return <Badge tone="danger" label={hasDueHeading ? dueLabel : t('tasks.groups.overdue')} />;
  return dueGroup === 'today' && !dueTime ? null : <Badge label={dueLabel} />;
}

/** A row of a ListGroup whose checkbox completes the task and whose content opens it. */
export function TaskRow({ task, hasDueHeading, ...rowProps }: TaskRowProps & Partial<ListRowProps>) {
  const navigation = useAppNavigation();
  const { isDesktop } = useLayout();
  const { formatOwner } = useTaskFormat();
  return (
    <View className="flex-row items-center gap-0.5">
      <TaskCheckbox task={task} />
      <View className="flex-1">
        <ListRow
          title={task.title}
          subtitle={joinDetails(
            task.animal?.displayName,
            isDesktop && task.workflowStep,
            task.recurrence && t(`tasks.recurrences.${task.recurrence}`),
            task.completedByName ?? formatOwner(task),
          )}
          leading={
            task.animal ? (
              <AnimalPhoto animal={task.animal} size={40} />
            ) : (
              <IconTile icon={task.recurrence ? 'repeat' : 'clipboard-outline'} tone="info" />
            )
          }
          badge={<TaskTimingBadge task={task} hasDueHeading={hasDueHeading} />}
          onPress={() => navigation.push('Task', { taskId: task.id })}
          {...rowProps}
        />
      </View>
    </View>
  );
}
