import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Badge } from '@/components/shared/Badge';
import {
  RecordField,
  type RecordFieldProps,
  type RecordPickerProps,
} from '@/components/shared/fields/RecordField';
import { IconTile } from '@/components/shared/IconTile';
import { CATEGORY_TILES, formatQuantity, getStockBadge } from '@/components/shared/inventory/stock-display';
import { ListRow } from '@/components/shared/ListRow';
import { PICKER_PAGE_SIZE, PickerSheet } from '@/components/shared/PickerSheet';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { listInventoryItemsInfiniteOptions, type InventoryItem } from '@/services/api';

export type InventoryItemChoice = Pick<InventoryItem, 'id' | 'name' | 'unit'>;

function InventoryItemPickerSheet({ title, onSelect, onClose }: RecordPickerProps<InventoryItemChoice>) {
  const [search, setSearch] = useState('');
  const query = usePagedQuery(
    listInventoryItemsInfiniteOptions({ query: { search, limit: PICKER_PAGE_SIZE } }),
  );

  function renderItem(item: InventoryItem) {
    const badge = getStockBadge(item);
    return (
      <ListRow
        title={item.name}
        subtitle={formatQuantity(item.quantity, item.unit)}
        leading={<IconTile {...CATEGORY_TILES[item.category]} />}
        trailing={badge && <Badge {...badge} />}
        onPress={() => onSelect(item)}
      />
    );
  }

  return (
    <PickerSheet
      title={title}
      searchPlaceholder={t('inventory.searchPlaceholder')}
      search={search}
      onSearch={setSearch}
      query={query}
      renderItem={renderItem}
      emptyMessage={t('inventory.pickerEmptyMessage')}
      onClose={onClose}
    />
  );
}

/** Holds an InventoryItemChoice, or null. */
export function InventoryItemField<Values extends FieldValues>(props: RecordFieldProps<Values>) {
  return (
    <RecordField<Values, InventoryItemChoice>
      {...props}
      getText={(item) => item.name}
      renderPicker={(pickerProps) => <InventoryItemPickerSheet {...pickerProps} />}
    />
  );
}
