import type { Cancel } from '../../../domain/clock';
import { recordKind, type RetentionImpact } from '../../../domain/privacy';
import { DAY, HOUR, MINUTE, toIso } from '../../../domain/time';
import { query } from '../../database/change';
import { oldestCountOfNextScope } from '../../database/queries/counts';
import {
  countEnded,
  countsOf,
  deleteEnded,
  endedPermissions,
  PARTS,
  RECORDS,
  type Ageing,
} from '../../database/queries/retention';
import { highest } from '../../database/queries/streams';
import type { Context } from '../../context';
import { oneAtATime } from '../oneAtATime';
import { BARRIER_COUNTS_KEPT_MS, WHOLE_SITE } from '../stats/counting';
import type { DateGuard } from './dateGuard';
import type { PrivacyDeps } from './deps';
import { PORTION } from '../portions';
import { forgetUnusedHolders } from '../../database/queries/movements';

const HOLDERS_PER_STEP = 500;

/** The others are also held elsewhere, so their services delete them. */
const DELETED_HERE = [
  RECORDS.activity,
  RECORDS.commands,
  RECORDS.readings,
  RECORDS.alerts,
  RECORDS.emergencies,
  RECORDS.rollCalls,
  ...PARTS,
  RECORDS.movements,
];

/** Deletes every record that ended longer ago than the retention period. */
export class Retention {
  private readonly inTurn = oneAtATime();
  private timers: Cancel[] = [];
  private stopped = false;

  constructor(
    private readonly context: Context,
    private readonly deps: PrivacyDeps,
    private readonly date: DateGuard,
  ) {}

  start(): void {
    const { clock, log } = this.context;
    const { settings } = this.deps;
    const purge = (): void =>
      void this.purge().catch((err: unknown) =>
        log.error({ err }, 'Old records could not be deleted'),
      );
    // Not at once: a machine with no battery for its clock first has to learn the date.
    this.timers = [
      clock.after(MINUTE, purge),
      clock.every(HOUR, purge),
      clock.every(MINUTE, () => void this.checkDate()),
    ];

    let days = settings.current().retentionDays;
    settings.onChange(({ retentionDays }) => {
      if (retentionDays < days) purge();
      days = retentionDays;
    });
  }

  async stop(): Promise<void> {
    this.stopped = true;
    for (const cancel of this.timers) cancel();
    await this.inTurn(() => Promise.resolve());
  }

  async impact(days: number): Promise<RetentionImpact> {
    const before = this.cutoff(days);
    const counts = await Promise.all(
      recordKind.options.map(
        async kind =>
          [
            kind,
            await countEnded(this.context.db.longRead, RECORDS[kind], before),
          ] as const,
      ),
    );
    return {
      before: toIso(before),
      total: counts.reduce((sum, [, count]) => sum + count, 0),
      records: Object.fromEntries(counts) as RetentionImpact['records'],
    };
  }

  purge(): Promise<void> {
    const { db } = this.context;
    const { recipients } = this.deps;
    return this.inTurn(async () => {
      await this.checkDate();
      await this.deletePictures();
      await this.inPortions(() => this.deletePermissions());
      await this.inPortions(() => this.deleteBlocks());
      for (const ageing of DELETED_HERE)
        await this.inPortions(() => this.deleteRows(ageing));
      await db.commit(recipients.expireMessages(this.cutoff()));

      const lastHolder = await highest(db, 'holders', 'id');
      for (
        let from = 1;
        from <= lastHolder && !this.stopped;
        from += HOLDERS_PER_STEP
      ) {
        await db.commit([
          forgetUnusedHolders(from, from + HOLDERS_PER_STEP - 1),
        ]);
      }
      await this.deleteBarrierCounts();
    });
  }

  checkDate(): Promise<void> {
    return this.date
      .check()
      .catch((err: unknown) =>
        this.context.log.error({ err }, 'The check of the date was not stored'),
      );
  }

  /** Read anew for each portion, so that lengthening the period stops a purge that is under way. */
  private cutoff(days = this.deps.settings.current().retentionDays): number {
    return this.date.now() - days * DAY;
  }

  private async inPortions(deleteSome: () => Promise<number>): Promise<void> {
    while (!this.stopped && (await deleteSome()) >= PORTION)
      await this.context.db.giveWay();
  }

  /** One barrier at a time, since the counts' only index begins with the barrier. */
  private async deleteBarrierCounts(): Promise<void> {
    const { db } = this.context;
    const before = this.date.now() - BARRIER_COUNTS_KEPT_MS;
    let oldest = await oldestCountOfNextScope(db.longRead, '');
    while (oldest && !this.stopped) {
      const { scope, at } = oldest;
      if (scope !== WHOLE_SITE && at < before)
        await this.inPortions(() => this.deleteRows(countsOf(scope), before));
      oldest = await oldestCountOfNextScope(db.longRead, scope);
    }
  }

  private async deleteRows(
    ageing: Ageing,
    before = this.cutoff(),
  ): Promise<number> {
    let deleted = 0;
    await this.context.db.commit([
      query(
        async db => (deleted = await deleteEnded(db, ageing, before, PORTION)),
      ),
    ]);
    return deleted;
  }

  /** A picture is kept for a shorter time than its movement, and never for longer. */
  private deletePictures(): Promise<void> {
    const days = (this.context.config.pictures.hours * HOUR) / DAY;
    return this.deps.pictures.forgetBefore(
      Math.max(this.cutoff(days), this.cutoff()),
    );
  }

  private async deleteBlocks(): Promise<number> {
    const { blocks } = this.deps;
    const ids = blocks.endedBefore(this.cutoff()).slice(0, PORTION);
    if (ids.length > 0) await this.context.db.commit(blocks.forget(ids));
    return ids.length;
  }

  /** In the writer's turn, or one that an import is just renewing could go. */
  private deletePermissions(): Promise<number> {
    const { db } = this.context;
    const { permissionWriter } = this.deps;
    return permissionWriter.inTurn(async () => {
      const ids = await endedPermissions(db.read, this.cutoff(), PORTION);
      if (ids.length > 0) await db.commit(permissionWriter.forget(ids));
      return ids.length;
    });
  }
}
