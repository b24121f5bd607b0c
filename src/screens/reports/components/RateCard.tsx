import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { RingChart } from '@/components/shared/charts/RingChart';
import { formatRate, getRateChangeBadge } from '../report-format';

const COMPACT_RING_SIZE = 60;

interface RateCardProps {
  title: string;
  rate: number | null;
  /** The numerator and the denominator, in words. */
  detail: string;
  /** The difference from the previous period's rate. */
  change?: number | null;
  isCompact?: boolean;
  onPress?: () => void;
}

export function RateCard({ title, rate, detail, change = null, isCompact = false, onPress }: RateCardProps) {
  return (
    <Card
      onPress={onPress}
      isPadded={false}
      className={`flex-row items-center px-3.5 ${isCompact ? 'gap-3 py-2.5' : 'gap-4 py-3.5'}`}
    >
      <RingChart
        fraction={rate ?? 0}
        label={formatRate(rate)}
        size={isCompact ? COMPACT_RING_SIZE : undefined}
      />
      <View
        className={
          isCompact
            ? 'flex-1 flex-row flex-wrap items-center justify-between gap-1'
            : 'flex-1 items-start gap-2'
        }
      >
        <View className="max-w-full gap-0.5">
          <AppText variant={isCompact ? 'rowTitle' : 'heading'}>{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        </View>
        {change !== null && <Badge {...getRateChangeBadge(change)} />}
      </View>
    </Card>
  );
}
