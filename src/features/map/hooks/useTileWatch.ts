import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { SECOND } from '../../../../domain/time';
import type { MapFailure } from '../types';

const TILES_WITHIN_MS = 10 * SECOND;

/** Google reports no error when its tiles fail. Returns what to call once they have loaded. */
export function useTileWatch(
  onFailure: (failure: MapFailure) => void,
): () => void {
  const [loaded, setLoaded] = useState(false);
  const focused = useIsFocused();
  useEffect(() => {
    // A map that nobody can see loads no tiles.
    if (loaded || !focused) return undefined;
    const timer = setInterval(() => {
      if (AppState.currentState === 'active') onFailure('no_tiles');
    }, TILES_WITHIN_MS);
    return () => clearInterval(timer);
  }, [loaded, focused, onFailure]);
  return useCallback(() => setLoaded(true), []);
}
