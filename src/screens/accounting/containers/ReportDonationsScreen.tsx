import { EmptyState } from '@/components/shared/EmptyState';
import { ListGroup } from '@/components/shared/ListGroup';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { formatDateRange } from '@/lib/date-ranges';
import { listDonationsInfiniteOptions } from '@/services/api';
import { DonationRow } from '../components/DonationRow';

export function ReportDonationsScreen() {
  const range = useRouteParams<'ReportDonations'>();
  const navigation = useAppNavigation();
  const { isDesktop } = useLayout();
  const query = usePagedQuery(listDonationsInfiniteOptions({ query: range }));

  return (
    <ScreenScaffold
      title={t('reports.donations.title')}
      subtitle={formatDateRange(range)}
      isScrollable={false}
    >
      <PaginatedList
        query={query}
        columnCount={1}
        renderItem={(donation) => (
          <ListGroup>
            <DonationRow
              donation={donation}
              hasColumns={isDesktop}
              onPress={() => navigation.navigate('Donation', { donationId: donation.id })}
            />
          </ListGroup>
        )}
        emptyState={
          <EmptyState
            isCompact
            icon="gift-outline"
            tone="tertiary"
            title={t('reports.donations.emptyTitle')}
            message={t('reports.donations.emptyMessage')}
          />
        }
      />
    </ScreenScaffold>
  );
}
