import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { PlanGroundProps } from '../types';
import { placing, zoomedAt, type Camera } from '../utils/camera';
import { TAP_SLOP } from './usePanAndPinch';

const WHEEL_PIXELS_PER_ZOOM = 240;
/** A trackpad's pinch arrives as a wheel with the control key, in far smaller steps. */
const PINCH_PIXELS_PER_ZOOM = 60;
/** In pixels, for one press of an arrow key. */
const STEP = { view: 80, pin: 4, pinWithShift: 40 };
const KEYS: Record<string, { x?: number; y?: number; zoom?: number }> = {
  ArrowLeft: { x: -1 },
  ArrowRight: { x: 1 },
  ArrowUp: { y: -1 },
  ArrowDown: { y: 1 },
  '+': { zoom: 1 },
  '=': { zoom: 1 },
  '-': { zoom: -1 },
};

/** The wheel zooms at the pointer; arrow keys pan, and plus and minus zoom. */
export function useWheelAndKeys(
  surface: RefObject<View | null>,
  props: PlanGroundProps,
): void {
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    // With `hidden`, focusing a pin at the edge would scroll the plan out from under its camera.
    Object.assign(element.style, {
      overflow: 'clip',
      touchAction: 'none',
      userSelect: 'none',
      cursor: 'grab',
      outlineOffset: '-2px',
    });
    const move = (camera: Camera): void => {
      latest.current = { ...latest.current, camera };
      latest.current.onMove(camera);
    };
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false, capture: true };

    const onWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const { camera, size } = latest.current;
      const { left, top } = element.getBoundingClientRect();
      const pointer = { x: event.clientX - left, y: event.clientY - top };
      const per = event.ctrlKey ? PINCH_PIXELS_PER_ZOOM : WHEEL_PIXELS_PER_ZOOM;
      move(zoomedAt(pointer, -event.deltaY / per, camera, size));
    };
    const onKey = (event: KeyboardEvent): void => {
      const key = KEYS[event.key];
      if (!key || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      const { camera, size, onArrowKey } = latest.current;
      const { x = 0, y = 0, zoom = 0 } = key;
      if (onArrowKey && zoom === 0) {
        const step = event.shiftKey ? STEP.pinWithShift : STEP.pin;
        return onArrowKey({ x: x * step, y: y * step });
      }
      const pixel = {
        x: size.width / 2 - x * STEP.view,
        y: size.height / 2 - y * STEP.view,
      };
      move(placing(camera, pixel, camera.zoom + zoom, size));
    };
    // A pin travels with the pointer that drags it, so the browser calls the drag a click.
    let down = { x: 0, y: 0 };
    const onClick = (event: MouseEvent): void => {
      const distance = Math.hypot(event.x - down.x, event.y - down.y);
      if (event.detail > 0 && distance > 2 * TAP_SLOP) event.stopPropagation();
    };

    // If a pressed pin took the focus from the plan, react-native-web would cancel the drag.
    const onMouseDown = (event: MouseEvent): void => {
      if (document.activeElement === element) event.preventDefault();
    };

    element.addEventListener('mousedown', onMouseDown, options);
    element.addEventListener('wheel', onWheel, options);
    element.addEventListener('keydown', onKey, options);
    element.addEventListener('pointerdown', event => (down = event), options);
    element.addEventListener('click', onClick, options);
    return () => listening.abort();
  }, [surface]);
}
