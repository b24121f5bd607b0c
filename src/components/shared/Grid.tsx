import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

const GAP = 10;

/** Lays out a few children in equal columns. A child with the `grow` class fills the height of its row. */
export function Grid({ columnCount, children }: { columnCount: number; children: ReactNode }) {
  const cells = Children.toArray(children).filter(isValidElement);
  return (
    <View className="flex-row flex-wrap" style={{ margin: -GAP / 2 }}>
      {cells.map((cell) => (
        // Rounded down, because widths that sum to slightly over 100% wrap early.
        <View
          key={cell.key}
          style={{ width: `${Math.floor(10_000 / columnCount) / 100}%`, padding: GAP / 2 }}
        >
          {cell}
        </View>
      ))}
    </View>
  );
}
