import {
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../../../domain/plan';
import { RoundButton } from '../../../shared/components';
import { palette, radii, space } from '../../../shared/constants/theme';
import { useSiteCamera } from '../hooks/useSiteCamera';
import { useSize } from '../hooks/useSize';
import { isInClear, placing, toScreen, clearCentre } from '../utils/camera';
import { NO_FILTERS, type Listed } from '../utils/filters';
import { marksOf } from '../utils/framing';
import { LABEL_SPOTS } from '../utils/labels';
import { markOf, type Mark } from '../utils/marks';
import { placeAt, placedOn, pointOn, type PlanFrame } from '../utils/planFrame';
import { project, worldPixels, type Point } from '../utils/projection';
import { ClusterPin } from './ClusterPin';
import { Ground } from './Ground';
import { MovablePin } from './MovablePin';

const EDGES = { top: 48, right: 64, bottom: 56, left: 48 };
const NO_MARKS = (): Mark[] => [];

export interface PlacingControl {
  /** Brings a barrier into view, or into the middle of the view if it is not on this plan yet, and hands it the arrow keys. */
  take: (barrier: Listed) => void;
  /** Moves the selected barrier by so many pixels. */
  nudge: (pixels: Point) => void;
}

interface Props {
  ref: Ref<PlacingControl>;
  frame: PlanFrame;
  barriers: readonly Listed[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
  onMove: (id: string, place: Place) => void;
}

/** A plan whose pins can be dragged. The selected one also follows a tap and the arrow keys. */
export function PlacingCanvas({
  ref,
  frame,
  barriers,
  selectedId,
  onSelect,
  onMove,
}: Props): ReactElement {
  const { t } = useTranslation('map');
  const [size, onLayout] = useSize();
  const surface = useRef<View>(null);
  // Framed by the plan alone, so that moving a pin never moves the view.
  const [camera, control] = useSiteCamera(
    useMemo(
      () => ({
        frame,
        size,
        places: [],
        filters: NO_FILTERS,
        marksInView: NO_MARKS,
        selectedId: undefined,
        insets: EDGES,
        cramped: false,
      }),
      [frame, size],
    ),
  );
  const placed = useMemo(() => placedOn(frame, barriers), [frame, barriers]);
  const selected = placed.find(({ id }) => id === selectedId);
  const marksInView = useMemo(
    () => marksOf(placed.filter(({ id }) => id !== selectedId)),
    [placed, selectedId],
  );
  const [dragged, setDragged] = useState<{ key: string; at: Point }>();

  const shifted = (from: Point, pixels: Point): Place => {
    const scale = worldPixels(camera?.zoom ?? 0);
    return placeAt(frame, {
      x: from.x + pixels.x / scale,
      y: from.y + pixels.y / scale,
    });
  };
  const nudge = (pixels: Point): void => {
    if (selected) onMove(selected.id, shifted(project(selected), pixels));
  };
  useImperativeHandle(ref, () => ({
    nudge,
    take: ({ id, place }) => {
      if (!camera || !size) return;
      const isHere = place?.planId === frame.plan.id;
      const at = isHere ? place : placeAt(frame, camera);
      if (!isHere) onMove(id, at);
      const point = pointOn(frame, at);
      if (!isInClear(toScreen(point, camera, size), size, EDGES))
        control.moveByHand(
          placing(point, clearCentre(size, EDGES), camera.zoom, size),
        );
      onSelect(id);
      surface.current?.focus();
    },
  }));

  const renderMark = (mark: Mark): ReactElement => {
    const [only, another] = mark.members;
    if (!only || another)
      return <ClusterPin mark={mark} onPress={control.openCluster} />;
    return (
      <MovablePin
        id={only.id}
        spot={mark.label}
        selected={only.id === selectedId}
        onSelect={onSelect}
        onGrab={() => (pixels, dropped) => {
          const place = shifted(mark, pixels);
          setDragged(
            dropped ? undefined : { key: mark.key, at: pointOn(frame, place) },
          );
          if (dropped) onMove(only.id, place);
        }}
      />
    );
  };
  // The selected pin is in no cluster, and stands exactly on its place.
  const own = selected
    ? [{ ...markOf([selected], project(selected)), label: LABEL_SPOTS[0] }]
    : [];

  return (
    <View testID="placing-canvas" style={styles.canvas} onLayout={onLayout}>
      {camera && size && (
        <Ground
          apiKey={null}
          surface={surface}
          frame={frame}
          camera={camera}
          size={size}
          marks={[...marksInView(camera, size), ...own].map(mark =>
            mark.key === dragged?.key ? { ...mark, ...dragged.at } : mark,
          )}
          renderMark={renderMark}
          onMove={control.moveByHand}
          onPress={at =>
            selected && onMove(selected.id, placeAt(frame, project(at)))
          }
          onArrowKey={selected && nudge}
          onPressMark={() => undefined}
          onFailure={() => undefined}
        />
      )}
      <View style={styles.tools}>
        <RoundButton
          icon="plus"
          label={t('zoomIn')}
          onPress={() => control.zoomBy(1)}
        />
        <RoundButton
          icon="minus"
          label={t('zoomOut')}
          onPress={() => control.zoomBy(-1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: palette.line,
  },
  tools: { position: 'absolute', top: space.sm, right: space.sm, gap: 10 },
});
