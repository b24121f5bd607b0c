import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';

/** A figure above its caption or badge, as a ListRow's `trailing`. With large text they share a line. */
export function RowFigure({ children }: { children: ReactNode }) {
  const { hasLargeText } = useLayout();
  return (
    <View
      className={hasLargeText ? 'max-w-full flex-row flex-wrap items-center gap-x-3' : 'items-end gap-0.5'}
    >
      {children}
    </View>
  );
}
