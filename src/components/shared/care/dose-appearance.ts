import type { Dose, DoseStatus } from '@/services/api';
import type { TonedIcon } from '../IconTile';

const APPEARANCES: Record<DoseStatus, TonedIcon> = {
  due: { tone: 'tertiary', icon: 'medical' },
  given: { tone: 'success', icon: 'checkmark-circle' },
  skipped: { tone: 'neutral', icon: 'play-skip-forward-circle' },
  refused: { tone: 'warning', icon: 'close-circle' },
};

export function getDoseAppearance(dose: Dose): TonedIcon {
  return dose.isOverdue ? { tone: 'danger', icon: 'alert-circle' } : APPEARANCES[dose.status];
}
