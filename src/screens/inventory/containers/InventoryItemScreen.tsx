import { skipToken } from '@tanstack/react-query';
import { useState } from 'react';
import { ActionSheet } from '@/components/shared/ActionSheet';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { createMenuAction } from '@/components/shared/icon-actions';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import {
  getInventoryItemOptions,
  listLinkedMedicationsInfiniteOptions,
  listStockMovementsInfiniteOptions,
  updateInventoryItemMutation,
  type InventoryItem,
  type LinkedMedication,
  type StockHistoryEntry,
} from '@/services/api';
import { StockSummaryCard } from '../components/StockSummaryCard';
import { LinkedMedicationsSection } from './LinkedMedicationsSection';
import { StockActionSheet, type StockAction } from './StockActionSheet';
import { StockHistorySection } from './StockHistorySection';

const HISTORY_PAGE_SIZE = 15;

interface ItemDetailProps {
  item: InventoryItem;
  movementsQuery: PagedQuery<StockHistoryEntry>;
  medicationsQuery: PagedQuery<LinkedMedication>;
}

function ItemDetail({ item, movementsQuery, medicationsQuery }: ItemDetailProps) {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const [stockAction, setStockAction] = useState<StockAction | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { save } = useSave(updateInventoryItemMutation(), {
    successMessage: ({ isArchived, name }) =>
      t(isArchived ? 'inventory.archived' : 'inventory.restored', { name }),
  });

  const canEdit = canWrite('inventory:use') && item.canManage;
  const canUse = canWrite('inventory:use') && !item.isArchived;
  const toggleArchived = () =>
    save({ path: { id: item.id }, body: { isArchived: !item.isArchived, updatedAt: item.updatedAt } });

  return (
    <ScreenScaffold
      title={item.name}
      subtitle={joinDetails(
        t(`inventory.categories.${item.category}`),
        item.isOfficerKit && t('inventory.filters.officer_kit'),
      )}
      actions={canEdit ? [createMenuAction(() => setIsMenuOpen(true))] : []}
      footer={
        canUse && (
          <>
            <Button
              label={t('inventory.actions.use.label')}
              icon="remove"
              variant={canEdit ? 'secondary' : 'primary'}
              isFlexible
              onPress={() => setStockAction('use')}
            />
            {canEdit && (
              <Button
                label={t('inventory.actions.receive.label')}
                icon="add"
                isFlexible
                onPress={() => setStockAction('receive')}
              />
            )}
          </>
        )
      }
    >
      {item.isArchived && (
        <Banner
          tone="neutral"
          icon="archive-outline"
          title={t('inventory.archivedTitle')}
          action={canEdit ? { label: t('inventory.restore'), onPress: toggleArchived } : undefined}
        />
      )}
      <SplitColumns
        first={
          <>
            <StockSummaryCard
              item={item}
              onRecount={canUse && canEdit ? () => setStockAction('recount') : undefined}
            />
            <LinkedMedicationsSection item={item} query={medicationsQuery} />
          </>
        }
        second={<StockHistorySection query={movementsQuery} />}
      />
      {stockAction && (
        <StockActionSheet item={item} action={stockAction} onClose={() => setStockAction(null)} />
      )}
      {isMenuOpen && (
        <ActionSheet
          title={item.name}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              label: t('inventory.editItem'),
              icon: 'create-outline',
              onPress: () => navigation.navigate('EditInventoryItem', { itemId: item.id }),
            },
            item.isArchived
              ? { label: t('inventory.restore'), icon: 'arrow-undo-outline', onPress: toggleArchived }
              : {
                  label: t('inventory.archive'),
                  description: t('inventory.archiveDescription'),
                  icon: 'archive-outline',
                  tone: 'neutral',
                  onPress: toggleArchived,
                },
          ]}
        />
      )}
    </ScreenScaffold>
  );
}

export function InventoryItemScreen() {
  const { itemId } = useRouteParams<'InventoryItem'>();
  const { hasPermission } = usePermissions();
  const path = { id: itemId };
  const query = useApiQuery(getInventoryItemOptions({ path }));
  const movementsQuery = usePagedQuery(
    listStockMovementsInfiniteOptions({ path, query: { limit: HISTORY_PAGE_SIZE } }),
  );
  const medicationsQuery = usePagedQuery({
    ...listLinkedMedicationsInfiniteOptions({ path }),
    ...(!hasPermission('medical:read') && { queryFn: skipToken }),
  });
  return (
    <QueryScreen title={t('inventory.item')} query={query}>
      {(item) => (
        <ItemDetail item={item} movementsQuery={movementsQuery} medicationsQuery={medicationsQuery} />
      )}
    </QueryScreen>
  );
}
