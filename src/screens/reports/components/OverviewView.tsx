import { AppText } from '@/components/shared/AppText';
import type { ButtonAction } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { t } from '@/i18n';
import { formatDateRange } from '@/lib/date-ranges';
import type { OverviewReport } from '@/services/api';
import type { StaySelection } from '../report-filters';
import { BalanceCard } from './BalanceCard';
import { HeadlineFigures } from './HeadlineFigures';
import { InAndOutCard } from './InAndOutCard';
import { StayLengthCard } from './StayLengthCard';
import { IntakeBreakdown, OutcomeBreakdown } from './TypeBreakdowns';

interface OverviewViewProps {
  report: OverviewReport;
  emptyAction: ButtonAction | undefined;
  onOpenStays: (selection: StaySelection, month?: string) => void;
}

export function OverviewView({ report, emptyAction, onOpenStays }: OverviewViewProps) {
  if (report.summary.openingCount + report.summary.intakeCount === 0) {
    return (
      <EmptyState
        icon="bar-chart"
        animals={['husky', 'calicoCat']}
        title={t('reports.emptyTitle')}
        message={t('reports.emptyMessage')}
        action={emptyAction}
      />
    );
  }
  return (
    <>
      <HeadlineFigures report={report} onOpenStays={onOpenStays} />
      <AppText variant="caption" color="textMuted" className="-my-2">
        {t('reports.comparedWith', { range: formatDateRange(report.previous) })}
      </AppText>
      <SplitColumns
        first={
          <>
            <InAndOutCard months={report.months} onOpenStays={onOpenStays} />
            <OutcomeBreakdown counts={report} onOpenStays={onOpenStays} />
          </>
        }
        second={
          <>
            <IntakeBreakdown counts={report} onOpenStays={onOpenStays} />
            <BalanceCard counts={report.summary} onOpenStays={onOpenStays} />
            <StayLengthCard report={report} />
          </>
        }
      />
    </>
  );
}
