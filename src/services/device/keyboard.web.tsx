// A browser itself moves the page so that the focused field stays above the on-screen keyboard.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';

export function useKeyboardHeight(): number {
  return 0;
}

export function focusNextField(): void {
  const visibleFields = [...document.querySelectorAll<HTMLElement>('input, textarea')].filter(
    (field) => field.offsetParent !== null,
  );
  visibleFields[visibleFields.findIndex((field) => field === document.activeElement) + 1]?.focus();
}
