import { useIsFocused } from '@react-navigation/native';
import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useKeyboardHeight } from '@/services/device/keyboard';
import { announceMessage } from '@/services/device/screen-reader';
import { MAX_PINNED_FONT_SCALE } from '@/theme/typography';

/** The height of the tab bar at its largest text size. */
export const TAB_BAR_CLEARANCE = 72;

const ACTION_PROPS = { maxFontSizeMultiplier: MAX_PINNED_FONT_SCALE, contentStyle: { minHeight: 44 } };

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

type ShowSnackbar = (message: string, action?: SnackbarAction) => void;

interface SnackbarMessage {
  id: number;
  text: string;
  action?: SnackbarAction;
}

/** Returns the function that removes the clearance. */
type AddClearance = (height: number) => () => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);
const ClearanceContext = createContext<AddClearance | null>(null);

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const [clearances, setClearances] = useState([{ height: TAB_BAR_CLEARANCE }]);
  const keyboardHeight = useKeyboardHeight();
  const { width: windowWidth } = useWindowDimensions();
  const showSnackbar = useCallback<ShowSnackbar>((text, action) => {
    // iOS has no live regions, on which Paper's Snackbar relies.
    if (Platform.OS === 'ios') announceMessage(text);
    setMessage((previous) => ({ id: (previous?.id ?? 0) + 1, text, action }));
  }, []);

  const addClearance = useCallback<AddClearance>((height) => {
    const clearance = { height };
    setClearances((current) => [...current, clearance]);
    return () => setClearances((current) => current.filter((other) => other !== clearance));
  }, []);
  const bottomOffset = keyboardHeight + Math.max(...clearances.map(({ height }) => height));

  /** Keeps a message, and its Undo, from following the user into the next screen or sheet. */
  function dismissOnTouch() {
    setMessage(null);
    // False leaves the touch to the control beneath it.
    return false;
  }

  return (
    <SnackbarContext value={showSnackbar}>
      <View className="flex-1" onStartShouldSetResponderCapture={dismissOnTouch}>
        <ClearanceContext value={addClearance}>{children}</ClearanceContext>
      </View>
      {message && (
        <Snackbar
          key={message.id}
          visible
          action={message.action && { ...message.action, ...ACTION_PROPS }}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          duration={message.action ? 6000 : 3500}
          onDismiss={() => setMessage(null)}
          wrapperStyle={[
            { bottom: bottomOffset, alignItems: 'center' },
            !message.action && { pointerEvents: 'none' },
          ]}
          style={{
            width: Math.min(480, windowWidth - 32),
            borderRadius: 14,
            pointerEvents: message.action ? 'auto' : 'none',
          }}
        >
          {message.text}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext, 'SnackbarProvider');
}

/** While the screen is focused, keeps the snackbar at least `height` above the bottom inset. */
export function useSnackbarClearance(height: number): void {
  const addClearance = useRequiredContext(ClearanceContext, 'SnackbarProvider');
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) return addClearance(height);
  }, [addClearance, height, isFocused]);
}
