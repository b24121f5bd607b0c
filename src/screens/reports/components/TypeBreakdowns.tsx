import { AppText } from '@/components/shared/AppText';
import { BreakdownBars } from '@/components/shared/charts/BreakdownBars';
import { ChartCard } from '@/components/shared/charts/ChartCard';
import { t } from '@/i18n';
import type { OverviewReport } from '@/services/api';
import type { StaySelection } from '../report-filters';

interface BreakdownProps {
  counts: Pick<OverviewReport, 'intakeTypes' | 'outcomeTypes'>;
  onOpenStays: (selection: StaySelection) => void;
}

export function OutcomeBreakdown({ counts: { outcomeTypes }, onOpenStays }: BreakdownProps) {
  return (
    <ChartCard title={t('reports.outcomes')}>
      {outcomeTypes.length === 0 ? (
        <AppText color="textMuted">{t('reports.noOutcomes')}</AppText>
      ) : (
        <BreakdownBars
          rows={outcomeTypes.map(({ type, count, isLive }) => ({
            key: type,
            label: t(`reports.outcomeTypes.${type}`),
            value: count,
            color: isLive ? 'primary' : 'inputBorder',
            onPress: () => onOpenStays({ measure: 'outcomes', outcomeType: type }),
          }))}
        />
      )}
    </ChartCard>
  );
}

export function IntakeBreakdown({ counts: { intakeTypes }, onOpenStays }: BreakdownProps) {
  return (
    <ChartCard title={t('reports.intakes')}>
      {intakeTypes.length === 0 ? (
        <AppText color="textMuted">{t('reports.noIntakes')}</AppText>
      ) : (
        <BreakdownBars
          color="accent"
          rows={intakeTypes.map(({ type, count }) => ({
            key: type,
            label: t(`labels.intakeType.${type}`),
            value: count,
            onPress: () => onOpenStays({ measure: 'intakes', intakeType: type }),
          }))}
        />
      )}
    </ChartCard>
  );
}
