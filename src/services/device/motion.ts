import { AccessibilityInfo, type ScrollView } from 'react-native';

/** Scrolls with an animation unless the system's reduced-motion setting is on. */
export async function scrollToOffset(scrollView: ScrollView | null, offset: { x?: number; y?: number }) {
  const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
  scrollView?.scrollTo({ ...offset, animated: !isMotionReduced });
}
