import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../../../shared/constants/theme';
import { usePanAndPinch } from '../hooks/usePanAndPinch';
import { useWheelAndKeys } from '../hooks/useWheelAndKeys';
import type { PlanGroundProps } from '../types';
import { toScreen, type Camera } from '../utils/camera';
import type { Size } from '../utils/projection';
import { MARK_BOX } from './MarkFace';
import { PlanPicture } from './PlanPicture';

const SMALLEST_SQUARE = 32;

function gridPath(camera: Camera, size: Size): string {
  const square = SMALLEST_SQUARE * 2 ** (camera.zoom % 1);
  const corner = toScreen({ x: 0, y: 0 }, camera, size);
  let path = '';
  for (let x = corner.x % square; x < size.width; x += square) {
    path += `M${Math.round(x) + 0.5} 0V${size.height}`;
  }
  for (let y = corner.y % square; y < size.height; y += square) {
    path += `M0 ${Math.round(y) + 0.5}H${size.width}`;
  }
  return path;
}

/** The ground that the app draws itself: one of the site's plans, or a grid where there is no Google key. */
export function PlanGround(props: PlanGroundProps): ReactElement {
  const { frame, camera, size, marks, renderMark } = props;
  const { t } = useTranslation('map');
  const ownSurface = useRef<View>(null);
  const surface = props.surface ?? ownSurface;
  const handlers = usePanAndPinch(surface, props);
  useWheelAndKeys(surface, props);

  return (
    <View
      ref={surface}
      role="group"
      aria-label={t(props.onArrowKey ? 'plans:placing.surface' : 'plan')}
      tabIndex={0}
      style={styles.plan}
      {...handlers}
    >
      {frame ? (
        <PlanPicture frame={frame} camera={camera} size={size} />
      ) : (
        <View aria-hidden style={styles.grid}>
          <Svg width={size.width} height={size.height}>
            <Path d={gridPath(camera, size)} stroke={palette.planGrid} />
          </Svg>
        </View>
      )}
      {marks.map(mark => {
        const { x, y } = toScreen(mark, camera, size);
        const transform = [
          { translateX: Math.round(x - MARK_BOX.width / 2) },
          { translateY: Math.round(y - MARK_BOX.height / 2) },
        ];
        return (
          <View key={mark.key} style={[styles.mark, { transform }]}>
            {renderMark(mark)}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plan: { flex: 1, overflow: 'hidden', backgroundColor: palette.plan },
  grid: { position: 'absolute', pointerEvents: 'none' },
  mark: {
    ...MARK_BOX,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
