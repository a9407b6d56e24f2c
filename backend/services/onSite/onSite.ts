import { EventEmitter } from 'node:events';
import type { Cancel } from '../../../domain/clock';
import {
  listingSearch,
  type ListGaps,
  type OnSiteCount,
  type OnSitePage,
  type OnSiteQuery,
  type OnSiteState,
  type PersonOnSite,
} from '../../../domain/onSite';
import type { Settings } from '../../../domain/settings';
import { DAY, HOUR, SECOND, toIso } from '../../../domain/time';
import type { Context } from '../../context';
import type { RollCallEntryRow } from '../../database/tables/rollCalls';
import type { Principal } from '../../principal';
import { Refusal } from '../../refusal';
import type { SiteSettings } from '../accounts/settings';
import type { Activity } from '../activity/activity';
import type { Connections } from '../barriers/connections';
import type { MovementLog } from '../movements/movementLog';
import { badCursor } from '../paging';
import type { Layout } from '../setup/layout';
import type { Looks } from './looks';
import { PassageFollower } from './passageFollower';
import { Sightings, type Sighting, type Trail } from './sightings';

/** For this long after their time has run out, a roll call lists somebody as "probably left". */
const PROBABLY_LEFT_MS = DAY;
/** Consoles fetch the list again when told, which a busy site must not make them do without pause. */
const ANNOUNCE_AFTER_MS = 2 * SECOND;

interface Deps {
  layout: Layout;
  connections: Connections;
  movementLog: MovementLog;
  settings: SiteSettings;
  activity: Activity;
  looks: Looks;
}

function rulesOf(settings: Settings): string {
  return `${settings.listsWhoIsOnSite} ${settings.onSiteHours} ${settings.retentionDays}`;
}

/** Who is on site, worked out from the history. It denies nobody. It emits whose whereabouts may have changed. */
export class OnSite extends EventEmitter<{
  seen: [people: readonly string[]];
}> {
  private readonly follower: PassageFollower;
  /** The barriers that are marked `leavesSite`. */
  private readonly exits = new Set<string>();
  private cancelAnnouncement: Cancel | null = null;

  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {
    super();
    const { layout, connections, movementLog, settings } = deps;
    this.follower = new PassageFollower(context, {
      movementLog,
      oldest: () => this.oldest(),
    });
    this.follower.on('seen', people => {
      this.emit('seen', people);
      this.announceSoon();
    });
    connections.on('link', () => {
      if (this.state() === 'on') this.announceSoon();
    });
    layout.on('barriers', ids => {
      if (this.markExits(ids)) this.readAgain();
    });
    let rules = rulesOf(settings.current());
    settings.onChange(changed => {
      if (rules === rulesOf(changed)) return;
      rules = rulesOf(changed);
      this.readAgain();
    });
    this.markExits(layout.barriers().map(({ id }) => id));
    if (this.state() === 'on') this.follower.prepare();
  }

  state(): OnSiteState {
    if (!this.deps.settings.current().listsWhoIsOnSite) return 'off';
    return this.exits.size > 0 ? 'on' : 'not_set_up';
  }

  /** Up to date, and empty while the list is turned off. */
  async sightings(): Promise<Sightings> {
    return this.state() === 'off' ? new Sightings() : this.follower.current();
  }

  /** What the readers say of somebody at a time. */
  seenAs(last: Sighting, at: number): RollCallEntryRow['seenAs'] {
    if (last.departedAt !== null) return 'left';
    if (last.direction === 'out' && this.exits.has(last.barrierId))
      return 'left';
    return last.at > at - this.unseenMs() ? 'missing' : 'probably_left';
  }

  /** Whether this is somebody's own trail, and recent enough to be called. */
  isListed({ person, sightings: [last] }: Trail): boolean {
    return last.person === person && last.at >= this.oldest();
  }

  gaps(sightings: Sightings): ListGaps {
    const { layout, connections, settings } = this.deps;
    const from = this.context.clock.now() - this.unseenMs();
    let unnamedExits = 0;
    for (const { at, barrierId } of sightings.unnamed())
      if (at > from && this.exits.has(barrierId)) unnamedExits += 1;
    return {
      state: this.state(),
      hours: settings.current().onSiteHours,
      unnamedExits,
      offlineHubs: [...connections.all()]
        .filter(
          ({ row, connection }) =>
            connection.link !== 'connected' &&
            layout.channelsOf(row.id).size > 0,
        )
        .map(({ row }) => row.name),
    };
  }

  async count(): Promise<OnSiteCount> {
    return (await this.survey()).count;
  }

  async list(
    principal: Principal,
    { q, cursor, limit }: OnSiteQuery,
  ): Promise<OnSitePage> {
    const [{ count, all, isHere }] = await Promise.all([
      this.survey(),
      this.state() === 'on' && this.deps.looks.record(principal, 'on_site'),
    ]);
    const before = cursor
      ? all.findIndex(({ serial }) => serial === Number(cursor))
      : -1;
    if (cursor && before < 0) throw badCursor();
    const isFound = listingSearch(q);
    const rest: Trail[] = [];
    for (const trail of all.slice(before + 1)) {
      if (isFound(trail.keys) && isHere(trail)) rest.push(trail);
      if (rest.length > limit) break;
    }
    const last = rest.length > limit ? rest[limit - 1] : undefined;
    return {
      ...count,
      items: rest.slice(0, limit).map(describePerson),
      next: last ? String(last.serial) : null,
    };
  }

  /** By the movement in which they were last seen, so that a list that is out of date cannot strike off somebody who is back. */
  async markLeft(principal: Principal, movementId: string): Promise<void> {
    const { all, isHere } = await this.survey();
    const [last] =
      all.find(trail => trail.sightings[0].id === movementId && isHere(trail))
        ?.sightings ?? [];
    if (!last)
      throw new Refusal(
        409,
        'seen_since',
        'They have left or have been seen again since. Look at the list again',
      );
    principal.confirm();
    await this.follower.depart(
      movementId,
      // A hub's clock may be a little ahead.
      Math.max(this.context.clock.now(), last.at),
      this.deps.activity.record({
        kind: 'edit',
        action: 'marked_left',
        by: principal,
        subject: 'movement',
        subjectId: movementId,
      }),
    );
  }

  /** For when the history or the rules have changed under it, as by an erasure. */
  readAgain(): void {
    this.follower.forget();
    if (this.state() === 'on') this.follower.prepare();
    this.announce();
  }

  async stop(): Promise<void> {
    await this.follower.stop();
    this.cancelAnnouncement?.();
  }

  private async survey(): Promise<{
    count: OnSiteCount;
    all: readonly Trail[];
    isHere: (trail: Trail) => boolean;
  }> {
    const isOn = this.state() === 'on';
    const sightings = isOn ? await this.sightings() : new Sightings();
    const now = this.context.clock.now();
    const isHere = ({ person, sightings: { 0: last } }: Trail): boolean =>
      last.person === person && this.seenAs(last, now) === 'missing';
    const all = sightings.all();
    const count = isOn ? all.filter(isHere).length : null;
    return { count: { ...this.gaps(sightings), count }, all, isHere };
  }

  private unseenMs(): number {
    return this.deps.settings.current().onSiteHours * HOUR;
  }

  private oldest(): number {
    const keptMs = this.deps.settings.current().retentionDays * DAY;
    return (
      this.context.clock.now() -
      Math.min(this.unseenMs() + PROBABLY_LEFT_MS, keptMs)
    );
  }

  /** Returns whether any of these barriers has gained or lost its mark. */
  private markExits(ids: Iterable<string>): boolean {
    const changed = [...ids].filter(
      id =>
        this.exits.has(id) !==
        Boolean(this.deps.layout.barrier(id)?.leavesSite),
    );
    for (const id of changed) if (!this.exits.delete(id)) this.exits.add(id);
    return changed.length > 0;
  }

  private announceSoon(): void {
    this.cancelAnnouncement ??= this.context.clock.after(
      ANNOUNCE_AFTER_MS,
      () => this.announce(),
    );
  }

  private announce(): void {
    this.cancelAnnouncement?.();
    this.cancelAnnouncement = null;
    this.context.feed.publish({ type: 'changed', subject: 'on-site' });
  }
}

function describePerson({ sightings: [last] }: Trail): PersonOnSite {
  return {
    id: last.id,
    permissionId: last.permissionId,
    holderName: last.holderName,
    company: last.company,
    plate: last.plate,
    letInBy: last.letInBy,
    barrierId: last.barrierId,
    barrierName: last.barrierName,
    lastSeenAt: toIso(last.at),
  };
}
