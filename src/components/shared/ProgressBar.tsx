import { View } from 'react-native';
import { useColors } from '@/context/ColorContext';
import type { ColorName } from '@/theme/colors';
import { AppText } from './AppText';

interface ProgressBarProps {
  value: number;
  total: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** A decorative bar. Show the same figures as text beside it. */
export function ProgressBar({
  value,
  total,
  color = 'primary',
  trackColor = 'neutralTint',
}: ProgressBarProps) {
  const colors = useColors();
  const percentage = total > 0 ? Math.min(100, Math.max(0, (value / total) * 100)) : 0;
  return (
    <View
      aria-hidden
      className="h-1.5 overflow-hidden rounded-full"
      style={{ backgroundColor: colors[trackColor] }}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percentage}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}

interface HeaderProgressProps extends Pick<ProgressBarProps, 'value' | 'total'> {
  startLabel: string;
  endLabel?: string;
}

/** Progress as a screen's `headerContent`. */
export function HeaderProgress({ value, total, startLabel, endLabel }: HeaderProgressProps) {
  return (
    <View className="gap-2">
      <ProgressBar value={value} total={total} color="accent" trackColor="headerControl" />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <AppText color="onHeaderMuted">{startLabel}</AppText>
        <AppText color="onHeaderMuted">{endLabel}</AppText>
      </View>
    </View>
  );
}
