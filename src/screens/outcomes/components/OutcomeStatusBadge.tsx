import { Badge } from '@/components/shared/Badge';
import { t } from '@/i18n';
import type { OutcomeStatus, OutcomeSummary } from '@/services/api';
import type { Tone } from '@/theme/colors';

const STATUS_TONES: Record<OutcomeStatus, Tone> = {
  pending: 'warning',
  completed: 'success',
  cancelled: 'neutral',
  voided: 'danger',
};

export function OutcomeStatusBadge({ outcome }: { outcome: OutcomeSummary }) {
  if (outcome.isActiveFoster) return <Badge label={t('outcomes.views.fostering')} tone="tertiary" />;
  return <Badge label={t(`outcomes.status.${outcome.status}`)} tone={STATUS_TONES[outcome.status]} />;
}
