import type { Clock } from '../../domain/clock';
import { DECISION_WINDOW_MS } from '../../domain/hubMessages';
import { DAY, MINUTE, SECOND } from '../../domain/time';
import type { MovementMethod } from '../../domain/vocabulary';
import type { Log } from '../log';
import type { Presented } from '../wiring';
import { keepNewest } from './keepNewest';
import type { ReaderSettings } from './settings';
import type { Sighting } from './sighting';

const REMEMBERED = 5000;
/** Each PIN entry counts, or a keypad could not be blocked. */
const REPEAT_SECONDS: Partial<Record<MovementMethod, number>> = {
  anpr: 15,
  vehicle_ai: 15,
  pin: 0,
};
const DEFAULT_REPEAT_SECONDS = 3;

function isByCamera(method: MovementMethod): boolean {
  return method === 'anpr' || method === 'vehicle_ai';
}

export interface Presenter {
  /** The backend's time, if known. */
  now(): number | null;
  /** Resolves to whether the barrier was opened. */
  present(channel: string, read: Presented): Promise<boolean>;
}

/** Turns what readers saw into reads: one for each vehicle or person, and none from the past. */
export class Intake {
  private readonly recent = new Map<
    string,
    { until: number; opened: Promise<boolean> }
  >();

  constructor(
    private readonly presenter: Presenter,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {}

  async take(
    name: string,
    reader: ReaderSettings,
    sighting: Sighting,
  ): Promise<void> {
    const readAt = this.readAt(name, sighting);
    if (readAt === null) return;
    const { method, value, vehicleClass } = sighting;
    if (
      (value || !isByCamera(method)) &&
      (await this.once(name, reader, sighting, readAt))
    )
      return;
    const classAsks =
      'classReads' in reader &&
      reader.classReads.some(each => each === vehicleClass);
    if (vehicleClass && (classAsks || method === 'vehicle_ai')) {
      await this.once(
        name,
        reader,
        { ...sighting, method: 'vehicle_ai', value: null },
        readAt,
      );
    }
  }

  /** The monotonic time of the physical read, or null if that is not now. */
  private readAt(name: string, { method, time }: Sighting): number | null {
    const now = this.presenter.now();
    const age = time === undefined || now === null ? 0 : now - time;
    // The network takes its time over a message; the read is its arrival.
    const carried = method === 'sms' || method === 'phone';
    if (Math.abs(age) < (carried ? MINUTE : DECISION_WINDOW_MS)) {
      return this.clock.monotonic() - (carried ? 0 : Math.max(age, 0));
    }
    const gap = `${Math.round(Math.abs(age) / SECOND)} s ${age > 0 ? 'old' : 'in the future'}`;
    this.log.warn(
      `Skipped a reading from ${name}: it is ${gap}. If it is new, set the reader's clock`,
    );
    return null;
  }

  /** A repeat shares the outcome of the first reading. A corrected plate follows only a denial. */
  private once(
    name: string,
    reader: ReaderSettings,
    sighting: Sighting,
    readAt: number,
  ): Promise<boolean> {
    const { method, value, vehicleClass, id } = sighting;
    const { channel, direction } = reader;
    const spelling =
      method === 'anpr'
        ? value?.toUpperCase().replace(/[\s-]/g, '')
        : (value ?? id ?? vehicleClass);
    const credential = JSON.stringify([channel, method, spelling]);
    const vehicle = id && JSON.stringify([name, id]);
    const reading = vehicle && vehicle + credential;

    const resent = this.recall(reading);
    const present = (): Promise<boolean> =>
      this.presenter.present(channel, {
        method,
        direction,
        value,
        vehicleClass,
        ageMs: this.clock.monotonic() - readAt,
      });
    const sameVehicle = isByCamera(method) ? this.recall(vehicle) : undefined;
    const opened =
      resent ??
      this.recall(credential) ??
      sameVehicle?.then(done => done || present()) ??
      present();

    const repeatSeconds =
      reader.repeatSeconds ?? REPEAT_SECONDS[method] ?? DEFAULT_REPEAT_SECONDS;
    if (!resent || this.recall(credential))
      this.remember(credential, repeatSeconds * SECOND, opened);
    if (vehicle && reading && !resent) {
      this.remember(reading, DAY, opened);
      this.remember(vehicle, MINUTE, opened);
    }
    return opened;
  }

  private recall(key: string | undefined): Promise<boolean> | undefined {
    const entry = key ? this.recent.get(key) : undefined;
    return entry && entry.until > this.clock.monotonic()
      ? entry.opened
      : undefined;
  }

  private remember(key: string, ms: number, opened: Promise<boolean>): void {
    this.recent.delete(key);
    if (ms > 0)
      this.recent.set(key, { until: this.clock.monotonic() + ms, opened });
    keepNewest(this.recent, REMEMBERED);
  }
}
