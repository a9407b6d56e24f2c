import { z } from 'zod';
import {
  barrierInput,
  DEFAULT_HOLD_SECONDS,
  DEFAULT_LEFT_OPEN_SECONDS,
  type Barrier,
  type BarrierInput,
  type PanicTarget,
} from '../../../../domain/barrier';
import { formatCoordinates, parseCoordinates } from './coordinates';

const coordinates = barrierInput.pick({ lat: true, lng: true });

export function placeOf(text: string): z.infer<typeof coordinates> | null {
  return coordinates.safeParse(parseCoordinates(text)).data ?? null;
}

/** Night and outputs have screens of their own, and a save here leaves them as they are. */
export const barrierForm = barrierInput
  .omit({ lat: true, lng: true, night: true, outputs: true, panicTarget: true })
  .extend({
    place: z
      .string()
      .refine(placeOf, 'Use latitude and longitude like 53.5412, 9.9841'),
    /** The panic target as JSON, which a choice can compare. */
    panic: z.string().nullable(),
  });
export type BarrierFormValues = z.infer<typeof barrierForm>;

export function panicChoice(target: PanicTarget): string {
  return JSON.stringify(target);
}

export function valuesOf(
  barrier: Barrier | undefined,
  controllerId: string,
): BarrierFormValues {
  return {
    controllerId: barrier?.controllerId ?? controllerId,
    channel: barrier?.channel ?? '',
    name: barrier?.name ?? '',
    type: barrier?.type ?? 'barrier',
    scheduleId: barrier?.scheduleId ?? null,
    holdSeconds: barrier?.holdSeconds ?? DEFAULT_HOLD_SECONDS,
    leftOpenSeconds: barrier
      ? barrier.leftOpenSeconds
      : DEFAULT_LEFT_OPEN_SECONDS,
    whenForced: barrier?.whenForced ?? null,
    whenOffline: barrier?.whenOffline ?? 'permissions',
    opensWindowsOffline: barrier?.opensWindowsOffline ?? false,
    loopExitOffline: barrier?.loopExitOffline ?? false,
    denialsCallDesk: barrier?.denialsCallDesk ?? true,
    escapeRoute: barrier?.escapeRoute ?? false,
    leavesSite: barrier?.leavesSite ?? false,
    place: barrier ? formatCoordinates(barrier) : '',
    panic: barrier?.panicTarget ? panicChoice(barrier.panicTarget) : null,
  };
}

export function inputOf({
  place,
  panic,
  ...rest
}: BarrierFormValues): Partial<BarrierInput> {
  return {
    ...rest,
    ...placeOf(place),
    panicTarget: panic ? (JSON.parse(panic) as PanicTarget) : null,
  };
}
