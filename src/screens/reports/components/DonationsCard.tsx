import { Badge } from '@/components/shared/Badge';
import { formatBarAmount } from '@/components/shared/charts/bar-amount';
import { BarChart } from '@/components/shared/charts/BarChart';
import { ChartCard } from '@/components/shared/charts/ChartCard';
import { toMonthGroups } from '@/components/shared/charts/month-groups';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { DonationReport } from '@/services/api';

interface DonationsCardProps {
  report: DonationReport;
  onOpenMonth: (month: string) => void;
}

export function DonationsCard({ report, onOpenMonth }: DonationsCardProps) {
  const { formatMoney } = useFormat();
  const title = t('reports.donations.title');
  const amount = formatMoney(Math.abs(report.changeCents));
  if (report.donationCount === 0)
    return <ChartCard title={title} subtitle={t('reports.donations.emptyMessage')} />;

  return (
    <ChartCard
      title={title}
      subtitle={joinDetails(
        formatMoney(report.totalCents),
        t('reports.donations.count', { count: report.donationCount }),
      )}
      trailing={
        <>
          {report.changeCents > 0 && (
            <Badge label={t('reports.donations.more', { amount })} tone="success" icon="arrow-up" />
          )}
          {report.changeCents < 0 && (
            <Badge label={t('reports.donations.less', { amount })} tone="warning" icon="arrow-down" />
          )}
        </>
      }
    >
      <BarChart
        series={[{ label: title, color: 'tertiary' }]}
        groups={toMonthGroups(report.months, (month) => [month.totalCents])}
        formatValue={formatBarAmount}
        maxBarHeight={96}
        onPressGroup={(group) => onOpenMonth(group.key)}
      />
    </ChartCard>
  );
}
