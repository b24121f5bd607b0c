import { useEffect, useId, useRef, useSyncExternalStore } from 'react';
import { AccessibilityInfo, type Text, type ViewProps } from 'react-native';

/** In mount order. */
const layerIds = new Set<string>();
const listeners = new Set<() => void>();

function subscribeToLayers(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function notifyListeners(): void {
  for (const listener of listeners) listener();
}

/**
 * Confines VoiceOver and TalkBack to the last mounted layer: the app, a sheet or a dialog. Paper's modals do not.
 * Spread `layerProps` on the layer's root view. The text that has `titleRef` receives the focus on mount.
 */
export function useScreenReaderLayer() {
  const id = useId();
  const titleRef = useRef<Text>(null);
  const isCovered = useSyncExternalStore(subscribeToLayers, () => [...layerIds].slice(0, -1).includes(id));

  useEffect(() => {
    layerIds.add(id);
    notifyListeners();
    if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    return () => {
      layerIds.delete(id);
      notifyListeners();
    };
  }, [id]);

  const layerProps: ViewProps = {
    // A flattened view would reattach its native children whenever `isCovered` changes.
    collapsable: false,
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
  };
  return { layerProps, titleRef };
}

/** Speaks `message` after the current speech. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
