import type { Barrier } from '../../../domain/barrier';
import {
  targetOf,
  type Command,
  type CommandInput,
} from '../../../domain/command';
import { namesMatch } from '../../../domain/emergency';
import { afterwards, put, type Change } from '../../database/change';
import type { EmergencyRow } from '../../database/tables/site';
import type { Context } from '../../context';
import { newId } from '../../newId';
import { found, invalid, Refusal } from '../../refusal';
import { describeEmergency, type ReleasedMember } from './describeEmergency';
import { orderOf, type Sender } from '../commands/commandRecord';
import type { CommandEffects } from '../commands/commandEffects';
import type { ManualEdit } from '../barriers/manualStates';
import type { Dispatch } from '../commands/dispatch';
import { timelineEntry, type Timeline } from './timeline';
import type { Layout } from '../setup/layout';
import type { BarrierStates } from '../barriers/barrierStates';
import type { ActiveLocks } from './activeLocks';
import type { Alerts } from '../alerts';

interface Deps {
  layout: Layout;
  states: BarrierStates;
  activeLocks: ActiveLocks;
  dispatch: Dispatch;
  effects: CommandEffects;
  timeline: Timeline;
  alerts: Alerts;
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

/** Locks and releases. Both are committed before any hub is asked, and reach the hubs as policy. */
export class Emergencies {
  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  /** Locking a locked target keeps its record and asks the members again. */
  async lock(
    input: CommandInput,
    sender: Sender,
    alongside: readonly Change[] = [],
  ): Promise<Command> {
    const { layout, states, activeLocks, dispatch, alerts } = this.deps;
    const target = targetOf(input);
    const at = this.context.clock.now();
    const note = input.note || null;
    const existing = activeLocks.of(target);
    // A real emergency during a drill must not pass for a drill; a drill never downgrades a real one.
    const madeReal = existing?.drill === 1 && !input.drill;
    const lock: EmergencyRow = existing
      ? { ...existing, ...(madeReal && { drill: 0, note }) }
      : {
          id: newId(),
          name: found(layout.nameOf(target), 'target'),
          ...target,
          drill: input.drill ? 1 : 0,
          note,
          startedAt: at,
          userId: sender.id,
          startedBy: sender.name,
          releasedAt: null,
          releasedBy: null,
          members: null,
        };
    const kind = existing ? (madeReal ? 'made_real' : 'asked_again') : 'locked';
    const members = states.membersOf(target);

    return activeLocks.whileLocking(lock, () => {
      dispatch.supersede(members);
      return dispatch.launch({
        input,
        sender,
        members,
        lock,
        refusalAt: unlessOffline,
        alongside: [
          put('emergencies', ['id'], lock),
          timelineEntry(lock.id, {
            at,
            kind,
            note,
            ...(sender.id ? { by: sender.name } : { barrierName: sender.name }),
          }),
          afterwards(() => this.takeEffect(lock, !existing)),
          ...(madeReal
            ? members.flatMap(member => this.soundAgain(member, sender, at))
            : []),
          ...alongside,
          ...(kind === 'asked_again'
            ? []
            : alerts.emergencyLocked({
                ...describeEmergency(lock, this.deps),
                userId: sender.id,
                startedBy: sender.name,
              })),
        ],
      });
    });
  }

  async release(input: CommandInput, sender: Sender): Promise<Command> {
    const { states, activeLocks, dispatch, effects, alerts } = this.deps;
    const target = targetOf(input);
    const lock = activeLocks.of(target);
    if (!lock)
      throw new Refusal(
        409,
        'no_such_lock',
        'This target has no emergency lock of its own',
      );
    const { name, members: last } = describeEmergency(lock, this.deps);
    requireName(input, name);

    const at = this.context.clock.now();
    const members = states.membersOf(target);
    const kept = last.map((member): ReleasedMember => ({
      barrierId: member.barrierId,
      name: member.name,
      securedAtRelease: member.secured,
    }));
    const released = {
      ...lock,
      name,
      releasedAt: at,
      releasedBy: sender.name,
      members: JSON.stringify(kept),
    };
    return activeLocks.whileReleasing(lock, () =>
      dispatch.launch({
        input,
        sender,
        members,
        lock,
        refusalAt: unlessOffline,
        alongside: [
          ...members.map(member =>
            effects.applyOrder(member.id, orderOf(input, sender), at),
          ),
          put('emergencies', ['id'], released),
          timelineEntry(lock.id, {
            at,
            kind: 'released',
            by: sender.name,
            note: input.note || null,
          }),
          afterwards(() => activeLocks.update(released)),
          ...alerts.emergencyReleased(describeEmergency(released, this.deps)),
        ],
      }),
    );
  }

  /** When a drill becomes real, a siren that was silenced or has timed out must sound again. */
  private soundAgain(
    member: Barrier,
    sender: Sender,
    at: number,
  ): ManualEdit[] {
    if (member.lock !== 'emergency') return [];
    return member.outputs
      .filter(
        ({ name, inEmergency }) =>
          inEmergency === 'on' && !member.intent.outputs[name]?.on,
      )
      .map(({ name }) =>
        this.deps.effects.applyOrder(
          member.id,
          orderOf({ action: 'output_on', outputName: name }, sender),
          at,
        ),
      );
  }

  private takeEffect(lock: EmergencyRow, isNew: boolean): void {
    const { states, activeLocks, timeline } = this.deps;
    const securedByAnother = isNew
      ? states.membersOf(lock).filter(member => member.emergency?.secured)
      : [];
    activeLocks.update(lock);
    for (const member of states.membersOf(lock)) states.resendPolicy(member);
    for (const member of securedByAnother) timeline.note(lock.id, member);
  }
}
