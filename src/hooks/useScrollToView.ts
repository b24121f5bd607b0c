import { useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { scrollToOffset } from '@/services/device/motion';

const TOP_MARGIN = 16;

/** `scrollToView` scrolls a descendant of the view that has `contentRef` to the top of the scroll view. */
export function useScrollToView<ScrollViewRef extends ScrollView = ScrollView>() {
  const scrollViewRef = useRef<ScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollToOffset(scrollViewRef.current, { y: Math.max(0, top - TOP_MARGIN) }),
    );
  }, []);

  return { scrollViewRef, contentRef, scrollToView };
}
