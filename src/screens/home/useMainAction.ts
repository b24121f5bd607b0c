import type { IconAction } from '@/components/shared/IconButton';
import { useSession } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIntakeAction } from '@/hooks/useIntakeAction';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';

/** Returns "Log call" for an officer, and the intake action for any other role that has it. */
export function useMainAction(): IconAction | undefined {
  const navigation = useAppNavigation();
  const { user } = useSession();
  const { canWrite } = usePermissions();
  const intakeAction = useIntakeAction();
  if (user.role !== 'officer' || !canWrite('cases:write')) return intakeAction;
  return { icon: 'add', label: t('calls.logCall'), onPress: () => navigation.navigate('NewCall') };
}
