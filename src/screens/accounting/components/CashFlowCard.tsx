import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { formatBarAmount } from '@/components/shared/charts/bar-amount';
import { BarChart } from '@/components/shared/charts/BarChart';
import { ChartCard } from '@/components/shared/charts/ChartCard';
import { toMonthGroups } from '@/components/shared/charts/month-groups';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import type { AccountingOverview } from '@/services/api';

const WIDE_BAR_HEIGHT = 210;

/** Refunds can make a month's income negative. The excess is then drawn as money out. */
function getBarValues({ incomeCents, expenseCents }: AccountingOverview['months'][number]): number[] {
  return [Math.max(0, incomeCents), expenseCents - Math.min(0, incomeCents)];
}

export function CashFlowCard({ overview: { months, netCents } }: { overview: AccountingOverview }) {
  const { isWide } = useLayout();
  const { formatMoney } = useFormat();
  const [inLabel, outLabel] = [t('accounting.overview.moneyIn'), t('accounting.overview.moneyOut')];
  return (
    <ChartCard
      title={t('accounting.overview.chartTitle')}
      trailing={
        <>
          <Badge label={inLabel} tone="success" />
          <Badge label={outLabel} tone="warning" />
        </>
      }
    >
      <BarChart
        series={[
          { label: inLabel, color: 'primary' },
          { label: outLabel, color: 'accent' },
        ]}
        groups={toMonthGroups(months, getBarValues)}
        formatValue={formatBarAmount}
        maxBarHeight={isWide ? WIDE_BAR_HEIGHT : undefined}
      />
      <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-3 border-t border-border pt-3">
        <AppText variant="rowTitle">
          {t(netCents < 0 ? 'accounting.overview.shortfall' : 'accounting.overview.surplus')}
        </AppText>
        <AppText variant="heading" color={netCents < 0 ? 'danger' : 'success'}>
          {formatMoney(Math.abs(netCents))}
        </AppText>
      </View>
    </ChartCard>
  );
}
