import { useEffect, useRef, useState, type RefObject } from 'react';
import {
  PanResponder,
  type GestureResponderEvent,
  type GestureResponderHandlers,
  type View,
} from 'react-native';
import type { GroundProps } from '../types';
import { placing, toWorld } from '../utils/camera';
import { unproject, type Point } from '../utils/projection';

/** A finger that moves less than this is tapping. */
export const TAP_SLOP = 6;

interface Hand extends Point {
  fingers: number;
  spread: number;
}

function handOf({ nativeEvent }: GestureResponderEvent, origin: Point): Hand {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2 - origin.x,
    y: (first.pageY + second.pageY) / 2 - origin.y,
    fingers: nativeEvent.touches.length,
    spread:
      Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) || 1,
  };
}

/** Keeps the spot under the fingers there while they drag and pinch. */
export function usePanAndPinch(
  surface: RefObject<View | null>,
  props: GroundProps,
): GestureResponderHandlers {
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });

  const [responder] = useState(() => {
    let origin: Point = { x: 0, y: 0 };
    let grip: { hand: Hand; spot: Point; zoom: number } | null = null;
    let pressed: Point = origin;
    let moved = false;

    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      // A drag that starts on a pin moves the plan too.
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        (moved ||= Math.hypot(dx, dy) > TAP_SLOP),
      onStartShouldSetPanResponderCapture: ({ nativeEvent }) => {
        surface.current?.measureInWindow((x, y) => (origin = { x, y }));
        moved = nativeEvent.touches.length > 1;
        pressed = { x: nativeEvent.locationX, y: nativeEvent.locationY };
        grip = null;
        return moved;
      },
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (event, { dx, dy }) => {
        const { camera, size, onMove } = latest.current;
        const hand = handOf(event, origin);
        moved ||= hand.fingers > 1 || Math.hypot(dx, dy) > TAP_SLOP;
        if (!moved) return;
        if (grip?.hand.fingers !== hand.fingers) {
          grip = { hand, spot: toWorld(hand, camera, size), zoom: camera.zoom };
        }
        const zoom = grip.zoom + Math.log2(hand.spread / grip.hand.spread);
        onMove(placing(grip.spot, hand, zoom, size));
      },
      onPanResponderRelease: () => {
        const { camera, size, onPress } = latest.current;
        if (!moved) onPress?.(unproject(toWorld(pressed, camera, size)));
      },
    });
  });
  return responder.panHandlers;
}
