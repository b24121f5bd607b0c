import { AppText } from '@/components/shared/AppText';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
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
        <ListRow
          key={index}
          title={line.description}
          subtitle={joinDetails(
            `${formatNumber(line.quantity)} × ${formatMoney(line.unitPriceCents)}`,
            invoice.taxRatePercent > 0 && !line.isTaxable && t('invoices.noTax'),
          )}
          trailing={<AppText weight="semibold">{formatMoney(line.amountCents)}</AppText>}
        />
      ))}
      <InvoiceTotalsRows totals={invoice} />
    </ListGroup>
  );
}
