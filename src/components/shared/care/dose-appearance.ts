import type { Dose, DoseStatus } from '@/services/api';
import type { Tone } from '@/theme/colors';
import type { IconName } from '../Icon';

interface DoseAppearance {
  tone: Tone;
  icon: IconName;
}

const APPEARANCES: Record<DoseStatus, DoseAppearance> = {
  due: { tone: 'tertiary', icon: 'medical' },
  given: { tone: 'success', icon: 'checkmark-circle' },
  skipped: { tone: 'neutral', icon: 'play-skip-forward-circle' },
  refused: { tone: 'warning', icon: 'close-circle' },
};

export function getDoseAppearance(dose: Dose): DoseAppearance {
  return dose.isOverdue ? { tone: 'danger', icon: 'alert-circle' } : APPEARANCES[dose.status];
}
