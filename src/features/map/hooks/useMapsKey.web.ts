import { useSettings } from '../../../shared/hooks';

export function useMapsKey(): string | null {
  return useSettings()?.mapsKey ?? null;
}
