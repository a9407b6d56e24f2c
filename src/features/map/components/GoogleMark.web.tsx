import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { unproject, type Point } from '../utils/projection';

/** An overlay, as Google's own markers take either no HTML or no JSON map style. */
export function GoogleMark({
  map,
  at,
  children,
}: {
  map: google.maps.Map;
  at: Point;
  children: ReactNode;
}): ReactElement {
  const [{ element, overlay }] = useState(() => {
    const holder = document.createElement('div');
    holder.style.cssText =
      'position: absolute; transform: translate(-50%, -50%); pointer-events: none';
    google.maps.OverlayView.preventMapHitsFrom(holder);
    const view = new google.maps.OverlayView();
    view.onAdd = () => view.getPanes()?.overlayMouseTarget.append(holder);
    view.onRemove = () => holder.remove();
    return { element: holder, overlay: view };
  });

  useEffect(() => {
    overlay.draw = () => {
      // There is no projection until the overlay is on the map.
      if (!element.isConnected) return;
      const pixel = overlay.getProjection().fromLatLngToDivPixel(unproject(at));
      element.style.left = `${pixel?.x}px`;
      element.style.top = `${pixel?.y}px`;
    };
    overlay.draw();
  }, [overlay, element, at]);

  useEffect(() => {
    overlay.setMap(map);
    return () => overlay.setMap(null);
  }, [overlay, map]);

  return createPortal(children, element);
}
