import { plateKey } from '../../domain/access/credentials';
import type { Clock } from '../../domain/clock';
import { DECISION_WINDOW_MS } from '../../domain/hubMessages';
import { DAY, MINUTE, SECOND } from '../../domain/time';
import type { MovementMethod } from '../../domain/vocabulary';
import type { Presented } from '../wiring';
import type { ReaderHealth } from './health';
import { keepNewest } from './keepNewest';
import type { ReaderSettings } from './settings';
import { isByCamera, type Sighting } from './sighting';
import { ageOf } from './stamp';

const REMEMBERED = 5000;
/** Each PIN entry counts, or a keypad could not be blocked. */
const REPEAT_SECONDS: Partial<Record<MovementMethod, number>> = {
  anpr: 15,
  vehicle_ai: 15,
  pin: 0,
};
const DEFAULT_REPEAT_SECONDS = 3;

function vehicleKey(reader: string, id: string): string {
  return JSON.stringify([reader, id]);
}

function skipLate(age: number, health: ReaderHealth): void {
  const gap = `${Math.round(Math.abs(age) / SECOND)} s ${age > 0 ? 'old' : 'in the future'}`;
  health.skipped('stale', `it is ${gap}`);
}

export interface Presenter {
  /** The backend's time, if known. */
  now(): number | null;
  /** The site's time zone. Until it is known, this machine's stands in. */
  timezone(): string | null;
  /** Resolves to whether the barrier was opened. */
  present(channel: string, read: Presented): Promise<boolean>;
  /** Hands over the picture that came with a read that was just presented. */
  attach(channel: string, value: string | null, picture: Uint8Array): void;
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
  ) {}

  async take(
    name: string,
    reader: ReaderSettings,
    sighting: Sighting,
    health: ReaderHealth,
  ): Promise<void> {
    const { method, value, vehicleClass, id } = sighting;
    const age = this.ageOf(reader, sighting);
    // The network takes its time over a message; the read is its arrival.
    const carried = method === 'sms' || method === 'phone';
    const fresh = Math.abs(age) < (carried ? MINUTE : DECISION_WINDOW_MS);
    if (!fresh) {
      // A camera goes on telling of a vehicle under the time at which it first saw it.
      if (!this.recall(id && vehicleKey(name, id))) skipLate(age, health);
      return;
    }
    health.read();
    const readAt = this.clock.monotonic() - (carried ? 0 : Math.max(age, 0));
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

  private ageOf(reader: ReaderSettings, { time }: Sighting): number {
    const now = this.presenter.now();
    if (!time || now === null) return 0;
    const named = 'timezone' in reader ? reader.timezone : undefined;
    const zone =
      named ??
      this.presenter.timezone() ??
      new Intl.DateTimeFormat().resolvedOptions().timeZone;
    return ageOf(time, now, zone);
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
      method === 'anpr' ? plateKey(value ?? '') : (value ?? id ?? vehicleClass);
    const credential = JSON.stringify([channel, method, spelling]);
    const vehicle = id && vehicleKey(name, id);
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
