import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '@/context/ColorContext';
import type { ColorName } from '@/theme/colors';
import { AppText } from '../AppText';

const LARGE_RING_SIZE = 108;

interface RingChartProps {
  /** From 0 to 1. */
  fraction: number;
  /** The text in the centre. */
  label: string;
  size?: number;
  color?: ColorName;
}

export function RingChart({ fraction, label, size = LARGE_RING_SIZE, color = 'primary' }: RingChartProps) {
  const colors = useColors();
  const strokeWidth = size * 0.1;
  const centre = size / 2;
  const ringProps = { cx: centre, cy: centre, r: centre - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * ringProps.r;

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute">
        <Svg width={size} height={size}>
          <Circle {...ringProps} stroke={colors.neutralTint} />
          {fraction > 0 && (
            <Circle
              {...ringProps}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
              transform={`rotate(-90 ${centre} ${centre})`}
            />
          )}
        </Svg>
      </View>
      <AppText
        variant={size < LARGE_RING_SIZE ? 'badge' : 'figure'}
        weight="bold"
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </AppText>
    </View>
  );
}
