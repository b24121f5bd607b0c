/** Only a browser has page events. */
export function usePageEvents(): void {}
