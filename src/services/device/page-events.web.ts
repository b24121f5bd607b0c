import { useEffect } from 'react';
import { hasUnsavedForm } from '@/services/unsaved-forms';

/** By key, the controls that it should press and that react-native-web leaves unhandled. */
const UNHANDLED_KEY_SELECTORS: Record<string, string> = {
  ' ': '[role=radio], [role=checkbox], [role=tab]',
  Enter: '[role=link]:not([href])',
};

function confirmUnload(event: BeforeUnloadEvent): void {
  if (hasUnsavedForm()) event.preventDefault();
}

function pressControlOnKey(event: KeyboardEvent): void {
  const { key, repeat, target } = event;
  const selector = UNHANDLED_KEY_SELECTORS[key];
  if (!selector || !(target instanceof HTMLElement) || !target.matches(selector)) return;
  event.preventDefault();
  if (!repeat) target.click();
}

/** Asks before a reload discards a changed form, and completes keyboard support. Mount it once. */
export function usePageEvents(): void {
  useEffect(() => {
    const controller = new AbortController();
    window.addEventListener('beforeunload', confirmUnload, { signal: controller.signal });
    window.addEventListener('keydown', pressControlOnKey, { capture: true, signal: controller.signal });
    return () => controller.abort();
  }, []);
}
