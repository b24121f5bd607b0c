import { Badge } from '@/components/shared/Badge';
import { BarChart } from '@/components/shared/charts/BarChart';
import { ChartCard } from '@/components/shared/charts/ChartCard';
import { toMonthGroups } from '@/components/shared/charts/month-groups';
import { t } from '@/i18n';
import type { MileageTotals } from '@/services/api';
import { useDistanceFormat } from '../useDistanceFormat';

export function MileageChart({ totals, periodLabel }: { totals: MileageTotals; periodLabel: string }) {
  const formatDistance = useDistanceFormat();
  return (
    <ChartCard
      title={formatDistance(totals.distance)}
      subtitle={periodLabel}
      trailing={<Badge icon="car" label={t('mileage.tripCount', { count: totals.tripCount })} tone="info" />}
    >
      {totals.months.length > 1 && (
        <BarChart
          series={[{ label: t('mileage.distance'), color: 'primary' }]}
          groups={toMonthGroups(totals.months, (month) => [month.distance])}
          maxBarHeight={88}
        />
      )}
    </ChartCard>
  );
}
