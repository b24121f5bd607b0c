import { View } from 'react-native';
import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { Badge } from '@/components/shared/Badge';
import { DetailRow } from '@/components/shared/DetailRow';
import { ListGroup } from '@/components/shared/ListGroup';
import { RecordHeading } from '@/components/shared/RecordHeading';
import { useFormat } from '@/hooks/useFormat';
import { useTaskFormat } from '@/hooks/useTaskFormat';
import { t } from '@/i18n';
import type { Task, TaskStatus } from '@/services/api';
import type { Tone } from '@/theme/colors';

const STATUS_TONES: Record<TaskStatus, Tone> = {
  open: 'info',
  in_progress: 'info',
  done: 'success',
  cancelled: 'neutral',
};

export function TaskSummary({ task }: { task: Task }) {
  const { formatDateTime } = useFormat();
  const { formatDue, formatOwner } = useTaskFormat();
  const isWaitingForRole = task.assigneeId === null && task.role !== null;

  return (
    <ListGroup>
      <RecordHeading
        icon={task.recurrence ? 'repeat' : 'clipboard-outline'}
        tone="info"
        kindLabel={t(task.recurrence ? `tasks.recurrences.${task.recurrence}` : 'tasks.task')}
        title={task.title}
        badge={
          <View className="flex-row gap-1.5">
            {task.dueGroup === 'overdue' && (
              <Badge tone="danger" icon="alarm" label={t('tasks.groups.overdue')} />
            )}
            <Badge tone={STATUS_TONES[task.status]} label={t(`tasks.statuses.${task.status}`)} />
          </View>
        }
      />
      {task.animal && <AnimalLinkRow animal={task.animal} />}
      <DetailRow label={t('tasks.due')} value={formatDue(task)} />
      {task.completedAt ? (
        <DetailRow label={t('tasks.completed')} value={formatDateTime(task.completedAt)} />
      ) : null}
      {task.completedAt ? (
        <DetailRow label={t('tasks.completedBy')} value={task.completedByName} />
      ) : (
        <DetailRow
          label={t(isWaitingForRole ? 'tasks.fields.role' : 'tasks.fields.assignee')}
          value={formatOwner(task)}
        />
      )}
      {task.workflowStep ? <DetailRow label={t('tasks.fields.step')} value={task.workflowStep} /> : null}
    </ListGroup>
  );
}
