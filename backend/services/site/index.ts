import type { Barrier } from '../../../domain/barrier';
import type { Cancel } from '../../../domain/clock';
import { isSite, type Target } from '../../../domain/command';
import type { Controller } from '../../../domain/controller';
import type { Emergency } from '../../../domain/emergency';
import type { Group } from '../../../domain/group';
import type { PolicyInputs } from '../../../domain/policy';
import type { Schedule } from '../../../domain/schedule';
import type { Settings } from '../../../domain/settings';
import type { Lock } from '../../../domain/vocabulary';
import { standingEmergencies } from '../../database/queries/emergencies';
import type { EmergencyRow } from '../../database/tables/site';
import type { Context } from '../../context';
import { found } from '../../refusal';
import type { Sources } from '../barriers/barrierTracker';
import { BarrierStates } from '../barriers/barrierStates';
import {
  Controllers,
  describeController,
  SAVE_CONNECTIONS_EVERY_MS,
  type KnownController,
} from '../barriers/controllers';
import { describeEmergency } from '../emergency/describeEmergency';
import { Layout } from '../setup/layout';
import { Locks } from '../emergency/locks';
import { ManualStates } from '../barriers/manualStates';

const SWEEP_EVERY_MS = 250;

interface SettingsSource {
  current(): Settings;
  onChange(listener: () => void): unknown;
}

/** The site as it stands now. One backend serves an instance, so all of it is answered from memory. */
export class Site {
  readonly layout = new Layout();
  readonly locks = new Locks(this.layout);
  readonly controllers: Controllers;
  readonly manualStates: ManualStates;
  readonly states: BarrierStates;
  private timers: Cancel[] = [];

  constructor(
    private readonly context: Context,
    private readonly settings: SettingsSource,
  ) {
    this.controllers = new Controllers(context);
    this.manualStates = new ManualStates(context.db, id =>
      this.states.recomputePolicy(id),
    );
    this.states = new BarrierStates(context.clock, id => this.sourcesOf(id));
  }

  async start(): Promise<void> {
    const { db, clock, feed, log } = this.context;
    await this.layout.load(db);
    await this.controllers.load();
    await this.manualStates.load();
    for (const lock of await standingEmergencies(db))
      this.locks.standing.set(lock.id, lock);
    this.reconsiderAll();
    this.settings.onChange(() => {
      this.reconsiderAll();
      this.announceLocks();
    });
    this.states.on('barrier', barrier =>
      feed.publish({ type: 'barrier', barrier }),
    );
    this.states.on('removed', ({ id }) =>
      feed.publish({ type: 'barrier_removed', id }),
    );
    this.timers = [
      clock.every(SWEEP_EVERY_MS, () => this.sweep()),
      clock.every(SAVE_CONNECTIONS_EVERY_MS, () => {
        this.controllers
          .saveConnections()
          .catch((err: unknown) =>
            log.error({ err }, 'controller reports not saved'),
          );
      }),
    ];
  }

  async stop(): Promise<void> {
    this.timers.forEach(cancel => cancel());
    await this.controllers.saveConnections();
  }

  barrier(id: string): Barrier | undefined {
    return this.states.view(id);
  }

  barrierAt(controllerId: string, channel: string): Barrier | undefined {
    const id = this.layout.barrierIdAt(controllerId, channel);
    return id === undefined ? undefined : this.barrier(id);
  }

  barriers(): Barrier[] {
    return this.states.views();
  }

  membersOf(target: Target): Barrier[] {
    return this.layout
      .membersOf(target)
      .map(id => this.barrier(id))
      .filter(member => member !== undefined);
  }

  nameOf(target: Target): string | undefined {
    if (isSite(target)) return this.settings.current().siteName;
    return (
      target.barrierId
        ? this.barrier(target.barrierId)
        : this.group(target.groupId ?? '')
    )?.name;
  }

  group(id: string): Group | undefined {
    return this.layout.groups.get(id);
  }

  groups(): Group[] {
    return [...this.layout.groups.values()];
  }

  schedule(id: string): Schedule | undefined {
    return this.layout.schedules.get(id);
  }

  controller(id: string): Controller | undefined {
    const known = this.controllers.get(id);
    return known && describeController(known);
  }

  /** For decisions: it counts an emergency lock that is still being committed. */
  lockOf(barrierId: string): Lock {
    if (this.locks.anyOver(barrierId)) return 'emergency';
    return this.manualStates.of(barrierId).lock ? 'locked' : 'none';
  }

  policyInputs(barrierId: string): PolicyInputs {
    return found(this.sourcesOf(barrierId), 'barrier').policyInputs;
  }

  standingEmergencies(): Emergency[] {
    return Array.from(this.locks.standing.values(), lock =>
      describeEmergency(lock, this),
    ).reverse();
  }

  emergenciesOver(
    barrierId: string,
  ): Pick<Emergency, 'id' | 'name' | 'drill'>[] {
    const all = new Map([...this.locks.standing, ...this.locks.arriving]);
    return [...all.values()]
      .filter(lock => this.layout.covers(lock, barrierId))
      .map(lock => ({
        id: lock.id,
        name: this.nameOf(lock) ?? lock.name,
        drill: lock.drill === 1,
      }));
  }

  announceLock(lock: EmergencyRow): void {
    this.context.feed.publishLatest(`emergency ${lock.id}`, () => ({
      type: 'emergency',
      emergency: describeEmergency(lock, this),
    }));
  }

  /** After an edit that can change a lock's members, or the name that its release must type. */
  announceLocks(): void {
    for (const lock of this.locks.standing.values()) this.announceLock(lock);
  }

  onBarrierChange(
    listener: (next: Barrier, previous: Barrier | undefined) => void,
  ): void {
    this.states.on('barrier', listener);
  }

  onBarrierRemoved(listener: (id: string) => void): void {
    this.states.on('removed', ({ id }) => listener(id));
  }

  reconsider(barrierIds: Iterable<string>): void {
    for (const id of barrierIds) this.states.recomputePolicy(id);
  }

  reconsiderAll(): void {
    this.reconsider(this.layout.barriers.keys());
  }

  /** Shows a controller's link on its barriers, if it has changed. */
  showLink(known: KnownController): void {
    const { link } = known.connection;
    if (link === known.shownLink) return;
    known.shownLink = link;
    for (const id of this.layout.channelsOf(known.row.id).values())
      this.states.refreshStatus(id);
    this.context.feed.publish({ type: 'changed', subject: 'controllers' });
  }

  private sweep(): void {
    for (const known of this.controllers.all()) this.showLink(known);
    this.states.sweep();
  }

  private sourcesOf(id: string): Sources | undefined {
    const setup = this.layout.barriers.get(id);
    const connection =
      setup && this.controllers.get(setup.controllerId)?.connection;
    if (!setup || !connection) return undefined;
    const locks = this.locks.standingOver(id);
    const policyInputs = {
      setup,
      manual: this.manualStates.of(id),
      emergencySince: locks.at(-1)?.startedAt ?? null,
      schedules: this.layout.schedulesOf(setup),
      timezone: this.settings.current().timezone,
    };
    return {
      policyInputs,
      groupIds: this.layout.groupIdsOf(id),
      locks,
      connection,
    };
  }
}

export async function createSite(
  context: Context,
  { settings }: { settings: SettingsSource },
): Promise<Site> {
  const site = new Site(context, settings);
  await site.start();
  return site;
}
