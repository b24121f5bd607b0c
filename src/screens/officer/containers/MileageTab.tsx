import { useState } from 'react';
import { View } from 'react-native';
import { Button, type ButtonAction } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { DateRangeChips } from '@/components/shared/DateRangeChips';
import { EmptyState } from '@/components/shared/EmptyState';
import { ListGroup } from '@/components/shared/ListGroup';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { useSession } from '@/context/SessionContext';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDateRange } from '@/hooks/useDateRange';
import { useDownload } from '@/hooks/useDownload';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { formatDateRange } from '@/lib/date-ranges';
import { formatDate, joinDetails } from '@/lib/format';
import {
  downloadMileageCsv,
  getMileageTotalsOptions,
  listMileageEntriesInfiniteOptions,
  type MileageEntry,
} from '@/services/api';
import { MileageChart } from '../components/MileageChart';
import { useDistanceFormat } from '../useDistanceFormat';
import { MileageEntryRow } from './MileageEntryRow';

export function MileageTab({ addAction }: { addAction: ButtonAction | undefined }) {
  const { user } = useSession();
  const formatDistance = useDistanceFormat();
  const { startDownload, isDownloading } = useDownload();
  const [range, setRange] = useDateRange('sixMonths');
  const [isMineOnly, setIsMineOnly] = useState(false);
  const filter = { ...range, driverId: isMineOnly ? user.id : undefined };
  const entriesQuery = usePagedQuery(listMileageEntriesInfiniteOptions({ query: filter }));
  const { data: totals } = useApiQuery(getMileageTotalsOptions({ query: filter }));
  const hasEntries = Boolean(entriesQuery.data?.length);

  function getMonthTitle({ date }: MileageEntry): string {
    const monthTotal = totals?.months.find(({ month }) => date.startsWith(month));
    return joinDetails(formatDate(date, 'monthYear'), monthTotal && formatDistance(monthTotal.distance));
  }

  function exportCsv() {
    startDownload({
      fileName: t('mileage.csvFileName', { ...range }),
      request: (options) => downloadMileageCsv({ ...options, query: filter }),
    });
  }

  return (
    <PaginatedList
      query={entriesQuery}
      getGroupTitle={getMonthTitle}
      header={
        <>
          <DateRangeChips value={range} onChange={setRange} />
          {totals && hasEntries && <MileageChart totals={totals} periodLabel={formatDateRange(range)} />}
          {(hasEntries || isMineOnly) && (
            <View className="flex-row flex-wrap items-center justify-between gap-2">
              <Chip
                role="checkbox"
                icon="person-outline"
                label={t('mileage.mine')}
                isSelected={isMineOnly}
                onPress={() => setIsMineOnly(!isMineOnly)}
              />
              <Button
                icon="download-outline"
                label={t('mileage.exportCsv')}
                variant="secondary"
                size="small"
                isBusy={isDownloading}
                onPress={exportCsv}
              />
            </View>
          )}
        </>
      }
      renderItem={(entry) => (
        <ListGroup>
          <MileageEntryRow entry={entry} />
        </ListGroup>
      )}
      emptyState={
        <EmptyState
          icon="car"
          animals={['beagle', 'greyCat']}
          title={t('mileage.emptyTitle')}
          message={t('mileage.emptyMessage')}
          action={addAction}
        />
      }
    />
  );
}
