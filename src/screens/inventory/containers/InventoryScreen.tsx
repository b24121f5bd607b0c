import { useState } from 'react';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import type { IconAction } from '@/components/shared/IconButton';
import { KitItemActions } from '@/components/shared/inventory/KitItemActions';
import { StockItemCard } from '@/components/shared/inventory/StockItemCard';
import { useAddActionProps } from '@/components/shared/inventory/useAddActionProps';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SearchBar } from '@/components/shared/SearchBar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import {
  listInventoryItemsInfiniteOptions,
  type InventoryCategory,
  type InventoryFilter,
} from '@/services/api';
import { InventoryFilters } from '../components/InventoryFilters';

export function InventoryScreen() {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<InventoryFilter>('active');
  const [category, setCategory] = useState<InventoryCategory>();
  const query = usePagedQuery(listInventoryItemsInfiniteOptions({ query: { search, filter, category } }));

  const counts = query.firstPage?.counts;
  const isFiltered = search !== '' || filter !== 'active' || category !== undefined;
  const isEmpty = !isFiltered && counts?.active === 0;
  const addAction: IconAction | undefined =
    canWrite('inventory:write') || canWrite('officerKit:write')
      ? {
          icon: 'add',
          label: t(canWrite('inventory:write') ? 'inventory.addItem' : 'inventory.kit.addItem'),
          onPress: () => navigation.navigate('NewInventoryItem', { filter }),
        }
      : undefined;
  const addActionProps = useAddActionProps(addAction, filter === 'officer_kit');

  function clearFilters() {
    setSearch('');
    setFilter('active');
    setCategory(undefined);
  }

  return (
    <ScreenScaffold
      title={t('inventory.title')}
      isScrollable={false}
      {...addActionProps}
      headerContent={
        !isEmpty && (
          <SearchBar placeholder={t('inventory.searchPlaceholder')} value={search} onSearch={setSearch} />
        )
      }
    >
      <PaginatedList
        query={query}
        header={
          counts &&
          counts.active + counts.archived > 0 && (
            <InventoryFilters
              counts={counts}
              filter={filter}
              category={category}
              onChangeFilter={setFilter}
              onChangeCategory={setCategory}
            />
          )
        }
        renderItem={(item) => (
          <StockItemCard
            item={item}
            onPress={() => navigation.navigate('InventoryItem', { itemId: item.id })}
          >
            {filter === 'officer_kit' && item.isOfficerKit && <KitItemActions item={item} />}
          </StockItemCard>
        )}
        emptyState={
          isFiltered ? (
            <NoResults onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="cube"
              animals={['redDog', 'fawnRabbit']}
              title={t('inventory.emptyTitle')}
              message={t('inventory.emptyMessage')}
              action={addAction}
            />
          )
        }
      />
    </ScreenScaffold>
  );
}
