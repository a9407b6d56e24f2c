import { useRef, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Marker, type MapMarker, type MapMarkerProps } from 'react-native-maps';
import { RedrawContext } from './markerRedraw';

/** A Google marker that shows its children, also as they change. */
export function NativeMarker({
  children,
  ...rest
}: MapMarkerProps): ReactElement {
  const marker = useRef<MapMarker>(null);
  return (
    <Marker ref={marker} {...rest}>
      {/* The marker measures its first native child, so React Native must not optimise that away. */}
      <View collapsable={false}>
        <RedrawContext value={Platform.OS === 'android' ? marker : null}>
          {children}
        </RedrawContext>
      </View>
    </Marker>
  );
}
