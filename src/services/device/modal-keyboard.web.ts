import { useEffect, useEffectEvent, useRef } from 'react';

const TABBABLE_SELECTOR = 'input, textarea, [tabindex="0"]';

/** The open modals' panels. Only the last one handles keys. */
const openPanels: HTMLElement[] = [];

function wrapFocus(event: KeyboardEvent, panel: HTMLElement) {
  const controls = [...panel.querySelectorAll<HTMLElement>(TABBABLE_SELECTOR)];
  if (event.shiftKey) controls.reverse();
  const focusedIndex = controls.findIndex((control) => control === document.activeElement);
  if (focusedIndex !== -1 && focusedIndex < controls.length - 1) return;
  event.preventDefault();
  controls[0]?.focus();
}

/** Returns a ref for a modal's panel, which then holds the focus, confines Tab and calls `onClose` on Escape. */
export function useModalKeyboard(onClose: () => void) {
  const panelRef = useRef<HTMLElement>(null);
  const handleKeyDown = useEffectEvent((event: KeyboardEvent, panel: HTMLElement) => {
    if (openPanels.at(-1) !== panel || event.isComposing) return;
    if (event.key === 'Escape') onClose();
    if (event.key === 'Tab') wrapFocus(event, panel);
  });

  useEffect(() => {
    const panel = panelRef.current;
    if (!panel) return;
    const previousElement = document.activeElement;
    const listener = (event: KeyboardEvent) => handleKeyDown(event, panel);
    openPanels.push(panel);
    panel.tabIndex = -1;
    panel.style.outline = 'none';
    if (!panel.contains(previousElement)) panel.focus({ preventScroll: true });
    // In the capture phase, because react-native-web's TextInput stops the propagation of key events.
    document.addEventListener('keydown', listener, true);

    return () => {
      document.removeEventListener('keydown', listener, true);
      openPanels.splice(openPanels.indexOf(panel), 1);
      const isFocusLost = document.activeElement === document.body;
      if (isFocusLost && previousElement instanceof HTMLElement)
        previousElement.focus({ preventScroll: true });
    };
  }, []);

  return panelRef;
}
