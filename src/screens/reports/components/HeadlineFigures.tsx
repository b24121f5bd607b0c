import { View } from 'react-native';
import { Grid } from '@/components/shared/Grid';
import { StatTile } from '@/components/shared/StatTile';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { formatNumber } from '@/lib/format';
import type { OverviewReport } from '@/services/api';
import type { StaySelection } from '../report-filters';
import { describeCountChange, describeStayChange, formatDays } from '../report-format';
import { RateCard } from './RateCard';

interface HeadlineFiguresProps {
  report: OverviewReport;
  onOpenStays: (selection: StaySelection) => void;
}

export function HeadlineFigures({ report: { summary, change }, onOpenStays }: HeadlineFiguresProps) {
  const { isWide } = useLayout();
  const { intakeCount, outcomeCount, liveOutcomeCount, savedCount } = summary;
  return (
    <View className="gap-2.5">
      <Grid columnCount={isWide ? 2 : 1}>
        <RateCard
          title={t('reports.liveReleaseRate')}
          rate={summary.liveReleaseRate}
          detail={
            outcomeCount > 0
              ? t('reports.liveOutcomes', { liveCount: liveOutcomeCount, count: outcomeCount })
              : t('reports.noOutcomes')
          }
          change={change.liveReleaseRate}
          onPress={() => onOpenStays({ measure: 'live_outcomes' })}
        />
        <RateCard
          title={t('reports.saveRate')}
          rate={summary.saveRate}
          detail={
            intakeCount > 0
              ? t('reports.savedIntakes', { savedCount, count: intakeCount })
              : t('reports.noIntakes')
          }
          change={change.saveRate}
          isCompact={!isWide}
          onPress={() => onOpenStays({ measure: 'other_outcomes' })}
        />
      </Grid>
      <Grid columnCount={3}>
        <StatTile
          label={t('reports.intakes')}
          value={formatNumber(intakeCount)}
          note={describeCountChange(change.intakeCount)}
          onPress={() => onOpenStays({ measure: 'intakes' })}
        />
        <StatTile
          label={t('reports.outcomes')}
          value={formatNumber(outcomeCount)}
          note={describeCountChange(change.outcomeCount)}
          onPress={() => onOpenStays({ measure: 'outcomes' })}
        />
        <StatTile
          label={t('reports.averageStay')}
          value={formatDays(summary.averageStayDays, 0)}
          note={describeStayChange(change.averageStayDays)}
          onPress={() => onOpenStays({ measure: 'outcomes' })}
        />
      </Grid>
    </View>
  );
}
