import type { BarrierType } from '../domain/barrier';
import type { ReaderProblem } from '../domain/channelHealth';
import type { Direction, MovementMethod, Position } from '../domain/vocabulary';
import type { Signal } from './signal';

export const RELAY_NAMES = [
  'open',
  'openOut',
  'close',
  'step',
  'hold',
  'inhibit',
] as const;
export type RelayName = (typeof RELAY_NAMES)[number];

export const INPUT_NAMES = [
  'opened',
  'closed',
  'loop',
  'exit',
  'exitButton',
  'fault',
  'fire',
  'panic',
  'keySwitch',
] as const;
export type InputName = (typeof INPUT_NAMES)[number];

export const SENSOR_NAMES = ['noise_db', 'air_quality_index'] as const;
export type SensorName = (typeof SENSOR_NAMES)[number];

/** A write resolves when the device has confirmed it. It is never queued for later, nor repeated. */
export interface Relay {
  /** Why the relay's device cannot be reached; `null` while it can. */
  trouble: Signal<string>;
  /** Absent where the device does not report the relay. */
  state?: Signal<boolean>;
  /** Absent on a point that is a command and has no "off". */
  set?: (on: boolean) => Promise<void>;
  /** Present where the device times the pulse itself. */
  pulse?: (ms: number) => Promise<void>;
  /** Like `set`, but also ends a pulse that the device is timing. Absent where it cannot. */
  endTimer?: (on: boolean) => Promise<void>;
}

/** Takes a still. */
export type Camera = () => Promise<Uint8Array>;

/** One barrier as the control logic sees it, whichever drivers stand behind the points. */
export interface Wiring {
  type: BarrierType;
  /** The longest that opening or closing may take. */
  travelMs: number;
  pulseMs: number;
  /** The installer declares that the gate operator will not close on a vehicle or a person. */
  selfProtecting: boolean;
  relays: Partial<Record<RelayName, Relay>>;
  /** By name, `night` included. */
  outputs: ReadonlyMap<string, Relay>;
  inputs: Partial<Record<InputName, Signal<boolean>>>;
  /** A controller's own report, in place of limit switches. */
  position?: Signal<Position>;
  sensors: Partial<Record<SensorName, Signal<number>>>;
  sensorEveryMs: number;
  camera?: Camera;
  /** Anything that makes the barrier faulty, such as a device that stopped answering. */
  troubles: readonly Signal<string>[];
  /** One for each of its readers. The barrier itself still works, so they are no fault. */
  readerProblems?: readonly Signal<ReaderProblem>[];
}

/** Doors and turnstiles are only released: people move them. */
export function isPassive(type: BarrierType): boolean {
  return type === 'door' || type === 'turnstile';
}

/** A credential as a reader delivered it. */
export interface Presented {
  method: MovementMethod;
  direction: Direction;
  value?: string | null;
  vehicleClass?: string | null;
  /** How long ago the physical read was, where the reader says. */
  ageMs?: number;
}
