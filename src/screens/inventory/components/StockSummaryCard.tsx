import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { IconTile } from '@/components/shared/IconTile';
import { CATEGORY_TILES, formatQuantity, getStockBadge } from '@/components/shared/inventory/stock-display';
import { StockLevelBar } from '@/components/shared/inventory/StockLevelBar';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import type { InventoryItem } from '@/services/api';

/** A phone's header can truncate a longer name, whose end often states the strength or size. */
const MAX_HEADER_NAME_LENGTH = 32;

export function StockSummaryCard({ item, onRecount }: { item: InventoryItem; onRecount?: () => void }) {
  const { isWide } = useLayout();
  const badge = getStockBadge(item);
  return (
    <Card className="gap-3">
      {!isWide && item.name.length > MAX_HEADER_NAME_LENGTH && (
        <AppText variant="rowTitle">{item.name}</AppText>
      )}
      <View className="flex-row items-center gap-3">
        <IconTile {...CATEGORY_TILES[item.category]} size={56} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <AppText color="textMuted">{t('inventory.inStock')}</AppText>
            {badge && <Badge {...badge} />}
          </View>
          <AppText variant="title">{formatQuantity(item.quantity, item.unit)}</AppText>
        </View>
      </View>
      <View className="gap-2">
        <StockLevelBar item={item} />
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <AppText variant="caption" color="textMuted">
            {t('inventory.reorderAtValue', { quantity: item.reorderAt })}
          </AppText>
          {item.targetQuantity !== null && (
            <AppText variant="caption" color="textMuted">
              {t('inventory.targetQuantityValue', { quantity: item.targetQuantity })}
            </AppText>
          )}
        </View>
      </View>
      {item.quantity < 0 && <AppText color="danger">{t('inventory.needsRecountMessage')}</AppText>}
      {item.notes ? <AppText selectable>{item.notes}</AppText> : null}
      {onRecount && (
        <Button
          label={t('inventory.actions.recount.label')}
          icon="clipboard-outline"
          variant="neutral"
          size="small"
          onPress={onRecount}
        />
      )}
    </Card>
  );
}
