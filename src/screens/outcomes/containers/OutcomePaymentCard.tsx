import { useState } from 'react';
import { View } from 'react-native';
import { InvoiceBalance } from '@/components/shared/accounting/InvoiceBalance';
import { PaymentSheet } from '@/components/shared/accounting/PaymentSheet';
import { useInvoiceDocument } from '@/components/shared/accounting/useInvoiceDocument';
import { useInvoicePermissions } from '@/components/shared/accounting/useInvoicePermissions';
import { Button } from '@/components/shared/Button';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { t } from '@/i18n';
import type { Invoice, PaymentKind } from '@/services/api';

interface OutcomePaymentCardProps {
  invoice: Invoice;
  /** Receives each of the card's actions, and decides when it runs. */
  runAction?: (action: () => void) => unknown;
}

export function OutcomePaymentCard({ invoice, runAction = (action) => action() }: OutcomePaymentCardProps) {
  const navigation = useAppNavigation();
  const { isPermitted } = useInvoicePermissions(invoice);
  const { sharePdf, isDownloading } = useInvoiceDocument(invoice);
  const [sheetKind, setSheetKind] = useState<PaymentKind | null>(null);

  return (
    <>
      <ListGroup>
        <View className="gap-3 py-3.5">
          <InvoiceBalance invoice={invoice} />
          {isPermitted('payment') && (
            <Button
              label={t('invoices.payment.record')}
              size="small"
              onPress={() => runAction(() => setSheetKind('payment'))}
            />
          )}
          {invoice.paidCents > 0 && (
            <View className="flex-row flex-wrap gap-2.5">
              <Button
                label={t('invoices.receipt')}
                icon="share-outline"
                variant="secondary"
                size="small"
                isFlexible
                isBusy={isDownloading}
                onPress={() => runAction(sharePdf)}
              />
              {isPermitted('refund') && (
                <Button
                  label={t('invoices.refund.record')}
                  variant="neutral"
                  size="small"
                  isFlexible
                  onPress={() => runAction(() => setSheetKind('refund'))}
                />
              )}
            </View>
          )}
        </View>
        <ListRow
          title={`${t('invoices.invoice')} ${invoice.number}`}
          subtitle={invoice.description}
          leading={<IconTile icon="receipt-outline" tone="info" />}
          onPress={() => runAction(() => navigation.navigate('Invoice', { invoiceId: invoice.id }))}
        />
      </ListGroup>
      {sheetKind && <PaymentSheet invoice={invoice} kind={sheetKind} onClose={() => setSheetKind(null)} />}
    </>
  );
}
