import type { FromHubOf } from '../../domain/hubMessages';
import type { ReadingKind } from '../../domain/vocabulary';
import { SENSOR_NAMES } from '../wiring';
import type { Parts } from './parts';

type Reading = Pick<FromHubOf<'reading'>, 'kind' | 'value'>;

/** Picks the readings worth sending: a changed value, and for measurements not too often. */
export class Sensors {
  private readonly sent = new Map<ReadingKind, { value: number; at: number }>();

  constructor(private readonly parts: Parts) {}

  forget(): void {
    this.sent.clear();
  }

  due(): Reading[] {
    const { inputs, sensors, sensorEveryMs } = this.parts.wiring;
    const loop = inputs.loop?.value ?? null;
    return [
      ...this.take('loop_occupied', loop === null ? null : Number(loop), 0),
      ...SENSOR_NAMES.flatMap(kind =>
        this.take(kind, sensors[kind]?.value ?? null, sensorEveryMs),
      ),
    ];
  }

  private take(
    kind: ReadingKind,
    value: number | null,
    everyMs: number,
  ): Reading[] {
    const { scheduler } = this.parts;
    const last = this.sent.get(kind);
    if (
      value === null ||
      (last && (last.value === value || !scheduler.passed(last.at + everyMs)))
    )
      return [];
    this.sent.set(kind, { value, at: scheduler.now });
    return [{ kind, value }];
  }
}
