import { useSession } from '@/context/SessionContext';
import { t } from '@/i18n';
import { formatClockTime } from '@/lib/format';
import type { Task } from '@/services/api';
import { useFormat } from './useFormat';

export function useTaskFormat() {
  const { user } = useSession();
  const { formatRelativeDate } = useFormat();

  return {
    /** "Today, 10:30", or "Today" for a task without a time. */
    formatDue({ dueDate, dueTime }: Task): string {
      return dueTime
        ? `${formatRelativeDate(dueDate)}, ${formatClockTime(dueTime)}`
        : formatRelativeDate(dueDate);
    },
    /** "You", the assignee's name, the role that the task waits for, or "Unassigned". */
    formatOwner({
      assigneeId,
      assigneeName,
      role,
    }: Pick<Task, 'assigneeId' | 'assigneeName' | 'role'>): string {
      if (assigneeId === user.id) return t('tasks.you');
      return assigneeName ?? (role ? t(`labels.role.${role}`) : t('tasks.unassigned'));
    },
  };
}
