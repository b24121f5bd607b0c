import { t } from '@/i18n';
import type { InvoiceSummary } from '@/services/api';
import type { Tone } from '@/theme/colors';
import { Badge } from '../Badge';

const STATUS_TONES = {
  draft: 'neutral',
  sent: 'info',
  partPaid: 'warning',
  overdue: 'danger',
  paid: 'success',
  refunded: 'tertiary',
  void: 'neutral',
} satisfies Record<string, Tone>;

function getDisplayStatus({
  status,
  isOverdue,
  paidCents,
  refundedCents,
}: InvoiceSummary): keyof typeof STATUS_TONES {
  if (isOverdue) return 'overdue';
  if (status === 'sent' && paidCents > 0) return 'partPaid';
  if (status === 'paid' && refundedCents > 0 && refundedCents === paidCents) return 'refunded';
  return status;
}

export function InvoiceStatusBadge({ invoice }: { invoice: InvoiceSummary }) {
  const status = getDisplayStatus(invoice);
  return <Badge label={t(`invoices.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
