import { formatWardName } from '@/components/shared/kennels/kennel-text';
import { t } from '@/i18n';
import type { Option } from '@/lib/options';
import type { ListRoundAnimalsData, RoundSummary, RoundWard } from '@/services/api';

// A filter is one of these constants or a ward's key.
export const ALL_ANIMALS_FILTER = 'all';
export const DOSES_FILTER = 'doses';

export function getWardName(ward: RoundWard): string {
  return ward.name === null ? t('rounds.noKennel') : formatWardName(ward.name);
}

function createFilterOption(value: string, label: string, remainingCount: number): Option<string> {
  return remainingCount > 0
    ? { value, label: t('rounds.chipWithCount', { label, total: remainingCount }) }
    : { value, label, icon: 'checkmark' };
}

export function listFilterOptions(summary: RoundSummary): Option<string>[] {
  const wards = summary.wards.length > 1 ? summary.wards : [];
  return [
    { value: ALL_ANIMALS_FILTER, label: t('common.all') },
    createFilterOption(DOSES_FILTER, t('rounds.doses'), summary.dueDoseCount),
    ...wards.map((ward) => createFilterOption(ward.key, getWardName(ward), ward.remainingCount)),
  ];
}

export function toFilterQuery(filter: string): ListRoundAnimalsData['query'] {
  if (filter === DOSES_FILTER) return { hasDoses: true };
  return filter === ALL_ANIMALS_FILTER ? {} : { wardKey: filter };
}

/** Returns the ward that the bulk action covers: the selected one, or the first that has care left. */
export function findBulkActionWard({ wards }: RoundSummary, filter: string): RoundWard | undefined {
  return wards.find((ward) => ward.nextCareKind && (filter === ALL_ANIMALS_FILTER || filter === ward.key));
}
