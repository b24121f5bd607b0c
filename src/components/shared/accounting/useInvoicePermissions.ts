import { useSession } from '@/context/SessionContext';
import type { Invoice } from '@/services/api';

export function useInvoicePermissions({ permittedActions }: Invoice) {
  const { isReadOnly } = useSession().subscription;
  return {
    isReadOnly,
    isPermitted: (action: Invoice['permittedActions'][number]) =>
      !isReadOnly && permittedActions.includes(action),
  };
}
