import { AppText } from '@/components/shared/AppText';
import { DetailRow } from '@/components/shared/DetailRow';
import { ListGroup } from '@/components/shared/ListGroup';
import { Section } from '@/components/shared/Section';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { formatDate } from '@/lib/format';
import type { Invoice } from '@/services/api';

export function InvoiceDetailsSection({
  invoice: { date, dueDate, emailedAt, notes },
}: {
  invoice: Invoice;
}) {
  const { formatDateTime } = useFormat();
  return (
    <Section title={t('accounting.details')}>
      <ListGroup>
        <DetailRow label={t('invoices.invoiceDate')} value={formatDate(date)} />
        <DetailRow label={t('invoices.dueDate')} value={dueDate && formatDate(dueDate)} />
        <DetailRow label={t('accounting.lastEmailed')} value={emailedAt && formatDateTime(emailedAt)} />
        {notes ? (
          <AppText selectable className="py-3">
            {notes}
          </AppText>
        ) : null}
      </ListGroup>
    </Section>
  );
}
