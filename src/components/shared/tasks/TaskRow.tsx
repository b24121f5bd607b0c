import { View } from 'react-native';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useTaskFormat } from '@/hooks/useTaskFormat';
import { t } from '@/i18n';
import { formatClockTime, joinDetails } from '@/lib/format';
import type { Task } from '@/services/api';
import { AnimalPhoto } from '../AnimalPhoto';
import { Badge } from '../Badge';
import { IconTile } from '../IconTile';
import { ListRow, type ListRowProps } from '../ListRow';
import { TaskCheckbox } from './TaskCheckbox';

function TaskTimingBadge({ task }: { task: Task }) {
  const { formatRelativeDate, formatTime } = useFormat();
  if (task.completedAt) return <Badge tone="success" label={formatTime(task.completedAt)} />;
  if (task.status === 'in_progress') return <Badge tone="info" label={t('tasks.statuses.in_progress')} />;
  if (task.dueGroup === 'overdue') return <Badge tone="danger" label={t('tasks.groups.overdue')} />;
  if (task.dueGroup === 'today' && task.dueTime) return <Badge label={formatClockTime(task.dueTime)} />;
  return <Badge label={formatRelativeDate(task.dueDate)} />;
}

/** A row of a ListGroup that completes the task with its checkbox and opens it elsewhere. */
export function TaskRow({ task, ...rowProps }: { task: Task } & Partial<ListRowProps>) {
  const navigation = useAppNavigation();
  const { formatOwner } = useTaskFormat();
  return (
    <View className="flex-row items-center gap-0.5">
      <TaskCheckbox task={task} />
      <View className="flex-1">
        <ListRow
          title={task.title}
          subtitle={joinDetails(
            task.animal?.displayName,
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
          trailing={<TaskTimingBadge task={task} />}
          onPress={() => navigation.push('Task', { taskId: task.id })}
          {...rowProps}
        />
      </View>
    </View>
  );
}
