import { t } from '@/i18n';
import { toOptions, type Option } from '@/lib/options';
import type { AnimalSort, AnimalStatus, KennelReference, ListAnimalsData, Species } from '@/services/api';

export type AnimalView = 'current' | 'held' | 'all' | AnimalStatus;

export interface AnimalFilters {
  view: AnimalView;
  species: Species | null;
  kennel: KennelReference | null;
  sort: AnimalSort;
}

export interface FilterControlProps {
  filters: AnimalFilters;
  onChange: (changes: Partial<AnimalFilters>) => void;
}

export const VIEW_OPTIONS: Option<AnimalView>[] = [
  { value: 'all', label: t('common.all') },
  { value: 'current', label: t('animals.filters.current') },
  { value: 'held', label: t('animals.filters.held') },
  ...toOptions(t('labels.animalStatus', { returnObjects: true })),
];

export const SORT_OPTIONS = toOptions(t('animals.filters.sorts', { returnObjects: true }));

function toViewQuery(view: AnimalView): ListAnimalsData['query'] {
  if (view === 'all') return {};
  if (view === 'current') return { scope: 'current' };
  if (view === 'held') return { scope: 'current', hasHold: true };
  return { status: view };
}

export function toListQuery(
  { view, species, kennel, sort }: AnimalFilters,
  search: string,
): ListAnimalsData['query'] {
  return { ...toViewQuery(view), search, species: species ?? undefined, kennelId: kennel?.id, sort };
}
