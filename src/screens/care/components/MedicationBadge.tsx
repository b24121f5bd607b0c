import { Badge } from '@/components/shared/Badge';
import { t } from '@/i18n';
import type { Medication, MedicationStatus } from '@/services/api';
import type { Tone } from '@/theme/colors';

const STATUS_TONES: Record<MedicationStatus, Tone> = {
  scheduled: 'info',
  active: 'tertiary',
  completed: 'success',
  replaced: 'neutral',
  stopped: 'neutral',
};

export function MedicationBadge({ medication: { status, isOverdue } }: { medication: Medication }) {
  if (isOverdue) return <Badge tone="danger" label={t('medications.dose.overdue')} />;
  return <Badge tone={STATUS_TONES[status]} label={t(`medications.status.${status}`)} />;
}
