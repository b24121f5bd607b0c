import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Rect } from 'react-native-svg';
import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { AppText } from '@/components/shared/AppText';
import type { AnimalReference } from '@/services/api';
import { darkColors, lightColors } from '@/theme/colors';

const CONFETTI_WIDTH = 390;
const CONFETTI_HEIGHT = 236;
/** The header is dark in both themes, so the confetti keeps the same colours. */
const CONFETTI_COLORS = [
  lightColors.accent,
  lightColors.onHeader,
  darkColors.success,
  lightColors.dangerTint,
];
const CONFETTI_POSITIONS = [
  [16, 22],
  [26, 88],
  [44, 158],
  [66, 66],
  [142, 36],
  [44, 202],
  [82, 140],
  [86, 184],
  [186, 52],
  [182, 16],
  [102, 56],
  [260, 24],
  [318, 80],
  [222, 44],
  [280, 102],
  [286, 138],
  [360, 104],
  [372, 176],
  [320, 124],
  [344, 40],
  [336, 192],
  [76, 18],
  [298, 212],
  [92, 104],
] as const;

function Confetti() {
  return (
    <Svg width={CONFETTI_WIDTH} height={CONFETTI_HEIGHT}>
      {CONFETTI_POSITIONS.map(([x, y], index) => (
        <Rect
          key={index}
          width={7 + (index % 3) * 2}
          height={6 + (index % 2) * 2}
          rx={2.5}
          fill={CONFETTI_COLORS[index % CONFETTI_COLORS.length]}
          transform={`translate(${x} ${y}) rotate(${(index * 47) % 180})`}
        />
      ))}
    </Svg>
  );
}

export function CelebrationHeader({
  animal,
  title,
  subtitle,
}: {
  animal: AnimalReference;
  title: string;
  subtitle: string;
}) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="items-center overflow-hidden bg-header px-4 pb-14"
      style={{ paddingTop: insets.top + 8 }}
    >
      <View aria-hidden className="items-center justify-end">
        <Confetti />
        <View className="absolute rounded-full bg-on-header p-[5px]">
          <AnimalPhoto animal={animal} size={160} isRound />
        </View>
      </View>
      <AppText role="heading" variant="title" color="onHeader" className="mt-4 text-center">
        {title}
      </AppText>
      <AppText color="onHeaderMuted" className="mt-1 text-center">
        {subtitle}
      </AppText>
    </View>
  );
}
