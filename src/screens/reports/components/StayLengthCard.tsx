import { BreakdownBars } from '@/components/shared/charts/BreakdownBars';
import { ChartCard } from '@/components/shared/charts/ChartCard';
import { t } from '@/i18n';
import type { OverviewReport } from '@/services/api';
import { formatDays } from '../report-format';

export function StayLengthCard({ report: { summary, previous } }: { report: OverviewReport }) {
  if (summary.outcomeCount === 0) return null;
  const figures = [
    { key: 'median', value: summary.medianStayDays, color: 'info' },
    { key: 'average', value: summary.averageStayDays, color: 'info' },
    { key: 'previousAverage', value: previous.summary.averageStayDays, color: 'inputBorder' },
  ] as const;

  return (
    <ChartCard title={t('reports.lengthOfStay')} subtitle={t('reports.lengthOfStayNote')}>
      <BreakdownBars
        formatValue={formatDays}
        rows={figures.flatMap(({ key, value, color }) =>
          value === null ? [] : { key, value, color, label: t(`reports.${key}`) },
        )}
      />
    </ChartCard>
  );
}
