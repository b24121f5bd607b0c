import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/hooks/useLayout';
import { KeyboardStickyView } from '@/services/device/keyboard';
import { PinnedButtonRow } from './PinnedButtonRow';

/** A row of buttons that stays above the bottom inset and moves with the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const { gutter } = useLayout();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
        <View className="w-full max-w-[720px] self-center" style={{ paddingHorizontal: gutter }}>
          <PinnedButtonRow>{children}</PinnedButtonRow>
        </View>
      </View>
    </KeyboardStickyView>
  );
}
