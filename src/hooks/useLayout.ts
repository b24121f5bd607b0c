import { useWindowDimensions } from 'react-native';

const TABLET_MIN_WIDTH = 768;
const DESKTOP_MIN_WIDTH = 1024;
const LARGE_TEXT_MIN_SCALE = 1.3;

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= TABLET_MIN_WIDTH;
  return {
    /** True on a tablet and on a desktop. */
    isWide,
    isDesktop: width >= DESKTOP_MIN_WIDTH,
    /** True on a phone whose text size leaves no space for content side by side. */
    hasLargeText: !isWide && fontScale >= LARGE_TEXT_MIN_SCALE,
    gutter: isWide ? 32 : 16,
  };
}
