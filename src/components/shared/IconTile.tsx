import { View } from 'react-native';
import { useColors } from '@/context/ColorContext';
import type { Tone } from '@/theme/colors';
import { Icon, type IconName } from './Icon';

export interface TonedIcon {
  icon: IconName;
  tone: Tone;
}

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon in a tinted rounded square. */
export function IconTile({ icon, tone = 'success', size = 40 }: IconTileProps) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <Icon name={icon} color={tone} size={size / 2} />
    </View>
  );
}
