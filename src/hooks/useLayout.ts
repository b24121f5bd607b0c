import { useWindowDimensions } from 'react-native';

const TABLET_MIN_WIDTH = 768;
const DESKTOP_MIN_WIDTH = 1024;

export function useLayout() {
  const { width } = useWindowDimensions();
  const isWide = width >= TABLET_MIN_WIDTH;
  return {
    /** True on a tablet and on a desktop. */
    isWide,
    isDesktop: width >= DESKTOP_MIN_WIDTH,
    gutter: isWide ? 32 : 16,
  };
}
