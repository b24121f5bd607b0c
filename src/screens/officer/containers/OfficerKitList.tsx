import type { ButtonAction } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { KitItemActions } from '@/components/shared/inventory/KitItemActions';
import { StockItemCard } from '@/components/shared/inventory/StockItemCard';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { listInventoryItemsInfiniteOptions } from '@/services/api';

/** The field inventory. It scrolls by itself, so its ScreenScaffold needs `isScrollable={false}`. */
export function OfficerKitList({ addAction }: { addAction: ButtonAction | undefined }) {
  const navigation = useAppNavigation();
  const query = usePagedQuery(listInventoryItemsInfiniteOptions({ query: { filter: 'officer_kit' } }));

  return (
    <PaginatedList
      query={query}
      renderItem={(item) => (
        <StockItemCard item={item} onPress={() => navigation.navigate('InventoryItem', { itemId: item.id })}>
          <KitItemActions item={item} />
        </StockItemCard>
      )}
      emptyState={
        <EmptyState
          icon="briefcase"
          animals={['husky', 'greyCat']}
          title={t('inventory.kit.emptyTitle')}
          message={t('inventory.kit.emptyMessage')}
          action={addAction}
        />
      }
    />
  );
}
