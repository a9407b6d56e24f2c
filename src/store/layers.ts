import { useEffect, useId, useRef } from 'react';
import { create } from 'zustand';

interface Layer {
  id: string;
  close: () => void;
}

/** The dialogs and modal sheets that lie over the screen, lowest first. */
export const useLayers = create<{ layers: Layer[] }>(() => ({ layers: [] }));

/** Back closes the caller before anything beneath it. True while another lies on it. */
export function useLayer(close: () => void): boolean {
  const id = useId();
  const latest = useRef(close);
  useEffect(() => {
    latest.current = close;
  });
  useEffect(() => {
    const layer = { id, close: () => latest.current() };
    useLayers.setState(({ layers }) => ({ layers: [...layers, layer] }));
    return () =>
      useLayers.setState(({ layers }) => ({
        layers: layers.filter(each => each !== layer),
      }));
  }, [id]);
  return useLayers(({ layers }) => {
    const index = layers.findIndex(each => each.id === id);
    return index >= 0 && index < layers.length - 1;
  });
}

export function useIsModalOpen(): boolean {
  return useLayers(({ layers }) => layers.length > 0);
}

export function closeTopLayer(): void {
  useLayers.getState().layers.at(-1)?.close();
}
