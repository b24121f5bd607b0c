import { useState } from 'react';
import { useEmailRefusalHandlers } from '@/components/shared/accounting/addressee';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import { FilterChips } from '@/components/shared/FilterChips';
import { IconButton } from '@/components/shared/IconButton';
import { ListGroup } from '@/components/shared/ListGroup';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { PersonLinkRow } from '@/components/shared/PersonLinkRow';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SearchBar } from '@/components/shared/SearchBar';
import { useDownload } from '@/hooks/useDownload';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { getMonthStart } from '@/lib/date-ranges';
import { formatDate, joinDetails } from '@/lib/format';
import {
  downloadDonorStatement,
  emailDonorStatementMutation,
  listDonorsInfiniteOptions,
  type DonorTotal,
} from '@/services/api';

const YEAR_OPTION_COUNT = 7;
/** From January to April, donors need the previous year's statement for their tax return. */
const TAX_SEASON_MONTH_COUNT = 4;

function DonorRow({ donor, year }: { donor: DonorTotal; year: number }) {
  const { id, name, emailedAt } = donor;
  const { canWrite } = usePermissions();
  const { formatMoney, toLocalDateTime } = useFormat();
  const { startDownload, isDownloading } = useDownload();
  const shareStatement = () =>
    startDownload({
      fileName: t('donations.statements.fileName', { year, name }),
      request: (options) => downloadDonorStatement({ ...options, path: { id }, query: { year } }),
    });
  const { save, isSaving } = useSave(emailDonorStatementMutation(), {
    successMessage: t('accounting.emailQueued', { email: donor.email }),
    onRefusal: useEmailRefusalHandlers(shareStatement),
  });

  return (
    <ListGroup>
      <PersonLinkRow
        person={donor}
        subtitle={joinDetails(
          donor.amountCents > 0 && formatMoney(donor.amountCents),
          t('donations.giftCount', { count: donor.giftCount }),
          emailedAt &&
            t('donations.statements.emailedOn', {
              date: formatDate(toLocalDateTime(emailedAt).date, 'short'),
            }),
        )}
        control={
          <>
            <IconButton
              icon="share-outline"
              variant="tinted"
              label={t('donations.statements.share', { name })}
              isBusy={isDownloading}
              onPress={shareStatement}
            />
            {canWrite('accounting:write') && (
              <IconButton
                icon={emailedAt ? 'checkmark-done' : 'mail-outline'}
                variant="tinted"
                label={t(emailedAt ? 'donations.statements.emailAgain' : 'donations.statements.email', {
                  name,
                })}
                isBusy={isSaving}
                onPress={() => save({ path: { id }, body: { year } })}
              />
            )}
          </>
        }
      />
    </ListGroup>
  );
}

export function DonorStatementsScreen() {
  const today = useFormat().getToday();
  const [year, setYear] = useState(Number(getMonthStart(today, -TAX_SEASON_MONTH_COUNT).slice(0, 4)));
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listDonorsInfiniteOptions({ query: { year, search } }));
  const years = Array.from({ length: YEAR_OPTION_COUNT }, (_, index) => Number(today.slice(0, 4)) - index);

  return (
    <ScreenScaffold
      title={t('donations.statements.title')}
      isScrollable={false}
      headerContent={
        <SearchBar
          placeholder={t('donations.statements.searchPlaceholder')}
          value={search}
          onSearch={setSearch}
        />
      }
    >
      <PaginatedList
        query={query}
        header={
          <FilterChips
            options={years.map((value) => ({ value, label: String(value) }))}
            value={year}
            onChange={setYear}
          />
        }
        renderItem={(donor) => <DonorRow key={donor.id} donor={donor} year={year} />}
        emptyState={
          search ? (
            <NoResults onClear={() => setSearch('')} />
          ) : (
            <EmptyState
              icon="documents"
              title={t('donations.statements.emptyTitle', { year })}
              message={t('donations.statements.emptyMessage')}
            />
          )
        }
      />
    </ScreenScaffold>
  );
}
