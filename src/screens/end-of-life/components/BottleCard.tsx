import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { IconTile } from '@/components/shared/IconTile';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { DrugBottle } from '@/services/api';
import { formatQuantity } from '../drug-quantities';

export function BottleCard({ bottle, onPress }: { bottle: DrugBottle; onPress?: () => void }) {
  const { drug, strength, number, lotNumber, unit, balance, receivedQuantity } = bottle;
  return (
    <Card className="gap-2" onPress={onPress}>
      <View className="mb-1 flex-row items-center gap-3">
        <IconTile icon="flask-outline" tone="neutral" size={44} />
        <View className="flex-1">
          <AppText variant="rowTitle">{drug}</AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails(
              t('endOfLife.drugLog.bottleNumber', { number }),
              strength,
              t('endOfLife.drugLog.lot', { lotNumber }),
            )}
          </AppText>
        </View>
        {bottle.isExpired && balance > 0 && <Badge label={t('endOfLife.drugLog.expired')} tone="warning" />}
      </View>
      <ProgressBar value={balance} total={receivedQuantity} color="neutral" />
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant="label">
          {t('endOfLife.drugLog.balance', { quantity: formatQuantity(balance, unit) })}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('endOfLife.drugLog.balanceOf', { quantity: formatQuantity(receivedQuantity, unit) })}
        </AppText>
      </View>
    </Card>
  );
}
