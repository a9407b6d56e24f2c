import type { Socket } from 'node:net';
import type { z } from 'zod';
import type { Clock } from '../../domain/clock';
import type { Position } from '../../domain/vocabulary';
import type { Log } from '../log';
import type { Signal } from '../signal';
import type { Relay } from '../wiring';

export const ANSWER_MS = 1500;
export const RECONNECT_MS = 1000;

/** The device answers, but will not let the hub in. Asking again at once would only lock the hub out. */
export class Refused extends Error {}

export interface DeviceContext {
  name: string;
  clock: Clock;
  log: Log;
}

/** How a driver's points are written in the hub file. A kind that is absent is not offered. */
export type PointSchemas = Partial<
  Record<'relay' | 'input' | 'sensor' | 'position', z.ZodType>
>;

/** A driver. Its points are made first, each from its entry in the hub file; then it is started. */
export interface Device {
  /** Why it cannot be reached; `null` while it can. Meanwhile all its values are `null`. */
  readonly trouble: Signal<string>;
  /** It answers, but not for every point. */
  readonly defect?: Signal<string>;
  relay(point: unknown): Relay;
  /** `request`: the input asks for something, so a level stored from the past must not count. */
  input(point: unknown, request: boolean): Signal<boolean>;
  sensor(point: unknown): Signal<number>;
  position?(point: unknown): Signal<Position>;
  start(): void;
  stop(): void;
}

/** A reset discards what is still unsent, so that a write cannot reach the relay long after it was given up. */
export function sever(tcp: Socket | undefined): void {
  if (tcp?.readyState === 'open' && !tcp.pending) tcp.resetAndDestroy();
  else tcp?.destroy();
}

export function inTime<Result>(
  answer: Promise<Result>,
  clock: Clock,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(ANSWER_MS, () => reject(new Error('timed out')));
    answer.then(resolve, reject).finally(cancel);
  });
}

export function silence(name: string): string {
  return `Device ${name} does not answer`;
}
