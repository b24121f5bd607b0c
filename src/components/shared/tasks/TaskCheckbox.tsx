import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import { usePermissions } from '@/hooks/usePermissions';
import { useTaskActions } from '@/hooks/useTaskActions';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { Task } from '@/services/api';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

/** Completes or reopens the task in one tap. It offers a claim to a user who must claim the task first. */
export function TaskCheckbox({ task }: { task: Task }) {
  const { canWrite } = usePermissions();
  const { setStatus, pendingStatus, claimTask, isClaiming } = useTaskActions(task);
  const title = joinDetails(task.title, task.animal?.displayName);
  const isChecked = (pendingStatus ?? task.status) === 'done';
  if (!canWrite('tasks:own') || !(task.canUpdate || task.canClaim)) return null;

  return (
    <View className="-ml-2.5">
      {task.canUpdate ? (
        <Pressable
          role="checkbox"
          aria-checked={isChecked}
          aria-label={t('tasks.completeTask', { title })}
          onPress={() => setStatus(task.status === 'done' ? 'open' : 'done')}
          className="h-12 w-11 items-center justify-center active:opacity-60"
        >
          <View
            className={clsx(
              'h-[26px] w-[26px] items-center justify-center rounded-full border-2',
              isChecked ? 'border-primary bg-primary' : 'border-input-border bg-surface',
            )}
          >
            {isChecked && <Icon name="checkmark" color="onPrimary" size={18} />}
          </View>
        </Pressable>
      ) : (
        <IconButton
          icon="hand-left-outline"
          label={t('tasks.claimTask', { title })}
          isBusy={isClaiming}
          onPress={claimTask}
        />
      )}
    </View>
  );
}
