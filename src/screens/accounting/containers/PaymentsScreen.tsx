import { Avatar } from '@/components/shared/Avatar';
import { Badge } from '@/components/shared/Badge';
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
import { formatDate } from '@/lib/format';
import { listPaymentsInfiniteOptions, type PaymentSummary } from '@/services/api';
import { LedgerRow } from '../components/LedgerRow';

function PaymentBadge({ payment }: { payment: PaymentSummary }) {
  return payment.kind === 'refund' ? (
    <Badge label={t('invoices.refund.label')} tone="tertiary" icon="arrow-undo" />
  ) : (
    <Badge label={t(`accounting.methods.${payment.method}`)} tone="success" />
  );
}

export function PaymentsScreen() {
  const range = useRouteParams<'Payments'>();
  const navigation = useAppNavigation();
  const { isDesktop } = useLayout();
  const query = usePagedQuery(listPaymentsInfiniteOptions({ query: range }));

  return (
    <ScreenScaffold
      title={t('accounting.payments.title')}
      subtitle={formatDateRange(range)}
      isScrollable={false}
    >
      <PaginatedList
        query={query}
        getGroupTitle={({ date }) => formatDate(date, 'monthYear')}
        renderItem={(payment) => (
          <ListGroup>
            <LedgerRow
              title={payment.person.name}
              leading={<Avatar name={payment.person.name} />}
              date={payment.date}
              reference={payment.invoiceNumber}
              description={payment.reference}
              amountCents={payment.kind === 'refund' ? -payment.amountCents : payment.amountCents}
              badge={<PaymentBadge payment={payment} />}
              hasColumns={isDesktop}
              onPress={() => navigation.navigate('Invoice', { invoiceId: payment.invoiceId })}
            />
          </ListGroup>
        )}
        emptyState={
          <EmptyState
            icon="wallet"
            title={t('accounting.payments.emptyTitle')}
            message={t('accounting.payments.emptyMessage')}
          />
        }
      />
    </ScreenScaffold>
  );
}
