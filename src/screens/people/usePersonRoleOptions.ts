import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { toOptions, type Option } from '@/lib/options';
import type { PersonRole } from '@/services/api';

export function usePersonRoleOptions(): Option<PersonRole>[] {
  const { hasPermission } = usePermissions();
  const options = toOptions(t('labels.personRole', { returnObjects: true }));
  return options.filter(({ value }) => value !== 'offender' || hasPermission('cases:read'));
}
