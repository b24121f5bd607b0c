import type { TonedIcon } from '@/components/shared/IconTile';
import type { BoardKennel, OccupantMarker } from '@/services/api';

const MARKERS_BY_PRIORITY: OccupantMarker[] = ['hold', 'medication', 'adoptable'];

export const MARKER_SYMBOLS: Record<OccupantMarker, TonedIcon> = {
  hold: { icon: 'time', tone: 'warning' },
  medication: { icon: 'medical', tone: 'tertiary' },
  adoptable: { icon: 'heart', tone: 'success' },
};

export function findKennelMarker({ occupants }: BoardKennel): OccupantMarker | undefined {
  return MARKERS_BY_PRIORITY.find((marker) => occupants.some((occupant) => occupant.marker === marker));
}
