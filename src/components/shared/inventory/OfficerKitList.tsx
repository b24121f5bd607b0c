import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { listInventoryItemsInfiniteOptions } from '@/services/api';
import type { ButtonAction } from '../Button';
import { EmptyState } from '../EmptyState';
import { PaginatedList } from '../PaginatedList';
import { KitItemActions } from './KitItemActions';
import { StockItemCard } from './StockItemCard';

/** The field inventory. It scrolls by itself, so its ScreenScaffold needs `isScrollable={false}`. */
export function OfficerKitList() {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const query = usePagedQuery(listInventoryItemsInfiniteOptions({ query: { filter: 'officer_kit' } }));
  const addAction: ButtonAction = {
    icon: 'add',
    label: t('inventory.kit.addItem'),
    onPress: () => navigation.navigate('NewInventoryItem', { filter: 'officer_kit' }),
  };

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
          action={canWrite('officerKit:write') ? addAction : undefined}
        />
      }
    />
  );
}
