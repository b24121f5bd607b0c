import { keepPreviousData } from '@tanstack/react-query';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { ChartCard } from '@/components/shared/charts/ChartCard';
import { DateRangeChips } from '@/components/shared/DateRangeChips';
import { EmptyState } from '@/components/shared/EmptyState';
import { Grid } from '@/components/shared/Grid';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { Section } from '@/components/shared/Section';
import { Skeleton, SkeletonBlock } from '@/components/shared/Skeleton';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDownload } from '@/hooks/useDownload';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { formatDateRange, type DateRange } from '@/lib/date-ranges';
import {
  downloadTransactionsCsv,
  getAccountingOverviewOptions,
  type AccountingOverview,
} from '@/services/api';
import type { AccountingTabProps } from '../accounting-view';
import { CashFlowCard } from '../components/CashFlowCard';
import { ExpenseBreakdown } from '../components/ExpenseBreakdown';
import { OverviewFigures } from '../components/OverviewFigures';

function OverviewSkeleton() {
  return (
    <Skeleton>
      <Grid columnCount={2}>
        {[0, 1, 2, 3].map((index) => (
          <SkeletonBlock key={index} className="h-28" />
        ))}
      </Grid>
      <SkeletonBlock className="h-56" />
    </Skeleton>
  );
}

function hasFigures(overview: AccountingOverview): boolean {
  const { receivedCents, refundedCents, outstandingCents, donationCount, expenseCents } = overview;
  return [receivedCents, refundedCents, outstandingCents, donationCount, expenseCents].some(Boolean);
}

function OverviewContent({
  overview,
  range,
  onChangeView,
  addAction,
}: AccountingTabProps & { overview: AccountingOverview; range: DateRange }) {
  const navigation = useAppNavigation();
  const { formatMoney } = useFormat();
  const { expenseCents, overdueInvoiceCount } = overview;
  if (!hasFigures(overview)) {
    return (
      <EmptyState
        icon="wallet"
        title={t('accounting.overview.emptyTitle')}
        message={t('accounting.overview.emptyMessage')}
        action={addAction}
      />
    );
  }

  return (
    <>
      <OverviewFigures
        overview={overview}
        range={range}
        onChangeView={onChangeView}
        onOpenPayments={() => navigation.navigate('Payments', range)}
      />
      {overdueInvoiceCount > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t('accounting.overview.overdueCount', { count: overdueInvoiceCount })}
          message={t('accounting.overview.overdueAmount', { amount: formatMoney(overview.overdueCents) })}
          action={{
            label: t('accounting.overview.review'),
            onPress: () => onChangeView({ tab: 'invoices', status: 'overdue', endDate: range.endDate }),
          }}
        />
      )}
      <SplitColumns
        first={<CashFlowCard overview={overview} />}
        second={
          <ChartCard title={t('accounting.overview.breakdownTitle')}>
            {expenseCents === 0 && <AppText color="textMuted">{t('accounting.overview.noExpenses')}</AppText>}
            <ExpenseBreakdown
              categories={overview.expenseCategories}
              onPressCategory={(category) => onChangeView({ tab: 'expenses', category, ...range })}
            />
          </ChartCard>
        }
      />
    </>
  );
}

interface OverviewTabProps extends AccountingTabProps {
  range: DateRange;
  onChangeRange: (range: DateRange) => void;
}

export function OverviewTab({ range, onChangeRange, ...tabProps }: OverviewTabProps) {
  const query = useApiQuery({
    ...getAccountingOverviewOptions({ query: range }),
    placeholderData: keepPreviousData,
  });
  const { startDownload } = useDownload();
  const exportAction = {
    label: t('accounting.export'),
    accessibilityLabel: t('accounting.exportTransactions'),
    icon: 'download-outline' as const,
    onPress: () =>
      startDownload({
        fileName: t('accounting.transactionsFileName', { ...range }),
        request: (options) => downloadTransactionsCsv({ ...options, query: range }),
      }),
  };

  return (
    <>
      <DateRangeChips value={range} onChange={onChangeRange} />
      <Section
        title={formatDateRange(range)}
        action={query.data && hasFigures(query.data) ? exportAction : undefined}
      >
        <QueryBoundary query={query} skeleton={<OverviewSkeleton />}>
          {(overview) => <OverviewContent {...tabProps} overview={overview} range={range} />}
        </QueryBoundary>
      </Section>
    </>
  );
}
