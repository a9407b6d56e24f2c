import { useEffect, useId, useRef } from 'react';
import { create } from 'zustand';

interface Layer {
  id: string;
  modal: boolean;
  close: () => void;
}

/** The dialogs and sheets that lie over the screen and are not in its address, lowest first. */
export const useLayers = create<{ layers: Layer[] }>(() => ({ layers: [] }));

/** Back closes the caller before anything beneath it. True while a modal layer lies on it. */
export function useLayer(close: () => void, modal: boolean): boolean {
  const id = useId();
  const latest = useRef(close);
  useEffect(() => {
    latest.current = close;
  });
  useEffect(() => {
    const layer = { id, modal, close: () => latest.current() };
    useLayers.setState(({ layers }) => ({ layers: [...layers, layer] }));
    return () =>
      useLayers.setState(({ layers }) => ({
        layers: layers.filter(each => each !== layer),
      }));
  }, [id, modal]);
  return useLayers(({ layers }) => {
    const index = layers.findIndex(each => each.id === id);
    return index >= 0 && layers.slice(index + 1).some(each => each.modal);
  });
}

export function useIsModalOpen(): boolean {
  return useLayers(({ layers }) => layers.some(each => each.modal));
}

export function closeTopLayer(): void {
  useLayers.getState().layers.at(-1)?.close();
}
