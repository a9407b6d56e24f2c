import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { palette } from '../../../shared/constants/theme';
import { useTileWatch } from '../hooks/useTileWatch';
import type { GoogleGroundProps } from '../types';
import { MAX_ZOOM, MIN_ZOOM, type Camera } from '../utils/camera';
import { DARK_MAP_STYLE } from '../utils/darkMapStyle';
import { loadGoogleMaps, useKeyRefused } from '../utils/googleScript.web';
import { project, unproject, worldPixels } from '../utils/projection';
import { GoogleMark } from './GoogleMark.web';

const ABSOLUTE = { position: 'absolute' } as const;
const OPTIONS: google.maps.MapOptions = {
  styles: DARK_MAP_STYLE,
  backgroundColor: palette.plan,
  disableDefaultUI: true,
  clickableIcons: false,
  gestureHandling: 'greedy',
  isFractionalZoomEnabled: true,
  minZoom: MIN_ZOOM,
  maxZoom: MAX_ZOOM,
};

function cameraOf(map: google.maps.Map): Camera | null {
  const center = map.getCenter()?.toJSON();
  const zoom = map.getZoom();
  return center && zoom !== undefined ? { ...project(center), zoom } : null;
}

function alike(a: Camera, b: Camera): boolean {
  const pixels = Math.hypot(a.x - b.x, a.y - b.y) * worldPixels(a.zoom);
  return pixels < 1 && Math.abs(a.zoom - b.zoom) < 0.01;
}

export function GoogleGround({
  apiKey,
  camera,
  padding,
  marks,
  renderMark,
  onMove,
  onPress,
  onFailure,
}: GoogleGroundProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<google.maps.Map | null>(null);
  /** The camera last given to the map or heard from it. Neither side echoes the other. */
  const agreed = useRef(camera);
  const onTiles = useTileWatch(onFailure);
  const refused = useKeyRefused();

  useEffect(() => {
    if (refused) onFailure('key_refused');
  }, [refused, onFailure]);

  useEffect(() => {
    let wanted = true;
    loadGoogleMaps(apiKey)
      .then(({ Map }) => {
        if (!wanted || !container.current) return;
        const { zoom } = agreed.current;
        const center = unproject(agreed.current);
        setMap(new Map(container.current, { ...OPTIONS, center, zoom }));
      })
      .catch(() => wanted && onFailure('no_tiles'));
    return () => {
      wanted = false;
    };
  }, [apiKey, onFailure]);

  const moved = useEffectEvent((now: Camera | null) => {
    if (!now || alike(now, agreed.current)) return;
    agreed.current = now;
    onMove(now);
  });
  const clicked = useEffectEvent(({ latLng }: google.maps.MapMouseEvent) => {
    if (latLng) onPress?.(latLng.toJSON());
  });
  useEffect(() => {
    const listeners = map && [
      map.addListener('tilesloaded', onTiles),
      map.addListener('bounds_changed', () => moved(cameraOf(map))),
      map.addListener('click', clicked),
    ];
    return () => listeners?.forEach(listener => listener.remove());
  }, [map, onTiles]);

  useEffect(() => {
    if (camera === agreed.current) return;
    agreed.current = camera;
    map?.moveCamera({ center: unproject(camera), zoom: camera.zoom });
  }, [map, camera]);

  return (
    <>
      {/* The browser's map has no padding, so it ends where the padding begins. */}
      <div ref={container} style={{ ...ABSOLUTE, ...padding }} />
      {map &&
        marks.map(mark => (
          <GoogleMark key={mark.key} map={map} at={mark}>
            {renderMark(mark)}
          </GoogleMark>
        ))}
    </>
  );
}
