/// <reference types="google.maps" />
import { importLibrary, setOptions } from '@googlemaps/js-api-loader';
import { create } from 'zustand';

declare global {
  interface Window {
    gm_authFailure?: () => void;
  }
}

/** Google reports a refused key once a page, through a global callback. */
export const useKeyRefused = create(() => false);

let configured = false;

/** The script loads once a page, with the first key. A load that failed is tried again. */
export function loadGoogleMaps(key: string): Promise<google.maps.MapsLibrary> {
  if (!configured) {
    configured = true;
    window.gm_authFailure = () => useKeyRefused.setState(true, true);
    setOptions({ key, v: 'quarterly' });
  }
  return importLibrary('maps');
}
