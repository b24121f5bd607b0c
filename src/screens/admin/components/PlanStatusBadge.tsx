import { Badge } from '@/components/shared/Badge';
import { t } from '@/i18n';
import type { Subscription } from '@/services/api';
import type { Tone } from '@/theme/colors';

export const PLAN_STATUS_TONES: Record<Subscription['planStatus'], Tone> = {
  trialing: 'info',
  active: 'success',
  past_due: 'danger',
  cancelled: 'neutral',
};

export function PlanStatusBadge({ planStatus }: Pick<Subscription, 'planStatus'>) {
  return <Badge label={t(`subscription.status.${planStatus}`)} tone={PLAN_STATUS_TONES[planStatus]} />;
}
