import { createContext, use, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useScrollToView } from '@/hooks/useScrollToView';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from '@/services/device/keyboard';

/** Keeps a focused field and its message above the footer, which moves up with the keyboard. */
const FOCUSED_FIELD_CLEARANCE = 130;

/** The height at the bottom of the screen that the safe area and a floating button cover. */
export const BottomClearanceContext = createContext(0);

/** Scrolls a descendant of the screen's or sheet's scroll view into view. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface ScreenScrollViewProps {
  isRefreshable: boolean;
  /** Set to false for content that reaches the edges, such as a photo header. */
  isPadded?: boolean;
  /** Centres the content in a column. The margins beside it still scroll. */
  maxContentWidth?: number;
  onScroll?: (offsetY: number) => void;
  children: ReactNode;
}

export function ScreenScrollView({
  isRefreshable,
  isPadded = true,
  maxContentWidth,
  onScroll,
  children,
}: ScreenScrollViewProps) {
  const { gutter } = useLayout();
  const refreshProps = useRefreshControl();
  const paddingBottom = use(BottomClearanceContext) + 24;
  const { scrollViewRef, contentRef, scrollToView } = useScrollToView<KeyboardAwareScrollViewRef>();

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
      onScroll={onScroll && ((event) => onScroll(event.nativeEvent.contentOffset.y))}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      refreshControl={isRefreshable ? <RefreshControl {...refreshProps} /> : undefined}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[
          { flexGrow: 1, paddingBottom, width: '100%', maxWidth: maxContentWidth, alignSelf: 'center' },
          isPadded && { gap: 16, paddingTop: 16, paddingHorizontal: gutter },
        ]}
      >
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
