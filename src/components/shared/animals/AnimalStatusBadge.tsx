import { t } from '@/i18n';
import type { AnimalStatus } from '@/services/api';
import type { Tone } from '@/theme/colors';
import { Badge } from '../Badge';

const STATUS_TONES: Record<AnimalStatus, Tone> = {
  in_care: 'info',
  adoptable: 'success',
  fostered: 'tertiary',
  adopted: 'neutral',
  transferred: 'neutral',
  returned: 'neutral',
  deceased: 'neutral',
  missing: 'danger',
  owned: 'neutral',
};

export function AnimalStatusBadge({ status }: { status: AnimalStatus }) {
  return <Badge label={t(`labels.animalStatus.${status}`)} tone={STATUS_TONES[status]} />;
}
