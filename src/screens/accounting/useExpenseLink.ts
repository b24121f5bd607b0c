import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import type { Expense } from '@/services/api';

/** Returns a function that gives the press handler which opens the record holding a cost, if the user may open it. */
export function useExpenseLink() {
  const navigation = useAppNavigation();
  const { canWrite, hasPermission } = usePermissions();

  return function getPressHandler({ id, source, animal, voidReason }: Expense): (() => void) | undefined {
    if (source === 'expense') {
      if (voidReason || !canWrite('accounting:write')) return undefined;
      return () => navigation.navigate('EditExpense', { expenseId: id });
    }
    if (!animal || !hasPermission('medical:read')) return undefined;
    if (source === 'vet_visit') return () => navigation.navigate('VetVisit', { vetVisitId: id });
    return () => navigation.push('Animal', { animalId: animal.id, tab: 'medical' });
  };
}
