import { createContext, useContext, useEffect, type RefObject } from 'react';

export const RedrawContext = createContext<RefObject<{
  redraw(): void;
} | null> | null>(null);

/** Android's Google map shows a picture of a marker's content, and takes no new one when only a colour or an icon changes. */
export function useMarkerRedraw(): void {
  const marker = useContext(RedrawContext);
  useEffect(() => marker?.current?.redraw());
}
