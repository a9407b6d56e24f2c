import { useEffect, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { between, type Camera } from '../utils/camera';

const FLIGHT_MS = 280;

export interface CameraControl {
  /** Where the camera is, or will be once its flight ends. */
  destination: () => Camera | null;
  jumpTo: (camera: Camera) => void;
  flyTo: (camera: Camera) => void;
}

/** Null until the view has been framed for the first time. */
export function useCamera(): [Camera | null, CameraControl] {
  const [camera, setCamera] = useState<Camera | null>(null);
  const still = useReducedMotion();
  const flight = useRef({ frame: 0, at: camera, to: camera }).current;

  const control = useMemo((): CameraControl => {
    const show = (next: Camera): void => {
      flight.at = next;
      setCamera(next);
    };
    const jumpTo = (to: Camera): void => {
      cancelAnimationFrame(flight.frame);
      flight.to = to;
      show(to);
    };
    const flyTo = (to: Camera): void => {
      const from = flight.at;
      if (to === flight.to) return;
      if (!from || still) return jumpTo(to);
      const start = Date.now();
      const step = (): void => {
        const share = (Date.now() - start) / FLIGHT_MS;
        if (share >= 1) return show(to);
        show(between(from, to, 1 - (1 - share) ** 3));
        flight.frame = requestAnimationFrame(step);
      };
      cancelAnimationFrame(flight.frame);
      flight.to = to;
      flight.frame = requestAnimationFrame(step);
    };
    return { destination: () => flight.to, jumpTo, flyTo };
  }, [flight, still]);

  useEffect(() => () => cancelAnimationFrame(flight.frame), [flight]);
  return [camera, control];
}
