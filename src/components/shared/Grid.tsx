import { Children, isValidElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE } from '@/theme/typography';

const GAP = 10;

/** Reduces `columnCount` in proportion to the system's text size. */
export function useScaledColumnCount(columnCount: number): number {
  const { fontScale } = useWindowDimensions();
  return Math.max(1, Math.round(columnCount / Math.min(MAX_FONT_SCALE, Math.max(1, fontScale))));
}

/** Lays out a few children in equal columns. A child with the `grow` class fills the height of its row. */
export function Grid({ columnCount, children }: { columnCount: number; children: ReactNode }) {
  const scaledColumnCount = useScaledColumnCount(columnCount);
  const cells = Children.toArray(children).filter(isValidElement);
  return (
    <View className="flex-row flex-wrap" style={{ margin: -GAP / 2 }}>
      {cells.map((cell) => (
        // Rounded down, because widths that sum to slightly over 100% wrap early.
        <View
          key={cell.key}
          style={{ width: `${Math.floor(10_000 / scaledColumnCount) / 100}%`, padding: GAP / 2 }}
        >
          {cell}
        </View>
      ))}
    </View>
  );
}
