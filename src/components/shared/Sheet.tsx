import { NavigationContext, useIsFocused } from '@react-navigation/native';
import clsx from 'clsx';
import { use, useLayoutEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SessionContext } from '@/context/SessionContext';
import { useLayout } from '@/hooks/useLayout';
import { useSheetMotion } from '@/hooks/useSheetMotion';
import { t } from '@/i18n';
import { getFocusedInput, useKeyboardHeight } from '@/services/device/keyboard';
import { useModalKeyboard } from '@/services/device/modal-keyboard';
import { useScreenReaderLayer } from '@/services/device/screen-reader';
import { MAX_PINNED_FONT_SCALE } from '@/theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { PinnedButtonRow } from './PinnedButtonRow';
import { SheetScrollView } from './SheetScrollView';

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** An IconTile or AnimalPhoto beside the title. */
  leading?: ReactNode;
  /** Content that stays above the scrolling children, such as a SearchBar. */
  headerContent?: ReactNode;
  /** Buttons that stay below the scrolling children, in a row. Give each `isFlexible`. */
  footer?: ReactNode;
  /** Keeps the full height, for content whose length changes while the user types. */
  isTall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

function SheetPanel({
  title,
  subtitle,
  leading,
  headerContent,
  footer,
  isTall = false,
  onClose,
  children,
}: SheetProps) {
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const maxHeight = Math.min(760, useWindowDimensions().height - keyboardHeight - insets.top - 32);
  const { translateY, dragProps } = useSheetMotion(isWide ? 0 : maxHeight, onClose);
  const { layerProps, titleRef } = useScreenReaderLayer();
  const panelRef = useModalKeyboard(onClose);

  return (
    <Modal
      visible
      onDismiss={onClose}
      overlayAccessibilityLabel={t('common.dismiss')}
      style={{ justifyContent: isWide ? 'center' : 'flex-end', marginTop: 0, marginBottom: keyboardHeight }}
      contentContainerStyle={{
        // On iOS, Paper applies `maxWidth` to an inner view, which `alignSelf` does not centre.
        width: isWide ? 520 : '100%',
        alignSelf: 'center',
        borderRadius: 24,
        transform: [{ translateY }],
      }}
    >
      <View
        {...layerProps}
        ref={panelRef}
        role="dialog"
        aria-label={title}
        className={clsx('bg-surface', isWide ? 'rounded-sheet' : 'rounded-t-sheet')}
        style={{
          maxHeight,
          height: isTall ? maxHeight : undefined,
          paddingBottom: isWide || keyboardHeight > 0 ? 0 : insets.bottom,
        }}
      >
        <View
          {...(!isWide && dragProps)}
          className={clsx(
            'flex-row items-center gap-3 pb-3 pl-4 pr-2 web:touch-none',
            isWide ? 'pt-3' : 'pt-5',
          )}
        >
          {!isWide && (
            <View className="absolute left-0 right-0 top-1.5 items-center">
              <View className="h-1 w-9 rounded-full bg-input-border" />
            </View>
          )}
          {leading}
          <View className="flex-1">
            <AppText
              ref={titleRef}
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {headerContent ? <View className="gap-3 px-4 pb-3">{headerContent}</View> : null}
        <SheetScrollView>{children}</SheetScrollView>
        {footer ? (
          <View className="border-t border-border px-4">
            <PinnedButtonRow>{footer}</PinnedButtonRow>
          </View>
        ) : null}
      </View>
    </Modal>
  );
}

/**
 * A bottom sheet on a phone and a dialog on a wide window. It is open while it is rendered and its screen is focused.
 * Its children render in a portal: they receive the session and navigation, but no other context of the screen.
 */
export function Sheet(props: SheetProps) {
  const session = use(SessionContext);
  const navigation = use(NavigationContext);
  // Typing would otherwise continue in a field behind the sheet. The portal's content mounts after this effect.
  useLayoutEffect(() => {
    getFocusedInput()?.blur();
  }, []);
  if (!useIsFocused()) return null;
  return (
    <Portal>
      <SessionContext value={session}>
        <NavigationContext value={navigation}>
          <SheetPanel {...props} />
        </NavigationContext>
      </SessionContext>
    </Portal>
  );
}
