import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/hooks/useLayout';
import { KeyboardStickyView } from '@/services/device/keyboard';

/** A row of buttons that stays above the bottom inset and moves with the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const { gutter, hasLargeText } = useLayout();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
        <View
          className={clsx(
            'w-full max-w-[720px] flex-row gap-2.5 self-center py-3',
            hasLargeText && 'flex-wrap',
          )}
          style={{ paddingHorizontal: gutter }}
        >
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}
