import clsx from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSnackbarClearance } from '@/context/SnackbarContext';
import { useLayout } from '@/hooks/useLayout';
import { MAX_PINNED_FONT_SCALE } from '@/theme/typography';
import { MaxFontScaleContext } from './AppText';

/** The buttons at the bottom of a screen or sheet. The snackbar appears above them. */
export function PinnedButtonRow({ children }: { children: ReactNode }) {
  const { hasLargeText } = useLayout();
  const [height, setHeight] = useState(0);
  useSnackbarClearance(height);
  return (
    <View
      className={clsx('flex-row gap-2.5 py-3', hasLargeText && 'flex-wrap')}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}
