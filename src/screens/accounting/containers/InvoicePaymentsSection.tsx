import { useState } from 'react';
import { useInvoicePermissions } from '@/components/shared/accounting/useInvoicePermissions';
import { EmptyState } from '@/components/shared/EmptyState';
import { IconButton } from '@/components/shared/IconButton';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { SaveReasonSheet } from '@/components/shared/SaveReasonSheet';
import { Section } from '@/components/shared/Section';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import { voidPaymentMutation, type Invoice, type Payment } from '@/services/api';
import { LedgerRow } from '../components/LedgerRow';

export function InvoicePaymentsSection({ invoice }: { invoice: Invoice }) {
  const { formatMoney } = useFormat();
  const { isReadOnly } = useInvoicePermissions(invoice);
  const [paymentToVoid, setPaymentToVoid] = useState<Payment | null>(null);

  function renderPayment(payment: Payment) {
    const { kind, amountCents, voidReason } = payment;
    return (
      <LedgerRow
        key={payment.id}
        title={t(`invoices.${kind}.label`)}
        leading={
          kind === 'refund' ? (
            <IconTile icon="arrow-undo-outline" tone="tertiary" />
          ) : (
            <IconTile icon="card-outline" />
          )
        }
        date={payment.date}
        reference={t(`accounting.methods.${payment.method}`)}
        description={
          voidReason
            ? t('accounting.voidedBecause', { reason: voidReason })
            : joinDetails(payment.reference, payment.recordedByName)
        }
        amountCents={kind === 'refund' ? -amountCents : amountCents}
        isVoid={voidReason !== null}
        control={
          payment.canVoid &&
          !isReadOnly && (
            <IconButton
              icon="close-circle-outline"
              label={t(`invoices.${kind}.voidLabel`, { amount: formatMoney(amountCents) })}
              onPress={() => setPaymentToVoid(payment)}
            />
          )
        }
      />
    );
  }

  return (
    <Section title={t('invoices.payments')}>
      {invoice.payments.length > 0 ? (
        <ListGroup>{invoice.payments.map(renderPayment)}</ListGroup>
      ) : (
        <EmptyState
          isCompact
          icon="card-outline"
          title={t('invoices.noPaymentsTitle')}
          message={t('invoices.noPaymentsMessage')}
        />
      )}
      {paymentToVoid && (
        <SaveReasonSheet
          title={t(`invoices.${paymentToVoid.kind}.voidLabel`, {
            amount: formatMoney(paymentToVoid.amountCents),
          })}
          message={t(`invoices.${paymentToVoid.kind}.voidMessage`)}
          submitLabel={t(`invoices.${paymentToVoid.kind}.void`)}
          mutation={voidPaymentMutation()}
          recordId={paymentToVoid.id}
          successMessage={t(`invoices.${paymentToVoid.kind}.voided`)}
          onClose={() => setPaymentToVoid(null)}
        />
      )}
    </Section>
  );
}
