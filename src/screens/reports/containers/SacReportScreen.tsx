import { useState } from 'react';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { DetailSkeleton } from '@/components/shared/Skeleton';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDownload } from '@/hooks/useDownload';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { getMonthRange, getMonthStart } from '@/lib/date-ranges';
import { downloadSacReport, getSacReportOptions, type Species } from '@/services/api';
import { MonthStepper } from '../components/MonthStepper';
import { SacReportView } from '../components/SacReportView';

export function SacReportScreen() {
  const navigation = useAppNavigation();
  const today = useFormat().getToday();
  const { startDownload, isDownloading } = useDownload();
  // A month is reported once it has ended.
  const [monthStart, setMonthStart] = useState(getMonthStart(today, -1));
  const [selectedSpecies, setSelectedSpecies] = useState<Species>();
  const month = monthStart.slice(0, 7);
  const query = useApiQuery(getSacReportOptions({ query: { month } }));

  function downloadCsv() {
    startDownload({
      fileName: `shelter-animals-count-${month}.csv`,
      request: (options) => downloadSacReport({ ...options, query: { month } }),
    });
  }

  return (
    <ScreenScaffold
      title={t('reports.sac.title')}
      actions={[
        {
          icon: 'download-outline',
          label: t('reports.exportCsv'),
          isBusy: isDownloading,
          onPress: downloadCsv,
        },
      ]}
    >
      <MonthStepper value={monthStart} maxValue={getMonthStart(today)} onChange={setMonthStart} />
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {({ tables }) => (
          <SacReportView
            tables={tables}
            species={selectedSpecies}
            onSelectSpecies={setSelectedSpecies}
            onOpenStays={(selection, species) =>
              navigation.navigate('ReportStays', { ...getMonthRange(month), species, ...selection })
            }
          />
        )}
      </QueryBoundary>
    </ScreenScaffold>
  );
}
