import type { Barrier } from '../../../domain/barrier';
import {
  targetOf,
  type Command,
  type CommandInput,
  type Target,
} from '../../../domain/command';
import { namesMatch } from '../../../domain/emergency';
import { afterwards, put, type Change } from '../../database/change';
import type { EmergencyRow } from '../../database/tables/site';
import type { Context } from '../../context';
import { newId } from '../../newId';
import { found, invalid, Refusal } from '../../refusal';
import { describeEmergency, type ReleasedMember } from './describeEmergency';
import { orderOf, type Sender } from '../commands/commandRow';
import type { CommandEffects } from '../commands/commandEffects';
import type { ManualEdit, ManualStates } from '../barriers/manualStates';
import type { Dispatch } from '../commands/dispatch';
import { madeRealBy } from './madeRealBy';
import { presentTarget, rowOfFoundLock, type FoundLock } from './foundLock';
import { soundSirens, soundSirensAgain } from './sirens';
import { timelineEntry, type Timeline } from './timeline';
import type { Layout } from '../setup/layout';
import type { BarrierStates } from '../barriers/barrierStates';
import type { ActiveLocks } from './activeLocks';
import type { Alerts } from '../alerts';
import type { Backlog } from '../backlog';
import type { PendingUnlocks } from './pendingUnlocks';
import type { WebhookQueue } from '../webhooks/webhookQueue';

interface Deps {
  layout: Layout;
  states: BarrierStates;
  activeLocks: ActiveLocks;
  dispatch: Dispatch;
  effects: CommandEffects;
  timeline: Timeline;
  manualStates: ManualStates;
  pendingUnlocks: PendingUnlocks;
  backlog: Backlog;
  alerts: Alerts;
  webhookQueue: WebhookQueue;
}

export function requireName({ confirmName }: CommandInput, name: string): void {
  if (!namesMatch(confirmName ?? '', name))
    throw invalid(
      'confirmName',
      'Type the name exactly as it is shown',
      'name_mismatch',
    );
}

function unlessOffline(member: Barrier): string | null {
  return member.link === 'offline' ? 'controller_offline' : null;
}

/**
 * Locks and releases, which reach the hubs as policy. A lock takes effect first and is stored afterwards,
 * so that no disk can hold it up. A release is stored first, so that no restart can undo it.
 */
export class Emergencies {
  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  /** Locking a locked target keeps its record, widens it to the whole target, and asks the members again. */
  async lock(
    input: CommandInput,
    sender: Sender,
    alongside: readonly Change[] = [],
  ): Promise<Command> {
    const { states, activeLocks, dispatch, backlog, alerts } = this.deps;
    const target = targetOf(input);
    const at = this.context.clock.now();
    const note = input.note || null;
    const existing = activeLocks.of(target);
    // A real emergency during a drill must not pass for a drill; a drill never downgrades a real one.
    const madeReal = existing?.drill === 1 && !input.drill;
    const lock: EmergencyRow = existing
      ? {
          ...existing,
          limitedTo: null,
          ...(madeReal && { ...madeRealBy(existing, sender), note }),
        }
      : { ...this.newLock(target, sender), drill: input.drill ? 1 : 0, note };
    const again = existing?.limitedTo ? 'widened' : 'asked_again';
    const kind = existing ? (madeReal ? 'made_real' : again) : 'locked';
    const entry = timelineEntry(lock.id, {
      at,
      kind,
      note,
      ...(sender.id ? { by: sender.name } : { barrierName: sender.name }),
    });
    const members = states.membersOf(target);

    dispatch.supersede(members);
    const added = this.takeEffect(lock, existing);
    const { command, changes } = dispatch.sendAtOnce({
      input,
      sender,
      members,
      lock,
      refusalAt: unlessOffline,
    });
    const record = [entry, ...changes, ...alongside];
    const [recorded] = await Promise.all([
      kind === 'asked_again'
        ? backlog.storeIfRoom(record)
        : this.store(lock, [
            ...record,
            ...alerts.emergencyLocked({
              ...describeEmergency(lock, this.deps),
              userId: sender.id,
              startedBy: sender.name,
            }),
          ]),
      this.editSirens(
        (madeReal ? members : added).flatMap(member =>
          existing
            ? soundSirensAgain(
                this.deps.effects,
                states.get(member.id) ?? member,
                sender,
                at,
              )
            : soundSirens(member, at),
        ),
      ),
    ]);
    command.recorded = recorded;
    return command;
  }

  /** Makes a record for a lock that a hub is found to enforce, or adds its barriers to the record on that target. */
  async adopt(
    onSite: FoundLock,
    alongside: readonly Change[] = [],
  ): Promise<void> {
    const { layout, states, activeLocks, alerts } = this.deps;
    const existing = activeLocks.of(presentTarget(layout, onSite));
    const lock = rowOfFoundLock(layout, onSite, existing);
    const at = this.context.clock.now();
    const entries = this.takeEffect(lock, existing).map(barrier =>
      timelineEntry(lock.id, { at, kind: 'adopted', barrier }),
    );
    if (onSite.panicAt)
      entries.push(
        timelineEntry(lock.id, {
          at: onSite.since,
          kind: 'locked',
          barrierName: onSite.panicAt.name,
        }),
      );
    for (const { id } of onSite.barriers)
      states.refreshStatus(id, tracker => tracker.trustLockReport());
    await this.store(lock, [
      ...entries,
      ...alongside,
      ...alerts.emergencyLocked(describeEmergency(lock, this.deps)),
    ]);
  }

  async release(input: CommandInput, sender: Sender): Promise<Command> {
    const {
      states,
      activeLocks,
      pendingUnlocks,
      backlog,
      dispatch,
      effects,
      alerts,
    } = this.deps;
    // A lock that was stored after its release would be back at the next start.
    while (!backlog.isEmpty()) await backlog.flush();
    sender.confirm?.();
    const target = targetOf(input);
    const lock = activeLocks.of(target);
    if (!lock)
      throw new Refusal(
        409,
        'no_such_lock',
        'This target has no emergency lock of its own',
      );
    // A panic can come while the request is on its way.
    if (
      (input.emergencyId ?? lock.id) !== lock.id ||
      (input.drill && !lock.drill)
    )
      throw new Refusal(
        409,
        'lock_changed',
        'Nothing was released: this is a newer lock, or the drill has turned real',
      );
    const { name, members: last } = describeEmergency(lock, this.deps);
    requireName(input, name);

    const at = this.context.clock.now();
    const members = states.membersOf(lock);
    const kept = last.map((member): ReleasedMember => ({
      barrierId: member.barrierId,
      name: member.name,
      securedAtRelease: member.secured,
      whyAtRelease: member.why,
    }));
    const released = {
      ...lock,
      name,
      releasedAt: at,
      releasedBy: sender.name,
      members: JSON.stringify(kept),
    };
    return activeLocks.whileReleasing(lock, () =>
      dispatch.launch(
        {
          input,
          sender,
          members,
          lock,
          refusalAt: unlessOffline,
        },
        [
          ...members.map(member =>
            effects.applyOrder(member.id, orderOf(input, sender), at),
          ),
          ...members.flatMap(member => pendingUnlocks.add(member, 'emergency')),
          put('emergencies', ['id'], released),
          ...this.deps.webhookQueue.add(
            'emergency',
            'released',
            () => released,
          ),
          timelineEntry(lock.id, {
            at,
            kind: 'released',
            by: sender.name,
            note: input.note || null,
          }),
          afterwards(() => activeLocks.update(released)),
          ...alerts.emergencyReleased(describeEmergency(released, this.deps)),
        ],
      ),
    );
  }

  private newLock(target: Target, sender: Sender): EmergencyRow {
    return {
      id: newId(),
      name: found(this.deps.layout.nameOf(target), 'target'),
      ...target,
      limitedTo: null,
      drill: 0,
      adopted: 0,
      note: null,
      startedAt: this.context.clock.now(),
      userId: sender.id,
      startedBy: sender.name,
      releasedAt: null,
      releasedBy: null,
      members: null,
    };
  }

  private async store(
    lock: EmergencyRow,
    alongside: readonly Change[],
  ): Promise<boolean> {
    const { activeLocks, backlog, webhookQueue } = this.deps;
    const stored = await backlog.store([
      put('emergencies', ['id'], lock),
      ...webhookQueue.add('emergency', 'locked', () => lock),
      ...alongside,
      afterwards(() => activeLocks.setRecorded(lock.id, true)),
    ]);
    if (!stored) activeLocks.setRecorded(lock.id, false);
    return stored;
  }

  /** The lock holds whether or not this can be stored. */
  private editSirens(edits: readonly ManualEdit[]): Promise<void> {
    return this.deps.manualStates
      .commit(edits)
      .catch((err: unknown) =>
        this.context.log.error({ err }, 'sirens not switched on again'),
      );
  }

  /** Returns the barriers that it did not cover before. */
  private takeEffect(lock: EmergencyRow, before?: EmergencyRow): Barrier[] {
    const { layout, states, activeLocks, timeline } = this.deps;
    const added = states
      .membersOf(lock)
      .filter(({ id }) => !before || !layout.covers(before, id));
    const lockedByAnother = added.filter(member => member.emergency);
    activeLocks.update(lock);
    for (const member of states.membersOf(lock)) states.resendPolicy(member);
    for (const member of lockedByAnother) timeline.follow(lock.id, member);
    return added;
  }
}
