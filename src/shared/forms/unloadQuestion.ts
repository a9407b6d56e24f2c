/** Only a browser has a page that can be closed or reloaded. */
export function useUnloadQuestion(_unsaved: boolean): void {}
