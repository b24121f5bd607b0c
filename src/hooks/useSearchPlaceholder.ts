import { t } from '@/i18n';
import { usePermissions } from './usePermissions';

/** Names the kinds of record that the global search covers for the signed-in user. */
export function useSearchPlaceholder(): string {
  const { hasPermission } = usePermissions();
  if (hasPermission('cases:read')) return t('search.placeholders.cases');
  return t(hasPermission('people:read') ? 'search.placeholders.people' : 'search.placeholders.animals');
}
