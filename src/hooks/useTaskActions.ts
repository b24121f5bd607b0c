import { useSnackbar } from '@/context/SnackbarContext';
import { t } from '@/i18n';
import {
  claimTaskMutation,
  unclaimTaskMutation,
  updateTaskMutation,
  type Task,
  type TaskStatus,
} from '@/services/api';
import { useSave } from './useSave';

/** The one-tap actions on a task. */
export function useTaskActions(task: Task) {
  const showSnackbar = useSnackbar();
  const path = { id: task.id };
  const update = useSave(updateTaskMutation());
  const unclaim = useSave(unclaimTaskMutation());
  const claim = useSave(claimTaskMutation(), {
    onUndo: () => unclaim.save({ path }),
    successMessage: t('tasks.claimed', { title: task.title }),
  });

  async function setStatus(status: TaskStatus) {
    const savedTask = await update.save({ path, body: { status, updatedAt: task.updatedAt } });
    if (!savedTask) return;
    showSnackbar(t(`tasks.statusMessages.${status}`, { title: task.title }), {
      label: t('common.undo'),
      onPress: () => update.save({ path, body: { status: task.status, updatedAt: savedTask.updatedAt } }),
    });
  }

  // A recycled list row keeps its mutation state when it is given another task.
  const pendingUpdate = update.pendingVariables?.path.id === task.id ? update.pendingVariables : undefined;
  return {
    setStatus,
    pendingStatus: pendingUpdate?.body.status,
    claimTask: () => claim.save({ path }),
    isClaiming: claim.isSaving,
  };
}
