import { useState } from 'react';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDownload } from '@/hooks/useDownload';
import { useFormat } from '@/hooks/useFormat';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { getPresetRange } from '@/lib/date-ranges';
import { downloadTimeReport, getTimeReportOptions } from '@/services/api';
import { ReportFilterBar } from '../components/ReportFilterBar';
import { ReportSkeleton } from '../components/ReportSkeleton';
import { TimeReportView } from '../components/TimeReportView';
import { getCsvFileName, type ReportFilters } from '../report-filters';

export function TimeReportScreen() {
  const initialFilters = useRouteParams<'TimeReport'>();
  const { getToday } = useFormat();
  const { startDownload, isDownloading } = useDownload();
  const [filters, setFilters] = useState<ReportFilters>(() => ({
    ...getPresetRange('sixMonths', getToday()),
    ...initialFilters,
  }));
  const query = useApiQuery(getTimeReportOptions({ query: filters }));

  function downloadCsv() {
    startDownload({
      fileName: getCsvFileName('where-the-time-goes', filters),
      request: (options) => downloadTimeReport({ ...options, query: filters }),
    });
  }

  return (
    <ScreenScaffold
      title={t('reports.time.title')}
      actions={[
        {
          icon: 'download-outline',
          label: t('reports.exportCsv'),
          isBusy: isDownloading,
          onPress: downloadCsv,
        },
      ]}
    >
      <ReportFilterBar filters={filters} onChange={setFilters} />
      <QueryBoundary query={query} skeleton={<ReportSkeleton />}>
        {(report) => <TimeReportView report={report} />}
      </QueryBoundary>
    </ScreenScaffold>
  );
}
