import { useEffect } from 'react';
import { hasUnsavedForm } from '@/services/unsaved-forms';

function confirmUnload(event: BeforeUnloadEvent): void {
  if (hasUnsavedForm()) event.preventDefault();
}

/** react-native-web handles the space bar only for buttons. */
function pressChoiceOnSpace(event: KeyboardEvent): void {
  const { key, repeat, target } = event;
  if (key !== ' ' || !(target instanceof HTMLElement)) return;
  if (!target.matches('[role=radio], [role=checkbox], [role=tab]')) return;
  event.preventDefault();
  if (!repeat) target.click();
}

/** Asks before a reload discards a changed form, and lets the space bar select a choice. Mount it once. */
export function usePageEvents(): void {
  useEffect(() => {
    const controller = new AbortController();
    window.addEventListener('beforeunload', confirmUnload, { signal: controller.signal });
    window.addEventListener('keydown', pressChoiceOnSpace, { signal: controller.signal });
    return () => controller.abort();
  }, []);
}
