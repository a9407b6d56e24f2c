import type { Barrier } from '../../../domain/barrier';
import type { Cancel } from '../../../domain/clock';
import { isSite, type Target } from '../../../domain/command';
import type { Controller } from '../../../domain/controller';
import type { Emergency } from '../../../domain/emergency';
import type { Group } from '../../../domain/group';
import type { Circumstances } from '../../../domain/policy';
import type { Schedule } from '../../../domain/schedule';
import type { Settings } from '../../../domain/settings';
import type { Lock } from '../../../domain/vocabulary';
import { standingEmergencies } from '../../database/queries/emergencies';
import type { EmergencyRow } from '../../database/tables/site';
import type { Foundation } from '../../foundation';
import { found } from '../../refusal';
import type { Sources } from './barrierTracker';
import { Board } from './board';
import {
  Controllers,
  describeController,
  SAVE_PRESENCE_EVERY_MS,
  type KnownController,
} from './controllers';
import { describeEmergency } from './describeEmergency';
import { Layout } from './layout';
import { Locks } from './locks';
import { Standings } from './standings';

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
  readonly standings: Standings;
  readonly board: Board;
  private timers: Cancel[] = [];

  constructor(
    private readonly foundation: Foundation,
    private readonly settings: SettingsSource,
  ) {
    this.controllers = new Controllers(foundation);
    this.standings = new Standings(foundation.db, id =>
      this.board.reconsider(id),
    );
    this.board = new Board(foundation.clock, id => this.sourcesOf(id));
  }

  async start(): Promise<void> {
    const { db, clock, feed, log } = this.foundation;
    await this.layout.load(db);
    await this.controllers.load();
    await this.standings.load();
    for (const lock of await standingEmergencies(db))
      this.locks.standing.set(lock.id, lock);
    this.reconsiderAll();
    this.settings.onChange(() => {
      this.reconsiderAll();
      this.announceLocks();
    });
    this.board.on('barrier', barrier =>
      feed.publish({ type: 'barrier', barrier }),
    );
    this.board.on('removed', ({ id }) =>
      feed.publish({ type: 'barrier_removed', id }),
    );
    this.timers = [
      clock.every(SWEEP_EVERY_MS, () => this.sweep()),
      clock.every(SAVE_PRESENCE_EVERY_MS, () => {
        this.controllers
          .savePresence()
          .catch((err: unknown) =>
            log.error({ err }, 'controller reports not saved'),
          );
      }),
    ];
  }

  async stop(): Promise<void> {
    this.timers.forEach(cancel => cancel());
    await this.controllers.savePresence();
  }

  barrier(id: string): Barrier | undefined {
    return this.board.view(id);
  }

  barrierAt(controllerId: string, channel: string): Barrier | undefined {
    const id = this.layout.barrierIdAt(controllerId, channel);
    return id === undefined ? undefined : this.barrier(id);
  }

  barriers(): Barrier[] {
    return this.board.views();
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
    return this.standings.of(barrierId).lock ? 'locked' : 'none';
  }

  circumstances(barrierId: string): Circumstances {
    return found(this.sourcesOf(barrierId), 'barrier').circumstances;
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
    this.foundation.feed.publishLatest(`emergency ${lock.id}`, () => ({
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
    this.board.on('barrier', listener);
  }

  onBarrierRemoved(listener: (id: string) => void): void {
    this.board.on('removed', ({ id }) => listener(id));
  }

  reconsider(barrierIds: Iterable<string>): void {
    for (const id of barrierIds) this.board.reconsider(id);
  }

  reconsiderAll(): void {
    this.reconsider(this.layout.barriers.keys());
  }

  /** Shows a controller's link on its barriers, if it has changed. */
  showLink(known: KnownController): void {
    const { link } = known.presence;
    if (link === known.shownLink) return;
    known.shownLink = link;
    for (const id of this.layout.channelsOf(known.row.id).values())
      this.board.redraw(id);
    this.foundation.feed.publish({ type: 'changed', subject: 'controllers' });
  }

  private sweep(): void {
    for (const known of this.controllers.all()) this.showLink(known);
    this.board.sweep();
  }

  private sourcesOf(id: string): Sources | undefined {
    const setup = this.layout.barriers.get(id);
    const presence =
      setup && this.controllers.get(setup.controllerId)?.presence;
    if (!setup || !presence) return undefined;
    const locks = this.locks.standingOver(id);
    const circumstances = {
      setup,
      standing: this.standings.of(id),
      emergencySince: locks.at(-1)?.startedAt ?? null,
      schedules: this.layout.schedulesOf(setup),
      timezone: this.settings.current().timezone,
    };
    return {
      circumstances,
      groupIds: this.layout.groupIdsOf(id),
      locks,
      presence,
    };
  }
}

export async function createSite(
  foundation: Foundation,
  { settings }: { settings: SettingsSource },
): Promise<Site> {
  const site = new Site(foundation, settings);
  await site.start();
  return site;
}
