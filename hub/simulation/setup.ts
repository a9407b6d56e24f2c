import type { BarrierType } from '../../domain/barrier';
import type { Position } from '../../domain/vocabulary';
import type { Camera, RelayName, SensorName } from '../wiring';

/** The ways in which a simulated operator can be wired. */
export const DRIVES = {
  open_close: ['open', 'close', 'inhibit'],
  step: ['step'],
  hold: ['hold'],
  counting: ['open', 'hold'],
} as const satisfies Record<string, readonly RelayName[]>;

export interface SimulatedSetup {
  type?: BarrierType;
  /** Named outputs; `night` is always there. */
  outputs?: readonly string[];
  travelMs?: number;
  /** A safety loop. Doors and turnstiles have none by default. */
  loop?: boolean;
  /** An exit loop or button. */
  exitInput?: boolean;
  /** Limit switches. */
  sensed?: boolean;
  /** Whether the module reports its relays, as most do. */
  relaysReport?: boolean;
  selfProtecting?: boolean;
  drive?: keyof typeof DRIVES;
  sensors?: Partial<Record<SensorName, number>>;
  camera?: Camera;
}

export interface SimulatedState {
  position: Position;
  travelMs: number;
  loop: boolean | null;
  exit: boolean;
  fire: boolean;
  panic: boolean;
  keySwitch: boolean;
  forced: boolean;
  unattended: boolean;
  fault: string | null;
  reachable: boolean;
  sensors: Record<SensorName, number | null>;
  relays: Record<string, { on: boolean; jammed: boolean; pulses: number }>;
}
