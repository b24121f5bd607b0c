import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { t } from '@/i18n';
import type { InventoryItem } from '@/services/api';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { CATEGORY_TILES, formatQuantity, getStockBadge } from './stock-display';
import { StockLevelBar } from './StockLevelBar';

interface StockItemCardProps {
  item: InventoryItem;
  onPress: () => void;
  /** Controls below the pressable summary. */
  children?: ReactNode;
}

export function StockItemCard({ item, onPress, children }: StockItemCardProps) {
  const badge = getStockBadge(item);
  return (
    <Card isPadded={false}>
      <Pressable
        role="button"
        onPress={() => onPress()}
        className="flex-row items-center gap-3 p-3.5 active:opacity-60"
      >
        <IconTile {...CATEGORY_TILES[item.category]} size={48} />
        <View className="flex-1 gap-1">
          <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <AppText variant="rowTitle" className="shrink">
              {item.name}
            </AppText>
            {badge && <Badge {...badge} />}
          </View>
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <AppText variant="label">{formatQuantity(item.quantity, item.unit)}</AppText>
            <AppText variant="caption" color="textMuted">
              {t('inventory.reorderAtValue', { quantity: item.reorderAt })}
            </AppText>
          </View>
          <StockLevelBar item={item} />
        </View>
      </Pressable>
      {children}
    </Card>
  );
}
