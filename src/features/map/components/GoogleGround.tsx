import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  PROVIDER_GOOGLE,
  type Camera as NativeCamera,
  type LatLng,
  type Region,
} from 'react-native-maps';
import { NativeMarker } from '../../../shared/platform/NativeMarker';
import { useTileWatch } from '../hooks/useTileWatch';
import type { GoogleGroundProps } from '../types';
import { MAX_ZOOM, MIN_ZOOM, type Camera } from '../utils/camera';
import { DARK_MAP_STYLE } from '../utils/darkMapStyle';
import { project, TILE, unproject, type Point } from '../utils/projection';

const MIDDLE = { x: 0.5, y: 0.5 };

function latLngOf(point: Point): LatLng {
  const { lat, lng } = unproject(point);
  return { latitude: lat, longitude: lng };
}

function nativeCamera(camera: Camera): NativeCamera {
  return { center: latLngOf(camera), zoom: camera.zoom, heading: 0, pitch: 0 };
}

function cameraOf(region: Region, width: number): Camera {
  return {
    ...project({ lat: region.latitude, lng: region.longitude }),
    zoom: Math.log2((360 * width) / TILE / region.longitudeDelta),
  };
}

export function GoogleGround({
  camera,
  size,
  padding,
  marks,
  renderMark,
  onMove,
  onPress,
  onPressMark,
  onFailure,
}: GoogleGroundProps): ReactElement {
  const map = useRef<MapView>(null);
  const reported = useRef<Camera | null>(null);
  const [initial] = useState(() => nativeCamera(camera));
  const [ready, setReady] = useState(false);
  const onTiles = useTileWatch(onFailure);

  useEffect(() => {
    if (ready && camera !== reported.current) {
      map.current?.setCamera(nativeCamera(camera));
    }
  }, [ready, camera]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      mapPadding={padding}
      customMapStyle={DARK_MAP_STYLE}
      initialCamera={initial}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onMapLoaded={onTiles}
      onRegionChangeComplete={(region, { isGesture }) => {
        if (!isGesture) return;
        // The region is that of the padded area.
        const width = size.width - padding.left - padding.right;
        reported.current = cameraOf(region, width);
        onMove(reported.current);
      }}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action === 'marker-press') return;
        onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
    >
      {marks.map(mark => (
        <NativeMarker
          key={mark.key}
          coordinate={latLngOf(mark)}
          anchor={MIDDLE}
          onPress={() => onPressMark(mark)}
        >
          {renderMark(mark)}
        </NativeMarker>
      ))}
    </MapView>
  );
}
