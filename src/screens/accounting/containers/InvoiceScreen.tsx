import { useState } from 'react';
import { InvoiceBalance } from '@/components/shared/accounting/InvoiceBalance';
import { PaymentSheet } from '@/components/shared/accounting/PaymentSheet';
import { ActionSheet } from '@/components/shared/ActionSheet';
import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { createMenuAction } from '@/components/shared/icon-actions';
import { ListGroup } from '@/components/shared/ListGroup';
import { PersonLinkRow } from '@/components/shared/PersonLinkRow';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { SaveReasonSheet } from '@/components/shared/SaveReasonSheet';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { Section } from '@/components/shared/Section';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { getInvoiceOptions, voidInvoiceMutation, type Invoice } from '@/services/api';
import { InvoiceDetailsSection } from '../components/InvoiceDetailsSection';
import { InvoiceLinesCard } from '../components/InvoiceLinesCard';
import { useInvoiceActions, type InvoiceSheet } from '../useInvoiceActions';
import { InvoicePaymentsSection } from './InvoicePaymentsSection';

function InvoiceDetail({ invoice }: { invoice: Invoice }) {
  const { id, number, status, person, animal, refundableCents } = invoice;
  const { formatMoney } = useFormat();
  const [sheet, setSheet] = useState<InvoiceSheet | null>(null);
  const closeSheet = () => setSheet(null);
  const { footerButtons, sendActions, menuActions } = useInvoiceActions(invoice, setSheet);

  return (
    <ScreenScaffold
      title={`${t('invoices.invoice')} ${number}`}
      actions={[createMenuAction(() => setSheet('menu'))]}
      footer={footerButtons.map((button) => (
        <Button key={button.label} {...button} isFlexible />
      ))}
    >
      {status === 'void' && refundableCents > 0 && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          title={t('invoices.heldAmount', { amount: formatMoney(refundableCents) })}
        />
      )}
      <SplitColumns
        first={
          <>
            <Card>
              <InvoiceBalance invoice={invoice} />
            </Card>
            <ListGroup>
              <PersonLinkRow person={person} subtitle={person.email ?? undefined} />
              {animal && <AnimalLinkRow animal={animal} />}
            </ListGroup>
            <Section title={t('invoices.lines')}>
              <InvoiceLinesCard invoice={invoice} />
            </Section>
          </>
        }
        second={
          <>
            {(status === 'sent' || invoice.payments.length > 0) && (
              <InvoicePaymentsSection invoice={invoice} />
            )}
            <InvoiceDetailsSection invoice={invoice} />
          </>
        }
      />
      {sheet === 'menu' && <ActionSheet title={number} actions={menuActions} onClose={closeSheet} />}
      {sheet === 'send' && (
        <ActionSheet
          title={t('invoices.sendTitle', { number })}
          subtitle={t('invoices.draftNote')}
          actions={sendActions}
          onClose={closeSheet}
        />
      )}
      {(sheet === 'payment' || sheet === 'refund') && (
        <PaymentSheet invoice={invoice} kind={sheet} onClose={closeSheet} />
      )}
      {sheet === 'void' && (
        <SaveReasonSheet
          title={t('invoices.voidInvoice')}
          message={t('invoices.voidInvoiceMessage')}
          mutation={voidInvoiceMutation()}
          recordId={id}
          successMessage={t('invoices.invoiceVoided', { number })}
          onClose={closeSheet}
        />
      )}
    </ScreenScaffold>
  );
}

export function InvoiceScreen() {
  const { invoiceId } = useRouteParams<'Invoice'>();
  const query = useApiQuery(getInvoiceOptions({ path: { id: invoiceId } }));
  return (
    <QueryScreen title={t('invoices.invoice')} query={query}>
      {(invoice) => <InvoiceDetail invoice={invoice} />}
    </QueryScreen>
  );
}
