import { useEffect, useRef, useState, type ReactElement } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';
import { TAP_SLOP } from '../hooks/usePanAndPinch';
import type { LabelSpot } from '../utils/labels';
import type { Point } from '../utils/projection';
import { BarrierPin } from './BarrierPin';

interface Props {
  id: string;
  spot: LabelSpot | null;
  selected: boolean;
  onSelect: (id: string) => void;
  /** The pin is taken hold of. Returns what to tell of the pixels that it has been dragged since. */
  onGrab: () => (pixels: Point, dropped: boolean) => void;
}

export function MovablePin({ onGrab, ...pin }: Props): ReactElement {
  const latest = useRef({ onGrab, ...pin });
  useEffect(() => {
    latest.current = { onGrab, ...pin };
  });
  const [responder] = useState(() => {
    let drag: ReturnType<Props['onGrab']> | undefined;
    let moved = false;
    const end = (_: unknown, { dx, dy }: { dx: number; dy: number }): void => {
      if (moved) drag?.({ x: dx, y: dy }, true);
      latest.current.onSelect(latest.current.id);
    };
    return PanResponder.create({
      onStartShouldSetPanResponderCapture: () => true,
      // Otherwise the plan would take the drag over, and move with it.
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => {
        moved = false;
        drag = latest.current.onGrab();
      },
      onPanResponderMove: (_, { dx, dy }) => {
        moved ||= Math.hypot(dx, dy) > TAP_SLOP;
        if (moved) drag?.({ x: dx, y: dy }, false);
      },
      onPanResponderRelease: end,
      onPanResponderTerminate: end,
    });
  });
  return (
    <View style={styles.through} {...responder.panHandlers}>
      <BarrierPin {...pin} />
    </View>
  );
}

const styles = StyleSheet.create({ through: { pointerEvents: 'box-none' } });
