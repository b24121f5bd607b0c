import { View } from 'react-native';
import { usePermissions } from '@/hooks/usePermissions';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import {
  adjustStockMutation,
  restockItemMutation,
  voidStockMovementMutation,
  type InventoryItem,
  type StockMovement,
} from '@/services/api';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Grid } from '../Grid';
import { describeStock } from './stock-display';

/** Uses or restocks a kit item in one tap, with Undo. */
export function KitItemActions({ item }: { item: InventoryItem }) {
  const { canWrite } = usePermissions();
  const undo = useSave(voidStockMovementMutation(), { successMessage: t('inventory.kit.undone') });
  const saveOptions = {
    successMessage: ({ quantityAfter }: StockMovement) => describeStock(item, quantityAfter),
    onUndo: ({ id }: StockMovement) =>
      undo.save({ path: { id }, body: { reason: t('inventory.kit.undoReason') } }),
  };
  const deduction = useSave(adjustStockMutation(), saveOptions);
  const restock = useSave(restockItemMutation(), saveOptions);
  const path = { id: item.id };

  const canDeduct = canWrite('inventory:use') && item.quantity >= 1;
  const canRestock = canWrite('inventory:use') && item.canManage && item.restockQuantity > 0;
  if (!canDeduct && !canRestock) return null;

  return (
    <View className="px-3.5 pb-3.5">
      {/* Each button keeps its cell, so a repeated tap cannot land on the other one. */}
      <Grid columnCount={2}>
        <View className="min-h-11">
          {canDeduct && (
            <Button
              label={t('inventory.kit.useOne')}
              accessibilityLabel={t('inventory.kit.useOneLabel', { name: item.name })}
              variant="neutral"
              size="small"
              isBusy={deduction.isSaving}
              onPress={() => deduction.save({ path, body: { quantityChange: -1 } })}
            />
          )}
        </View>
        <View className="grow justify-center">
          {canRestock && (
            <Button
              label={t('inventory.kit.restock', { quantity: item.restockQuantity })}
              accessibilityLabel={t('inventory.kit.restockLabel', { name: item.name })}
              variant="secondary"
              size="small"
              isBusy={restock.isSaving}
              onPress={() => restock.save({ path })}
            />
          )}
          {item.restockQuantity === 0 && (
            <AppText variant="label" color="textMuted" className="text-center">
              {t('inventory.kit.full')}
            </AppText>
          )}
        </View>
      </Grid>
    </View>
  );
}
