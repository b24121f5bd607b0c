import { useState } from 'react';
import { ActionSheet } from '@/components/shared/ActionSheet';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { Section } from '@/components/shared/Section';
import { ListSkeleton } from '@/components/shared/Skeleton';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDownload } from '@/hooks/useDownload';
import { useFormat } from '@/hooks/useFormat';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { getPresetRange } from '@/lib/date-ranges';
import {
  downloadDonationReport,
  downloadOverviewReport,
  getDonationReportOptions,
  getOverviewReportOptions,
} from '@/services/api';
import { DonationsCard } from '../components/DonationsCard';
import { OverviewView } from '../components/OverviewView';
import { ReportFilterBar } from '../components/ReportFilterBar';
import { ReportSkeleton } from '../components/ReportSkeleton';
import { getCsvFileName, narrowToMonth, type ReportFilters } from '../report-filters';

export function ReportsScreen() {
  const navigation = useAppNavigation();
  const { getToday } = useFormat();
  const { hasPermission, canWrite } = usePermissions();
  const { startDownload, isDownloading } = useDownload();
  const [filters, setFilters] = useState<ReportFilters>(() => getPresetRange('sixMonths', getToday()));
  const [isDownloadSheetOpen, setIsDownloadSheetOpen] = useState(false);

  const range = { startDate: filters.startDate, endDate: filters.endDate };
  const canReadDonations = hasPermission('reports:financial');
  const overviewQuery = useApiQuery(getOverviewReportOptions({ query: filters }));
  const donationQuery = useApiQuery({
    ...getDonationReportOptions({ query: range }),
    enabled: canReadDonations,
  });
  const importAction = { label: t('reports.importHistory'), onPress: () => navigation.navigate('Import') };

  function downloadOverview() {
    startDownload({
      fileName: getCsvFileName('intakes-and-outcomes', range),
      request: (options) => downloadOverviewReport({ ...options, query: filters }),
    });
  }

  function downloadDonations() {
    startDownload({
      fileName: getCsvFileName('donations', range),
      request: (options) => downloadDonationReport({ ...options, query: range }),
    });
  }

  return (
    <ScreenScaffold
      title={t('reports.title')}
      actions={[
        {
          icon: 'download-outline',
          label: t('reports.exportCsv'),
          isBusy: isDownloading,
          onPress: canReadDonations ? () => setIsDownloadSheetOpen(true) : downloadOverview,
        },
      ]}
    >
      <ReportFilterBar filters={filters} onChange={setFilters} />
      <QueryBoundary query={overviewQuery} skeleton={<ReportSkeleton />}>
        {(report) => (
          <OverviewView
            report={report}
            emptyAction={canWrite('data:import') ? importAction : undefined}
            onOpenStays={(selection, month) =>
              navigation.navigate('ReportStays', {
                ...filters,
                ...(month && narrowToMonth(range, month)),
                ...selection,
              })
            }
          />
        )}
      </QueryBoundary>
      {canReadDonations && overviewQuery.data && (
        <QueryBoundary query={donationQuery} skeleton={<ListSkeleton rowCount={1} />}>
          {(report) => (
            <DonationsCard
              report={report}
              onOpenMonth={(month) => navigation.navigate('ReportDonations', narrowToMonth(range, month))}
            />
          )}
        </QueryBoundary>
      )}
      <Section title={t('reports.moreReports')}>
        <ListGroup>
          <ListRow
            title={t('reports.time.title')}
            subtitle={t('reports.time.description')}
            leading={<IconTile icon="hourglass-outline" tone="warning" />}
            onPress={() => navigation.navigate('TimeReport', filters)}
          />
          <ListRow
            title={t('reports.sac.title')}
            subtitle={t('reports.sac.description')}
            leading={<IconTile icon="grid-outline" tone="info" />}
            onPress={() => navigation.navigate('SacReport')}
          />
        </ListGroup>
      </Section>
      {isDownloadSheetOpen && (
        <ActionSheet
          title={t('reports.exportCsv')}
          onClose={() => setIsDownloadSheetOpen(false)}
          actions={[
            {
              icon: 'paw-outline',
              label: t('reports.downloads.overview'),
              description: t('reports.downloads.overviewDescription'),
              onPress: downloadOverview,
            },
            {
              icon: 'gift-outline',
              tone: 'tertiary',
              label: t('reports.donations.title'),
              description: t('reports.downloads.donationsDescription'),
              onPress: downloadDonations,
            },
          ]}
        />
      )}
    </ScreenScaffold>
  );
}
