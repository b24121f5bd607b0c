import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { ListGroup } from '@/components/shared/ListGroup';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { formatNumber, joinDetails } from '@/lib/format';
import type { Invoice } from '@/services/api';
import { InvoiceTotalsRows } from './InvoiceTotalsRows';

export function InvoiceLinesCard({ invoice }: { invoice: Invoice }) {
  const { formatMoney } = useFormat();
  return (
    <ListGroup>
      {invoice.lines.map((line, index) => (
        <View key={index} className="gap-0.5 py-3">
          <AppText variant="rowTitle">{line.description}</AppText>
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <AppText variant="caption" color="textMuted">
              {joinDetails(
                `${formatNumber(line.quantity)} × ${formatMoney(line.unitPriceCents)}`,
                invoice.taxRatePercent > 0 && !line.isTaxable && t('invoices.noTax'),
              )}
            </AppText>
            <AppText weight="semibold">{formatMoney(line.amountCents)}</AppText>
          </View>
        </View>
      ))}
      <InvoiceTotalsRows totals={invoice} />
    </ListGroup>
  );
}
