import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, RoundButton } from '../../../shared/components';
import { palette, radii, space } from '../../../shared/constants/theme';
import { useCamera } from '../hooks/useCamera';
import { useListedBarriers } from '../hooks/useListedBarriers';
import { useMapsKey } from '../hooks/useMapsKey';
import { useSize } from '../hooks/useSize';
import type { MapFailure } from '../types';
import {
  fitting,
  isInClear,
  NO_INSETS,
  toScreen,
  zoomedAt,
} from '../utils/camera';
import { marksOf } from '../utils/framing';
import type { Mark } from '../utils/marks';
import { project, type Coordinates } from '../utils/projection';
import { BarrierPin } from './BarrierPin';
import { ClusterPin } from './ClusterPin';
import { Ground } from './Ground';
import { MARK_BOX } from './MarkFace';

const MARGIN = { top: 40, right: 40, bottom: 40, left: 40 };

interface Props {
  value: Coordinates | null;
  /** The barrier being placed, which is left out of the others. */
  barrierId?: string;
  onPick: (at: Coordinates) => void;
}

/** A small map to tap a place on, among the site's other barriers. */
export function PlacePicker({
  value,
  barrierId,
  onPick,
}: Props): ReactElement | null {
  const { t } = useTranslation('map');
  const [failure, setFailure] = useState<MapFailure | null>(null);
  const key = useMapsKey();
  const [size, onLayout] = useSize();
  const [camera, { destination, jumpTo, flyTo }] = useCamera();
  const listed = useListedBarriers();
  const others = useMemo(
    () => listed.filter(({ id }) => id !== barrierId),
    [listed, barrierId],
  );
  const marksInView = useMemo(() => marksOf(others), [others]);
  const { lat, lng } = value ?? {};
  const picked = useMemo(
    (): Mark[] =>
      lat === undefined || lng === undefined
        ? []
        : [{ key: '', members: [], label: null, ...project({ lat, lng }) }],
    [lat, lng],
  );

  useEffect(() => {
    if (!size) return;
    const present = destination();
    const showing =
      present &&
      picked.every(at =>
        isInClear(toScreen(at, present, size), size, NO_INSETS),
      );
    const points = picked.length > 0 ? picked : others.map(project);
    if (!showing) jumpTo(fitting(points, size, MARGIN, 18));
  }, [size, picked, others, destination, jumpTo]);

  const apiKey = failure ? null : key;
  // An empty grid gives nothing to aim at.
  if (!apiKey && !value && others.length === 0) return null;

  const renderMark = (mark: Mark): ReactElement => {
    const [first, second] = mark.members;
    if (second) return <ClusterPin mark={mark} />;
    return first ? (
      <BarrierPin id={first.id} spot={mark.label} selected={false} />
    ) : (
      <View style={styles.picked}>
        <Icon name="crosshairs-gps" size={36} color={palette.glow} />
      </View>
    );
  };
  const zoom = (steps: number): void => {
    if (!camera || !size) return;
    const middle = { x: size.width / 2, y: size.height / 2 };
    flyTo(zoomedAt(middle, steps, camera, size));
  };

  return (
    <View style={styles.frame} onLayout={onLayout}>
      {camera && size && (
        <Ground
          apiKey={apiKey}
          camera={camera}
          size={size}
          marks={[...marksInView(camera, size), ...picked]}
          renderMark={renderMark}
          onMove={jumpTo}
          onPress={onPick}
          onPressMark={() => undefined}
          onFailure={setFailure}
        />
      )}
      <View style={styles.zoom}>
        <RoundButton icon="plus" label={t('zoomIn')} onPress={() => zoom(1)} />
        <RoundButton
          icon="minus"
          label={t('zoomOut')}
          onPress={() => zoom(-1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 280,
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: palette.line,
  },
  picked: {
    ...MARK_BOX,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  zoom: { position: 'absolute', top: space.sm, right: space.sm, gap: space.sm },
});
