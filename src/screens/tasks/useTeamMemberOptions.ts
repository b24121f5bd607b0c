import { useApiQuery } from '@/hooks/useApiQuery';
import { t } from '@/i18n';
import type { Option } from '@/lib/options';
import { listTeamMembersOptions } from '@/services/api';

/** Returns the active users as options whose value is the user's id. */
export function useTeamMemberOptions(): Option<string>[] {
  const { data } = useApiQuery(listTeamMembersOptions());
  return (data?.items ?? []).map(({ id, name, role }) => ({
    value: id,
    label: name,
    description: t(`labels.role.${role}`),
  }));
}
