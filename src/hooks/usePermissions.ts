import { useSession } from '@/context/SessionContext';
import type { Permission } from '@/services/api';

export function usePermissions() {
  const { permissions, subscription } = useSession();
  const hasPermission = (permission: Permission) => permissions.includes(permission);
  return {
    hasPermission,
    /** Decides whether a control that changes data is shown: false also while the subscription is read-only. */
    canWrite: (permission: Permission) => hasPermission(permission) && !subscription.isReadOnly,
  };
}
