import { useSyncExternalStore } from 'react';

function listen(event: 'online' | 'offline', listener: () => void): () => void {
  addEventListener(event, listener);
  return () => removeEventListener(event, listener);
}

function onChange(listener: () => void): () => void {
  const stops = [listen('online', listener), listen('offline', listener)];
  return () => stops.forEach(stop => stop());
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onChange, () => navigator.onLine);
}

export function onBackOnline(listener: () => void): () => void {
  return listen('online', listener);
}
