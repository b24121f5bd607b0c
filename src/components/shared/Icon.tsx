import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '@/context/ColorContext';
import type { ColorName } from '@/theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({ name, color = 'textMuted', size = 22 }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
