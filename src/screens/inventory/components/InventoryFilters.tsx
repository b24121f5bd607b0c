import { useState } from 'react';
import { Chip } from '@/components/shared/Chip';
import { FilterChips } from '@/components/shared/FilterChips';
import { OptionSheet } from '@/components/shared/OptionSheet';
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
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = toOptions(t('inventory.filters', { returnObjects: true }))
    .filter(({ value }) => value === 'active' || value === filter || counts[value] > 0)
    .map(({ value, label }) => ({ value, label: `${label} ${formatNumber(counts[value])}` }));

  return (
    <>
      <FilterChips options={options} value={filter} onChange={onChangeFilter}>
        <Chip
          role="button"
          label={t(category ? `inventory.categories.${category}` : 'inventory.category')}
          isSelected={category !== undefined}
          onPress={() => setIsSheetOpen(true)}
        />
      </FilterChips>
      {isSheetOpen && (
        <OptionSheet
          title={t('inventory.category')}
          options={[
            { value: undefined, label: t('common.all') },
            ...toOptions(t('inventory.categories', { returnObjects: true })),
          ]}
          value={category}
          onSelect={onChangeCategory}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
