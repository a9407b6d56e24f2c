/** Only a browser has a page whose language screen readers go by. */
export function usePageLanguage(): void {}
