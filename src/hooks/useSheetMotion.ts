import { useEffect, useRef, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  Platform,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native';

const SLIDE_DURATION_MS = 240;
const DISMISS_DISTANCE = 80;

/** A browser scrolls the page to a field that takes the focus while it is outside the window. */
const IS_ANIMATED = Platform.OS !== 'web';

async function slideOpen(translateY: Animated.Value): Promise<void> {
  if (!IS_ANIMATED || (await AccessibilityInfo.isReduceMotionEnabled())) return translateY.setValue(0);
  Animated.timing(translateY, {
    toValue: 0,
    duration: SLIDE_DURATION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}

/** Slides a sheet up by `slideDistance` on mount. Dragging the view that has `dragProps` down calls `onDismiss`. */
export function useSheetMotion(slideDistance: number, onDismiss: () => void) {
  const [translateY] = useState(() => new Animated.Value(IS_ANIMATED ? slideDistance : 0));
  const dragStartY = useRef(0);

  useEffect(() => {
    void slideOpen(translateY);
  }, [translateY]);

  const getDragDistance = ({ nativeEvent }: GestureResponderEvent) =>
    Math.max(0, nativeEvent.pageY - dragStartY.current);

  const dragProps: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent }) {
      dragStartY.current = nativeEvent.pageY;
    },
    onResponderMove: (event) => translateY.setValue(getDragDistance(event)),
    onResponderRelease(event) {
      if (getDragDistance(event) > DISMISS_DISTANCE) onDismiss();
      // Also after `onDismiss`, which keeps a sheet with unsaved changes open.
      void slideOpen(translateY);
    },
    onResponderTerminate: () => void slideOpen(translateY),
  };

  return { translateY, dragProps };
}
