import type { Barrier } from '../../../domain/barrier';
import type { Context } from '../../context';
import type { EmergencyRow } from '../../database/tables/site';
import type { SiteSettings } from '../accounts/settings';
import type { BarrierStates } from '../barriers/barrierStates';
import type { Layout } from '../setup/layout';
import type { ActiveLocks } from './activeLocks';
import { describeEmergency } from './describeEmergency';

interface Deps {
  layout: Layout;
  states: BarrierStates;
  activeLocks: ActiveLocks;
  settings: SiteSettings;
}

const LARGE_FROM = 100;
const LARGE_EVERY_MS = 250;

/**
 * Tells live clients of each lock and its members. A message lists all members, so a large lock's
 * progress is gathered. Its last member being secured, or any ceasing to be, is told at once.
 */
export class LockAnnouncer {
  private readonly changed = new Set<string>();
  private readonly gathering = new Set<string>();

  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {
    const { layout, states, activeLocks, settings } = deps;
    // An edit can change a lock's members, or the name that its release must type.
    const publishAll = (): void =>
      activeLocks.all().forEach(lock => this.publish(lock));
    settings.onChange(publishAll);
    layout.on('groups', publishAll);
    activeLocks.on('change', lock => this.publish(lock));
    states.on('barrier', (next, previous) => this.follow(next, previous));
  }

  /** A released lock has no live message, so its readers are told to fetch it again. */
  announceNote(id: string): void {
    if (this.deps.activeLocks.get(id)) this.announce(id);
    else this.context.feed.publish({ type: 'changed', subject: 'emergencies' });
  }

  private announce(id: string): void {
    const lock = this.deps.activeLocks.get(id);
    if (lock) this.publish(lock);
  }

  private publish(lock: EmergencyRow): void {
    this.context.feed.publishLatest(`emergency ${lock.id}`, () => ({
      type: 'emergency',
      emergency: describeEmergency(lock, this.deps),
    }));
  }

  private follow({ id, name, emergency }: Barrier, previous?: Barrier): void {
    if (emergency?.why === previous?.emergency?.why && name === previous?.name)
      return;
    for (const lock of this.deps.activeLocks.over(id)) {
      if (previous?.emergency?.secured) {
        this.publish(lock);
      } else if (!this.changed.has(lock.id)) {
        this.changed.add(lock.id);
        setImmediate(() => this.announceProgress(lock));
      }
    }
  }

  private announceProgress(lock: EmergencyRow): void {
    const { id } = lock;
    this.changed.delete(id);
    const members = this.deps.states.membersOf(lock);
    if (
      members.length < LARGE_FROM ||
      members.every(member => member.emergency?.secured)
    ) {
      this.announce(id);
    } else if (!this.gathering.has(id)) {
      this.gathering.add(id);
      this.context.clock.after(LARGE_EVERY_MS, () => {
        this.gathering.delete(id);
        this.announce(id);
      });
    }
  }
}
