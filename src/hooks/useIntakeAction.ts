import type { IconAction } from '@/components/shared/IconButton';
import { t } from '@/i18n';
import { useAppNavigation } from './useAppNavigation';
import { usePermissions } from './usePermissions';

/** Returns the action that opens the intake form, or undefined when the user may not record an intake. */
export function useIntakeAction(): IconAction | undefined {
  const navigation = useAppNavigation();
  if (!usePermissions().canWrite('animals:write')) return undefined;
  return { icon: 'add', label: t('animals.addIntake'), onPress: () => navigation.navigate('Intake') };
}
