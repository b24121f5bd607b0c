import type { RefObject } from 'react';
import type { View } from 'react-native';

/** On a phone, Paper closes a modal with the back button, and the screen reader layer confines focus. */
export function useModalKeyboard(_onClose: () => void): RefObject<View | null> | undefined {
  return undefined;
}
