import { t } from '@/i18n';
import type { Option } from '@/lib/options';
import { listTeamMembersOptions } from '@/services/api';
import { useApiQuery } from './useApiQuery';

/** Returns the active users as options whose value is the user's id. */
export function useTeamMemberOptions(): Option<string>[] {
  const { data } = useApiQuery(listTeamMembersOptions());
  return (data?.items ?? []).map(({ id, name, role }) => ({
    value: id,
    label: name,
    description: t(`labels.role.${role}`),
  }));
}
