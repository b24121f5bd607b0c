import { createContext, use, type ReactNode } from 'react';
import { RefreshControl, View, type ViewStyle } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useScrollToView } from '@/hooks/useScrollToView';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from '@/services/device/keyboard';

/** Keeps a focused field and its message above the footer, which moves up with the keyboard. */
const FOCUSED_FIELD_CLEARANCE = 130;

/** The height at the bottom of the screen that the safe area and a floating button cover. */
export const BottomClearanceContext = createContext(0);

/** The style that centres content in the screen's column. Apply it inside a scroll view, so that the margins scroll too. */
export const ColumnStyleContext = createContext<ViewStyle>({});

/** Scrolls a descendant of the screen's or sheet's scroll view into view. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface ScreenScrollViewProps {
  isRefreshable: boolean;
  /** Set to false for content that reaches the edges, such as a photo header. */
  isPadded?: boolean;
  onScroll?: (offsetY: number) => void;
  children: ReactNode;
}

export function ScreenScrollView({
  isRefreshable,
  isPadded = true,
  onScroll,
  children,
}: ScreenScrollViewProps) {
  const { gutter } = useLayout();
  const refreshProps = useRefreshControl();
  const columnStyle = use(ColumnStyleContext);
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
          columnStyle,
          { flexGrow: 1, paddingBottom },
          isPadded && { gap: 16, paddingTop: 16, paddingHorizontal: gutter },
        ]}
      >
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
