import type { IconAction } from '@/components/shared/IconButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';

/** Returns the action that opens the task form, or undefined when the user may not add tasks. */
export function useAddTaskAction(animalId?: string): IconAction | undefined {
  const navigation = useAppNavigation();
  if (!usePermissions().canWrite('tasks:write')) return undefined;
  return {
    icon: 'add',
    label: t('tasks.addTask'),
    onPress: () => navigation.navigate('NewTask', animalId ? { animalId } : undefined),
  };
}
