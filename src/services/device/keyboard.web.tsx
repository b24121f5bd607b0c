import { ScrollView, type ScrollViewProps } from 'react-native';

// A browser itself moves the page so that the focused field stays above the on-screen keyboard.
export { Fragment as KeyboardProvider } from 'react';
export { View as KeyboardStickyView } from 'react-native';

/** `tabIndex` lets the arrow keys scroll content that has no control, such as a contract. */
export function KeyboardAwareScrollView(props: ScrollViewProps) {
  return <ScrollView tabIndex={0} {...props} />;
}

/** With 'on-drag', react-native-web blurs the search field on any scroll, also one caused by new results. */
export const LIST_KEYBOARD_DISMISS_MODE = 'none';

export function useKeyboardHeight(): number {
  return 0;
}

export function getFocusedInput(): null {
  return null;
}

export function focusNextField(): void {
  const visibleFields = [...document.querySelectorAll<HTMLElement>('input, textarea')].filter(
    (field) => field.offsetParent !== null,
  );
  visibleFields[visibleFields.findIndex((field) => field === document.activeElement) + 1]?.focus();
}
