import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCoveredDepth } from '../../../store/sheetCover';
import type { GoogleGroundProps } from '../types';
import { NO_INSETS, placing, clearCentre, toWorld } from '../utils/camera';
import type { Camera, Insets } from '../utils/camera';
import { GoogleGround } from './GoogleGround';

/** In a lower strip, Google's logo would lie under the search and the filters. */
const LEAST_HEIGHT = 150;

interface Props extends Omit<GoogleGroundProps, 'padding'> {
  /** For a map that fills the screen: what the screen's own panel takes from the right. */
  panelWidth?: number;
}

function usePadding(panelWidth: number | undefined): Insets {
  const navigationBar = useSafeAreaInsets().bottom;
  const left = useCoveredDepth('left');
  const right = useCoveredDepth('right');
  const bottom = useCoveredDepth('bottom');
  return useMemo(
    () =>
      panelWidth === undefined
        ? NO_INSETS
        : {
            top: 0,
            left,
            right: Math.max(right, panelWidth),
            bottom: Math.max(bottom, navigationBar),
          },
    [panelWidth, left, right, bottom, navigationBar],
  );
}

/**
 * Google's terms forbid covering its logo and credits, so its map is padded by whatever sheets and the navigation
 * bar cover. Google then centres on the rest, while our camera stays centred on the whole view.
 */
export function PaddedGoogleGround({
  panelWidth,
  camera,
  size,
  onMove,
  ...props
}: Props): ReactElement {
  const wanted = usePadding(panelWidth);
  const hidden =
    size.height - wanted.bottom < LEAST_HEIGHT ||
    size.width <= wanted.left + wanted.right;
  const padding = hidden ? NO_INSETS : wanted;
  const centre = useMemo(() => clearCentre(size, padding), [size, padding]);
  /** Google's own move goes back to it as the same object, which it knows not to follow. */
  const lastMove = useRef<{ ours: Camera; theirs: Camera; centre: unknown }>(
    null,
  );
  const theirs = useMemo(
    () =>
      lastMove.current?.ours === camera && lastMove.current.centre === centre
        ? lastMove.current.theirs
        : { ...toWorld(centre, camera, size), zoom: camera.zoom },
    [centre, camera, size],
  );
  return (
    <View style={[styles.fill, hidden && styles.hidden]}>
      <GoogleGround
        {...props}
        size={size}
        padding={padding}
        camera={theirs}
        onMove={moved => {
          const ours = placing(moved, centre, moved.zoom, size);
          lastMove.current = { ours, theirs: moved, centre };
          onMove(ours);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
