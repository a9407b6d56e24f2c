import { buildConfig } from '../../../shared/platform/buildConfig';

/** The native map crashes without the key that it was built with, so the backend's is of no use here. */
export function useMapsKey(): string | null {
  return buildConfig.googleMapsKey;
}
