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
import { orderOf } from '../commands/commandRecord';
import type { CommandEffects } from '../commands/commandEffects';
import type { Dispatch } from '../commands/dispatch';
import type { ControlDeps, Sender } from '../control/deps';
import { timelineEntry, type SecurityLog } from './timeline';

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
    private readonly deps: ControlDeps,
    private readonly dispatch: Dispatch,
    private readonly effects: CommandEffects,
    private readonly securityLog: SecurityLog,
  ) {}

  /** Locking a locked target keeps its record and asks the members again. */
  async lock(
    input: CommandInput,
    sender: Sender,
    alongside: readonly Change[] = [],
  ): Promise<Command> {
    const { site } = this.deps;
    const target = targetOf(input);
    const at = this.context.clock.now();
    const note = input.note || null;
    const existing = site.locks.on(target);
    // A real emergency during a drill must not pass for a drill; a drill never downgrades a real one.
    const madeReal = existing?.drill === 1 && !input.drill;
    const lock: EmergencyRow = existing
      ? { ...existing, ...(madeReal && { drill: 0, note }) }
      : {
          id: newId(),
          name: found(site.nameOf(target), 'target'),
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
    const members = site.membersOf(target);

    site.locks.arriving.set(lock.id, lock);
    try {
      this.dispatch.supersede(members);
      return await this.dispatch.launch({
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
            : this.deps.alerts.emergencyLocked({
                ...describeEmergency(lock, site),
                userId: sender.id,
                startedBy: sender.name,
              })),
        ],
      });
    } finally {
      if (site.locks.arriving.get(lock.id) === lock)
        site.locks.arriving.delete(lock.id);
    }
  }

  async release(input: CommandInput, sender: Sender): Promise<Command> {
    const { site, alerts } = this.deps;
    const target = targetOf(input);
    const lock = site.locks.on(target);
    if (!lock)
      throw new Refusal(
        409,
        'no_such_lock',
        'This target has no emergency lock of its own',
      );
    const { name, members: last } = describeEmergency(lock, site);
    requireName(input, name);

    const at = this.context.clock.now();
    const members = site.membersOf(target);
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
    site.locks.leaving.add(lock.id);
    try {
      return await this.dispatch.launch({
        input,
        sender,
        members,
        lock,
        refusalAt: unlessOffline,
        alongside: [
          afterwards(() => site.locks.standing.delete(lock.id)),
          ...members.flatMap(member =>
            this.effects.standing(member.id, orderOf(input, sender), at),
          ),
          put('emergencies', ['id'], released),
          timelineEntry(lock.id, {
            at,
            kind: 'released',
            by: sender.name,
            note: input.note || null,
          }),
          afterwards(() => {
            site.reconsider(site.layout.membersOf(target));
            site.announceLock(released);
          }),
          ...alerts.emergencyReleased(describeEmergency(released, site)),
        ],
      });
    } finally {
      site.locks.leaving.delete(lock.id);
    }
  }

  /** What was silenced for the drill, or has run its time, must be heard for the real thing. */
  private soundAgain(member: Barrier, sender: Sender, at: number): Change[] {
    if (member.lock !== 'emergency') return [];
    return member.outputs
      .filter(
        ({ name, inEmergency }) =>
          inEmergency === 'on' && !member.intent.outputs[name]?.on,
      )
      .flatMap(({ name }) =>
        this.effects.standing(
          member.id,
          orderOf({ action: 'output_on', outputName: name }, sender),
          at,
        ),
      );
  }

  private takeEffect(lock: EmergencyRow, isNew: boolean): void {
    const { site } = this.deps;
    const securedByAnother = isNew
      ? site.membersOf(lock).filter(member => member.emergency?.secured)
      : [];
    site.locks.standing.set(lock.id, lock);
    site.reconsider(site.layout.membersOf(lock));
    for (const member of site.membersOf(lock))
      site.states.emit('policy', member.controllerId, member.channel);
    for (const member of securedByAnother)
      this.securityLog.note(lock.id, member);
    site.announceLock(lock);
  }
}
