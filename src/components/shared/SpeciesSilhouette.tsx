import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/context/ColorContext';
import type { Species } from '@/services/api';
import { Icon } from './Icon';

const OUTLINES: Partial<Record<Species, string>> = {
  dog: 'M24 9c-4 0-7 1-9 3-6-1-11 6-11 14 0 5 5 6 7 2l2-5v6c0 7 5 12 11 12s11-5 11-12v-6l2 5c2 4 7 3 7-2 0-8-5-15-11-14-2-2-5-3-9-3z',
  cat: 'M8 8c0-2 2-2 3-1l8 7c3-1 7-1 10 0l8-7c1-1 3-1 3 1v14c1 2 2 4 2 6 0 8-8 13-18 13S6 36 6 28c0-2 1-4 2-6z',
  rabbit:
    'M16 2c4 0 6 8 6 18h4c0-10 2-18 6-18s5 10 0 21c3 2 5 6 5 10 0 7-6 11-13 11s-13-4-13-11c0-4 2-8 5-10-5-11-4-21 0-21z',
  small_mammal:
    'M11 9c4 0 7 2 8 6 3-1 7-1 10 0 1-4 4-6 8-6 8 0 10 12 2 15 3 9-5 17-15 17S6 33 9 24C1 21 3 9 11 9z',
  bird: 'M31 8c4 0 7 2 8 6l7 3-7 3c1 11-6 19-17 19-9 0-16-6-20-16 7 3 16 2 20-7 1-5 5-8 9-8z',
  reptile: 'M21 13c8 0 13 5 15 11 0-8 10-8 10-2 0 4-4 9-11 10v5h-7v-4H15v4H8v-5l-6-1 4-3c1-9 7-15 15-15z',
  equine: 'M21 4l4 6c11 2 17 14 17 33H19c0-7 4-11 4-18l-6 3-4 5c-4 2-9-2-7-6l12-15z',
};

/** A neutral shape for an animal that has no photo. */
export function SpeciesSilhouette({ species, size }: { species: Species; size: number }) {
  const colors = useColors();
  const outline = OUTLINES[species];
  if (!outline) return <Icon name="paw" color="inputBorder" size={size * 0.85} />;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Path d={outline} fill={colors.inputBorder} />
    </Svg>
  );
}
