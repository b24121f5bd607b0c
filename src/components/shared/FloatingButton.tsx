import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_CLEARANCE, useSnackbarClearance } from '@/context/SnackbarContext';
import { useLayout } from '@/hooks/useLayout';
import { MaxFontScaleContext } from './AppText';
import { Button } from './Button';
import type { IconAction } from './IconButton';

const BOTTOM_MARGIN = 16;
const BUTTON_HEIGHT = 52;
const MAX_LABEL_SCALE = 1.2;

export const FLOATING_BUTTON_CLEARANCE = BOTTOM_MARGIN + BUTTON_HEIGHT;

export function FloatingButton({ action, hasTabBar }: { action: IconAction; hasTabBar: boolean }) {
  const { gutter } = useLayout();
  const insets = useSafeAreaInsets();
  useSnackbarClearance(FLOATING_BUTTON_CLEARANCE + (hasTabBar ? TAB_BAR_CLEARANCE : 0));
  return (
    <View
      className="absolute rounded-field"
      style={{
        right: gutter,
        bottom: BOTTOM_MARGIN + (hasTabBar ? 0 : insets.bottom),
        boxShadow: '0 6px 16px rgba(0, 0, 0, 0.22)',
      }}
    >
      <MaxFontScaleContext value={MAX_LABEL_SCALE}>
        <Button {...action} />
      </MaxFontScaleContext>
    </View>
  );
}
