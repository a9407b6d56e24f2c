import { DAY, HOUR } from '../../../domain/time';
import type { Context } from '../../context';
import { afterwards, updateRows, type Change } from '../../database/change';
import { readInstance } from '../../database/queries/accounts';
import { lastUse } from '../../database/queries/lastUse';
import { wallTime } from '../../export/wallTime';
import { oneAtATime } from '../oneAtATime';
import type { PrivacyDeps } from './deps';

/** A smaller step is a correction of the clock, or a night with the server off. */
const JUMP_MS = DAY;
const BELIEVED_AFTER_MS = DAY;
const SAVE_EVERY_MS = HOUR;

interface DateCheck {
  /** What the date would be without the jump. */
  trusted: number;
  /** The date since the jump, and how long the backend has run on it. */
  jump: { shown: number; stoodMs: number } | null;
}

type Deps = Pick<PrivacyDeps, 'alerts' | 'settings'>;

/**
 * Keeps a wrong date from deleting history. After a jump, records age by the earlier date until an admin
 * confirms the new one or it has stood for a day. A long downtime looks the same, and is treated the same.
 */
export class DateGuard {
  private readonly inTurn = oneAtATime();
  /** The monotonic time at which `saved` was true. */
  private savedAt: number;

  private constructor(
    private readonly context: Context,
    private readonly deps: Deps,
    private saved: DateCheck,
  ) {
    this.savedAt = context.clock.monotonic();
    deps.alerts.whenAcknowledged('date_jumped', () => {
      const { jump } = this.expected();
      return jump ? this.save({ trusted: jump.shown, jump: null }) : [];
    });
  }

  static async load(context: Context, deps: Deps): Promise<DateGuard> {
    const { db, clock } = context;
    const stored = (await readInstance(db.read))?.dateCheck;
    if (stored)
      return new DateGuard(context, deps, JSON.parse(stored) as DateCheck);
    const first = {
      trusted: (await lastUse(db.read)) ?? clock.now(),
      jump: null,
    };
    const guard = new DateGuard(context, deps, first);
    await db.commit(guard.save(first));
    return guard;
  }

  /** The date by which records may be deleted. */
  now(): number {
    const now = this.context.clock.now();
    const { trusted } = this.expected();
    return now - trusted > JUMP_MS ? trusted : now;
  }

  check(): Promise<void> {
    return this.inTurn(async () => {
      const changes = this.review();
      if (changes.length > 0) await this.context.db.commit(changes);
    });
  }

  private review(): Change[] {
    const { clock } = this.context;
    const { alerts, settings } = this.deps;
    const now = clock.now();
    const { trusted, jump } = this.expected();
    const isNear = (date: number): boolean => Math.abs(now - date) <= JUMP_MS;
    const saveIsDue = clock.monotonic() - this.savedAt >= SAVE_EVERY_MS;

    if (!jump && isNear(trusted))
      return saveIsDue || Math.abs(now - trusted) > SAVE_EVERY_MS
        ? this.save({ trusted: now, jump: null })
        : [];
    const sameJump = jump !== null && isNear(jump.shown);
    if (isNear(trusted) || (sameJump && jump.stoodMs >= BELIEVED_AFTER_MS))
      return [
        ...alerts.clearForSite('date_jumped'),
        ...this.save({ trusted: now, jump: null }),
      ];
    if (sameJump)
      return saveIsDue
        ? this.save({ trusted, jump: { ...jump, shown: now } })
        : [];

    const { siteName, timezone } = settings.current();
    const [from, to] = [wallTime(trusted, timezone), wallTime(now, timezone)];
    return [
      ...alerts.clearForSite('date_jumped'),
      ...alerts.raiseForSite({
        code: 'date_jumped',
        name: siteName,
        facts: { jump: { from, to } },
      }),
      ...this.save({ trusted, jump: { shown: now, stoodMs: 0 } }),
    ];
  }

  /** What was saved, moved on by the time that has really passed since. */
  private expected(): DateCheck {
    const elapsed = Math.round(this.context.clock.monotonic() - this.savedAt);
    const { trusted, jump } = this.saved;
    return {
      trusted: trusted + elapsed,
      jump: jump && {
        shown: jump.shown + elapsed,
        stoodMs: jump.stoodMs + elapsed,
      },
    };
  }

  private save(check: DateCheck): Change[] {
    const at = this.context.clock.monotonic();
    return [
      updateRows('instance', {}, { dateCheck: JSON.stringify(check) }),
      afterwards(() => {
        this.saved = check;
        this.savedAt = at;
      }),
    ];
  }
}
