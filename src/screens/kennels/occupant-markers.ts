import type { IconName } from '@/components/shared/Icon';
import type { BoardKennel, OccupantMarker } from '@/services/api';
import type { Tone } from '@/theme/colors';

const MARKERS_BY_PRIORITY: OccupantMarker[] = ['hold', 'medication', 'adoptable'];

export const MARKER_SYMBOLS: Record<OccupantMarker, { icon: IconName; tone: Tone }> = {
  hold: { icon: 'time', tone: 'warning' },
  medication: { icon: 'medical', tone: 'tertiary' },
  adoptable: { icon: 'heart', tone: 'success' },
};

export function findKennelMarker({ occupants }: BoardKennel): OccupantMarker | undefined {
  return MARKERS_BY_PRIORITY.find((marker) => occupants.some((occupant) => occupant.marker === marker));
}
