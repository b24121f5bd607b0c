import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import type { InvoiceTotals } from '@/services/api';

export function InvoiceTotalsRows({ totals }: { totals: InvoiceTotals }) {
  const { formatMoney } = useFormat();
  const renderRow = (label: string, cents: number, variant: 'body' | 'heading' = 'body') => (
    <View className="flex-row flex-wrap justify-between gap-x-4">
      <AppText variant={variant} color={variant === 'body' ? 'textMuted' : 'text'}>
        {label}
      </AppText>
      <AppText variant={variant}>{formatMoney(cents)}</AppText>
    </View>
  );

  return (
    <View className="gap-1.5 py-3.5">
      {totals.taxRatePercent > 0 && (
        <>
          {renderRow(t('invoices.subtotal'), totals.subtotalCents)}
          {renderRow(t('invoices.tax', { rate: totals.taxRatePercent }), totals.taxCents)}
        </>
      )}
      {renderRow(t('invoices.total'), totals.totalCents, 'heading')}
    </View>
  );
}
