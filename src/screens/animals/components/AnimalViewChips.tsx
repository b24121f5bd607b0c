import { Chip } from '@/components/shared/Chip';
import { FilterChips } from '@/components/shared/FilterChips';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import type { AnimalCounts } from '@/services/api';
import { VIEW_OPTIONS, type AnimalView, type FilterControlProps } from '../animal-filters';

const MAIN_VIEWS: AnimalView[] = ['current', 'adoptable', 'fostered', 'held', 'all'];

const QUICK_SPECIES = [
  { species: 'dog', label: t('animals.filters.dogs') },
  { species: 'cat', label: t('animals.filters.cats') },
] as const;

export function AnimalViewChips({
  filters,
  onChange,
  counts,
}: FilterControlProps & { counts?: AnimalCounts }) {
  const { isDesktop } = useLayout();
  const viewCounts: Partial<Record<AnimalView, number>> = {
    current: counts?.currentCount,
    adoptable: counts?.adoptableCount,
    fostered: counts?.fosteredCount,
    held: counts?.heldCount,
  };
  const views = MAIN_VIEWS.includes(filters.view) ? MAIN_VIEWS : [filters.view, ...MAIN_VIEWS];
  const options = views
    .flatMap((view) => VIEW_OPTIONS.filter((option) => option.value === view))
    .map(({ value, label }) => {
      const count = viewCounts[value];
      return { value, label: count === undefined ? label : t('animals.filters.withCount', { label, count }) };
    });

  return (
    <FilterChips options={options} value={filters.view} onChange={(view) => onChange({ view })}>
      {!isDesktop &&
        QUICK_SPECIES.map(({ species, label }) => (
          <Chip
            key={species}
            role="checkbox"
            label={label}
            isSelected={filters.species === species}
            onPress={() => onChange({ species: filters.species === species ? null : species })}
          />
        ))}
    </FilterChips>
  );
}
