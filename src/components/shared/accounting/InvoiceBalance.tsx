import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { formatDate, joinDetails } from '@/lib/format';
import type { Invoice } from '@/services/api';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';

/** The headline figure of an invoice, with its status and the progress of its payments. */
export function InvoiceBalance({ invoice }: { invoice: Invoice }) {
  const { formatMoney } = useFormat();
  const { status, totalCents, paidCents, refundedCents, dueDate } = invoice;
  const isUnpaid = status === 'sent';

  return (
    <View className="gap-2">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText color="textMuted">{t(isUnpaid ? 'invoices.balanceDue' : 'invoices.total')}</AppText>
          <InvoiceStatusBadge invoice={invoice} />
        </View>
        <AppText variant="title" color={status === 'void' ? 'textMuted' : 'text'}>
          {formatMoney(isUnpaid ? invoice.balanceCents : totalCents)}
        </AppText>
      </View>
      {status === 'draft' && (
        <AppText variant="caption" color="textMuted">
          {t('invoices.draftNote')}
        </AppText>
      )}
      {status === 'void' && (
        <AppText variant="caption" color="textMuted">
          {t('accounting.voidedBecause', { reason: invoice.voidReason })}
        </AppText>
      )}
      {(isUnpaid || status === 'paid') && (
        <>
          <ProgressBar value={paidCents} total={totalCents} />
          <View className="flex-row flex-wrap justify-between gap-x-4">
            <AppText variant="caption" color="textMuted">
              {joinDetails(
                t('invoices.paidOfTotal', { paid: formatMoney(paidCents), total: formatMoney(totalCents) }),
                refundedCents > 0 && t('invoices.refundedAmount', { amount: formatMoney(refundedCents) }),
              )}
            </AppText>
            {isUnpaid && dueDate ? (
              <AppText variant="caption" color={invoice.isOverdue ? 'danger' : 'textMuted'}>
                {t('invoices.dueOn', { date: formatDate(dueDate) })}
              </AppText>
            ) : null}
          </View>
        </>
      )}
    </View>
  );
}
