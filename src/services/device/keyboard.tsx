import { TextInput, type HostInstance } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

export {
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

/** For a list below a search field, whose last rows the keyboard would cover. */
export const LIST_KEYBOARD_DISMISS_MODE = 'on-drag';

/** Returns the height of the window that the on-screen keyboard covers. */
export function useKeyboardHeight(): number {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}

export function getFocusedInput(): HostInstance | null {
  return TextInput.State.currentlyFocusedInput();
}

export function focusNextField(): void {
  KeyboardController.setFocusTo('next');
}
