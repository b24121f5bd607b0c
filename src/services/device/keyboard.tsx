import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

export {
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

/** Returns the height of the window that the on-screen keyboard covers. */
export function useKeyboardHeight(): number {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}

export function focusNextField(): void {
  KeyboardController.setFocusTo('next');
}
