import { useState } from 'react';
import { Badge } from '@/components/shared/Badge';
import { BarChart } from '@/components/shared/charts/BarChart';
import { ChartCard } from '@/components/shared/charts/ChartCard';
import { toMonthGroups } from '@/components/shared/charts/month-groups';
import { Grid } from '@/components/shared/Grid';
import { Sheet } from '@/components/shared/Sheet';
import { StatTile } from '@/components/shared/StatTile';
import { t } from '@/i18n';
import { getMonthStart } from '@/lib/date-ranges';
import { formatDate, formatNumber } from '@/lib/format';
import type { OverviewReport } from '@/services/api';
import type { StaySelection } from '../report-filters';
import { IntakeBreakdown, OutcomeBreakdown } from './TypeBreakdowns';

interface MonthSheetProps {
  counts: OverviewReport['months'][number];
  onOpenStays: (selection: StaySelection) => void;
  onClose: () => void;
}

function MonthSheet({ counts, onOpenStays, onClose }: MonthSheetProps) {
  return (
    <Sheet title={formatDate(getMonthStart(counts.month), 'monthYear')} onClose={onClose}>
      <Grid columnCount={2}>
        <StatTile
          label={t('reports.intakes')}
          value={formatNumber(counts.intakeCount)}
          onPress={() => onOpenStays({ measure: 'intakes' })}
        />
        <StatTile
          label={t('reports.outcomes')}
          value={formatNumber(counts.outcomeCount)}
          onPress={() => onOpenStays({ measure: 'outcomes' })}
        />
      </Grid>
      <IntakeBreakdown counts={counts} onOpenStays={onOpenStays} />
      <OutcomeBreakdown counts={counts} onOpenStays={onOpenStays} />
    </Sheet>
  );
}

interface InAndOutCardProps {
  months: OverviewReport['months'];
  onOpenStays: (selection: StaySelection, month: string) => void;
}

export function InAndOutCard({ months, onOpenStays }: InAndOutCardProps) {
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const selectedCounts = months.find(({ month }) => month === selectedMonth);
  return (
    <ChartCard
      title={t('reports.inAndOut')}
      trailing={
        <>
          <Badge label={t('reports.intakes')} tone="warning" />
          <Badge label={t('reports.outcomes')} tone="success" />
        </>
      }
    >
      <BarChart
        series={[
          { label: t('reports.intakes'), color: 'accent' },
          { label: t('reports.outcomes'), color: 'primary' },
        ]}
        groups={toMonthGroups(months, (counts) => [counts.intakeCount, counts.outcomeCount])}
        onPressGroup={(group) => setSelectedMonth(group.key)}
      />
      {selectedCounts && (
        <MonthSheet
          counts={selectedCounts}
          onOpenStays={(selection) => onOpenStays(selection, selectedCounts.month)}
          onClose={() => setSelectedMonth(undefined)}
        />
      )}
    </ChartCard>
  );
}
