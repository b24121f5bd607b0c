// A browser's screen reader follows the `dialog` and `alert` roles and `aria-live`.
export function useScreenReaderLayer() {
  return { layerProps: {}, titleRef: undefined };
}

export function announceMessage(): void {}
