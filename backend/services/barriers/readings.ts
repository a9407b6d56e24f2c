import type { SensorReading } from '../../../domain/barrier';
import type { Cancel } from '../../../domain/clock';
import type { FromHubOf } from '../../../domain/hubMessages';
import { SECOND, toIso } from '../../../domain/time';
import { readingKind } from '../../../domain/vocabulary';
import { put } from '../../database/change';
import type { SiteTables } from '../../database/tables/site';
import type { Context } from '../../context';
import { newId } from '../../newId';

type Row = SiteTables['readings'];

const SAVE_EVERY_MS = 30 * SECOND;

/** The latest sensor reading of each kind. They go out live, and to the disk now and then. */
export class Readings {
  private readonly unsaved = new Map<string, Row>();
  private readonly cancelSaving: Cancel;

  constructor(private readonly context: Context) {
    this.cancelSaving = context.clock.every(SAVE_EVERY_MS, () => {
      this.save().catch((err: unknown) =>
        context.log.error({ err }, 'sensor readings not saved'),
      );
    });
  }

  record(barrierId: string, { kind, value }: FromHubOf<'reading'>): void {
    const row = {
      id: newId(),
      barrierId,
      kind,
      value,
      at: this.context.clock.now(),
    };
    this.unsaved.set(`${kind} ${barrierId}`, row);
    this.context.feed.publish({ type: 'reading', reading: describe(row) });
  }

  async latest(barrierId: string): Promise<SensorReading[]> {
    const saved = await this.context.db.read
      .selectFrom('readings')
      .selectAll()
      .where('barrierId', '=', barrierId)
      .execute();
    return readingKind.options
      .flatMap(
        kind =>
          this.unsaved.get(`${kind} ${barrierId}`) ??
          saved.find(row => row.kind === kind) ??
          [],
      )
      .map(describe);
  }

  async stop(): Promise<void> {
    this.cancelSaving();
    await this.save();
  }

  private async save(): Promise<void> {
    const saving = [...this.unsaved];
    if (saving.length === 0) return;
    await this.context.db.commit(
      saving.map(([, row]) => put('readings', ['barrierId', 'kind'], row)),
    );
    for (const [key, row] of saving)
      if (this.unsaved.get(key) === row) this.unsaved.delete(key);
  }
}

function describe(row: Row): SensorReading {
  return { ...row, at: toIso(row.at) };
}
