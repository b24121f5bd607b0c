import { createContext, useCallback, useState, type ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useKeyboardHeight } from '@/services/device/keyboard';
import { announceMessage } from '@/services/device/screen-reader';

/** Keeps the snackbar above the tab bar or a screen's pinned footer. */
const FOOTER_CLEARANCE = 80;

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

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const keyboardHeight = useKeyboardHeight();
  const { width: windowWidth } = useWindowDimensions();
  const showSnackbar = useCallback<ShowSnackbar>((text, action) => {
    // iOS has no live regions, on which Paper's Snackbar relies.
    if (Platform.OS === 'ios') announceMessage(text);
    setMessage((previous) => ({ id: (previous?.id ?? 0) + 1, text, action }));
  }, []);

  /** Keeps a message, and its Undo, from following the user into the next screen or sheet. */
  function dismissOnTouch() {
    setMessage(null);
    // False leaves the touch to the control beneath it.
    return false;
  }

  return (
    <SnackbarContext value={showSnackbar}>
      <View className="flex-1" onStartShouldSetResponderCapture={dismissOnTouch}>
        {children}
      </View>
      {message && (
        <Snackbar
          key={message.id}
          visible
          action={message.action}
          duration={message.action ? 6000 : 3500}
          onDismiss={() => setMessage(null)}
          wrapperStyle={[
            { bottom: FOOTER_CLEARANCE + keyboardHeight, alignItems: 'center' },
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
