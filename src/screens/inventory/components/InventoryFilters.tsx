import { FilterChips } from '@/components/shared/FilterChips';
import { OptionChip } from '@/components/shared/OptionChip';
import { t } from '@/i18n';
import { formatNumber } from '@/lib/format';
import { toOptions } from '@/lib/options';
import type { InventoryCategory, InventoryFilter } from '@/services/api';

interface InventoryFiltersProps {
  counts: Record<InventoryFilter, number>;
  filter: InventoryFilter;
  category: InventoryCategory | undefined;
  onChangeFilter: (filter: InventoryFilter) => void;
  onChangeCategory: (category: InventoryCategory | undefined) => void;
}

export function InventoryFilters({
  counts,
  filter,
  category,
  onChangeFilter,
  onChangeCategory,
}: InventoryFiltersProps) {
  const options = toOptions(t('inventory.filters', { returnObjects: true }))
    .filter(({ value }) => value === 'active' || value === filter || counts[value] > 0)
    .map(({ value, label }) => ({ value, label: `${label} ${formatNumber(counts[value])}` }));

  return (
    <FilterChips options={options} value={filter} onChange={onChangeFilter}>
      <OptionChip
        label={t('inventory.category')}
        options={toOptions(t('inventory.categories', { returnObjects: true }))}
        value={category}
        onChange={onChangeCategory}
      />
    </FilterChips>
  );
}
