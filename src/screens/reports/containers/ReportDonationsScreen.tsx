import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { EmptyState } from '@/components/shared/EmptyState';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { formatDateRange } from '@/lib/date-ranges';
import { formatDate, joinDetails } from '@/lib/format';
import { listDonationsInfiniteOptions } from '@/services/api';

export function ReportDonationsScreen() {
  const range = useRouteParams<'ReportDonations'>();
  const navigation = useAppNavigation();
  const { formatMoney } = useFormat();
  const query = usePagedQuery(listDonationsInfiniteOptions({ query: range }));

  return (
    <ScreenScaffold
      title={t('reports.donations.title')}
      subtitle={formatDateRange(range)}
      isScrollable={false}
    >
      <PaginatedList
        query={query}
        renderItem={(donation) => (
          <ListGroup>
            <ListRow
              title={donation.person?.name ?? t('reports.donations.anonymous')}
              subtitle={joinDetails(donation.number, formatDate(donation.date))}
              leading={<IconTile icon="gift-outline" tone="tertiary" />}
              trailing={
                donation.voidedAt ? (
                  <Badge label={t('reports.donations.voided')} />
                ) : (
                  <AppText weight="bold">
                    {donation.kind === 'in_kind'
                      ? t('reports.donations.inKind')
                      : formatMoney(donation.amountCents)}
                  </AppText>
                )
              }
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
