import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';

interface ChipRowProps {
  /** The parent's horizontal padding, into which the scrolling line extends. */
  parentPadding?: number;
  children: ReactNode;
}

/** One scrolling line of chips on a phone. On a wide window they wrap, because a mouse cannot swipe. */
export function ChipRow({ parentPadding = 0, children }: ChipRowProps) {
  const { isWide } = useLayout();
  if (isWide) return <View className="shrink flex-row flex-wrap gap-2">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -parentPadding, flexGrow: 0 }}
      contentContainerStyle={{ paddingHorizontal: parentPadding, gap: 8 }}
    >
      {children}
    </ScrollView>
  );
}
