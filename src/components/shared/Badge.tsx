import { View } from 'react-native';
import { useColors } from '@/context/ColorContext';
import type { Tone } from '@/theme/colors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-field px-2.5 py-1"
      style={{ backgroundColor }}
    >
      {icon && <Icon name={icon} color={tone} size={13} />}
      <AppText variant="badge" color={tone} numberOfLines={2} maxFontSizeMultiplier={1.5} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
