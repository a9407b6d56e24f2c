import { createHmac } from 'node:crypto';
import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { matchKey } from '../../../domain/access/credentials';
import {
  COPY_DIGEST_LENGTH,
  type CopyRecord,
} from '../../../domain/copy/records';
import type { Context } from '../../context';
import { credentialKeysAfter } from '../../database/queries/copies';
import { entriesOf } from '../../database/queries/entries';
import { permissionsByKey } from '../../database/queries/permissions';
import type { Blocks } from '../access/blocks';
import type { SiteSettings } from '../accounts/settings';
import type { BarrierStates } from '../barriers/barrierStates';
import { oneAtATime } from '../oneAtATime';
import type { Holidays } from '../permissions/holidays';
import type { Profiles } from '../permissions/profiles';
import { fromRow } from '../permissions/storedPermission';
import type { Layout } from '../setup/layout';
import type { ChangeLog } from './changeLog';
import { RuleDigests } from './channelRules';
import {
  appliesTo,
  copiedBlock,
  copiedPermission,
  type Held,
  type IsNeeded,
  needsOf,
  type Scope,
} from './copied';

export interface SourceDeps {
  layout: Layout;
  states: BarrierStates;
  settings: SiteSettings;
  profiles: Profiles;
  holidays: Holidays;
  blocks: Blocks;
  changeLog: ChangeLog;
}

/** A copy at one moment. Its credentials follow from the revision and the scope. */
export interface CopyState {
  revision: number;
  scope: Scope;
  /** Stands for the channels' rules. They travel ahead of the copy, so its last part confirms them too. */
  rules: string;
  /** All records but the credentials. They lack the digest key, as this state is stored. */
  records: CopyRecord[];
}

type Found = Held & { sealedCode?: string | null };

/** A millisecond or two of work. */
const KEYS_A_SLICE = 50;
/** Beyond this, searching for the permissions that name them costs more than a whole copy. */
const MOST_CHANGED_IDS = 20;

function idsThatDiffer(one: Scope, other: Scope): string[] {
  const [ours, theirs] = [new Set(one.ids), new Set(other.ids)];
  return [...one.ids, ...other.ids].filter(
    id => ours.has(id) !== theirs.has(id),
  );
}

export function needsWholeCopy(from: Scope, to: Scope): boolean {
  return (
    from.admitsClass !== to.admitsClass ||
    (from.ids.length === 0) !== (to.ids.length === 0) ||
    idsThatDiffer(from, to).length > MOST_CHANGED_IDS
  );
}

function keyOfRecord({ kind, id }: CopyRecord): string {
  return `${kind}/${id}`;
}

/** Makes the records of hubs' copies. However many hubs ask, one short slice runs at a time, and barriers are served in between. */
export class CopySource {
  private readonly turns = oneAtATime();
  private readonly ruleDigests: RuleDigests;

  constructor(
    private readonly context: Context,
    private readonly deps: SourceDeps,
  ) {
    this.ruleDigests = new RuleDigests(deps);
  }

  /** How a hub's copy names the record of a stored key. The key of these digests opens nothing else. */
  idsFor(controllerId: string): (key: string) => string {
    const digestKey = this.digestKeyOf(controllerId);
    return key =>
      createHmac('sha256', digestKey)
        .update(key)
        .digest('base64url')
        .slice(0, COPY_DIGEST_LENGTH);
  }

  stateOf(controllerId: string): Promise<CopyState> {
    return this.slice(async () => {
      const { layout, states, settings, holidays, changeLog } = this.deps;
      const rules = await this.ruleDigests.of(controllerId, nextLoopTurn);
      const revision = changeLog.head;
      const { timezone, country, offlineDays } = settings.current();
      const records: CopyRecord[] = [
        { kind: 'site', id: '', body: { timezone, country, offlineDays } },
      ];
      const ids = new Set<string>();
      for (const [channel, id] of layout.channelsOf(controllerId)) {
        if (layout.barrier(id)?.whenOffline !== 'permissions') continue;
        const groups = layout
          .groupIdsOf(id)
          .map(each => ({ id: each, name: layout.group(each)?.name ?? '' }));
        const { emergency } = states.locksAt(id);
        records.push({
          kind: 'barrier',
          id: channel,
          body: { id, groups, emergency },
        });
        ids.add(id);
        for (const group of groups) ids.add(group.id);
      }
      if (ids.size === 0)
        return {
          revision,
          rules,
          records,
          scope: { ids: [], admitsClass: false },
        };

      records.push({ kind: 'holidays', id: '', body: [...holidays.dates()] });
      for (const [id, profile] of this.deps.profiles.byId) {
        const { name, targets, weeklyWindows, onHolidays } = profile;
        const body = { name, targets, weeklyWindows, onHolidays };
        records.push({ kind: 'profile', id, body });
        if (targets.some(target => ids.has(target))) ids.add(id);
      }
      const classes = await this.find([...changeLog.classKeys]);
      const admitsClass = [...classes.values()].some(({ permissions }) =>
        permissions.some(each => appliesTo(each, ids)),
      );
      return {
        revision,
        rules,
        records,
        scope: { ids: [...ids], admitsClass },
      };
    });
  }

  async *whole(
    controllerId: string,
    { records, scope }: CopyState,
  ): AsyncGenerator<CopyRecord[]> {
    yield records.map(record => this.withDigestKey(controllerId, record));
    if (scope.ids.length === 0) return;
    const isNeeded = needsOf(scope);
    const recordsOf = (keys: string[]): Promise<CopyRecord[]> =>
      this.credentialRecords(controllerId, keys, (key, held) =>
        isNeeded(key, held) ? 'send' : null,
      );
    const blocked = this.deps.blocks.all().map(({ key }) => key);
    while (blocked.length > 0)
      yield await recordsOf(blocked.splice(0, KEYS_A_SLICE));
    for await (const keys of this.keys()) yield await recordsOf(keys);
  }

  /** Revocations go first, as a change of the scope may bring many records. */
  async *changes(
    controllerId: string,
    from: CopyState,
    to: CopyState,
  ): AsyncGenerator<CopyRecord[]> {
    const [wasNeeded, isNeeded] = [needsOf(from.scope), needsOf(to.scope)];
    const needs = { wasNeeded, isNeeded };
    yield* this.edited(controllerId, from.revision, to.revision, needs);

    const old = new Map(from.records.map(each => [keyOfRecord(each), each]));
    const changed = to.records.filter(record => {
      const before = old.get(keyOfRecord(record));
      old.delete(keyOfRecord(record));
      return !isDeepStrictEqual(before, record);
    });
    yield [
      ...changed.map(record => this.withDigestKey(controllerId, record)),
      ...Array.from(old.values(), record => ({ ...record, body: null })),
    ];

    const moved = idsThatDiffer(from.scope, to.scope);
    if (moved.length === 0) return;
    for await (const keys of this.keys(moved))
      yield await this.credentialRecords(controllerId, keys, (key, held) => {
        if (isNeeded(key, held) === wasNeeded(key, held)) return null;
        return isNeeded(key, held) ? 'send' : 'remove';
      });
    // That search misses what was edited or deleted while it ran, and no later change knows the old scope.
    const { head } = this.deps.changeLog;
    yield* this.edited(controllerId, to.revision, head, needs);
  }

  private async *edited(
    controllerId: string,
    after: number,
    through: number,
    { wasNeeded, isNeeded }: Record<'wasNeeded' | 'isNeeded', IsNeeded>,
  ): AsyncGenerator<CopyRecord[]> {
    const pages = this.deps.changeLog.between(after, through, KEYS_A_SLICE);
    for await (const page of pages) {
      const keys = page.map(({ key }) => key);
      yield await this.credentialRecords(controllerId, keys, (key, held) => {
        if (isNeeded(key, held)) return 'send';
        const wasHeld =
          wasNeeded(key, held) ||
          page.some(each => each.key === key && wasNeeded(key, each.before));
        return wasHeld ? 'remove' : null;
      });
    }
  }

  /** What each key finds now. */
  async find(keys: readonly string[]): Promise<Map<string, Found>> {
    const { db } = this.context;
    const found = new Map<string, Found>(
      keys.map(key => [
        key,
        {
          permissions: [],
          blocks: this.deps.blocks.withKey(key).map(copiedBlock),
        },
      ]),
    );
    if (keys.length === 0) return found;
    const rows = await permissionsByKey(db, [...found.keys()]);
    const tallies = await entriesOf(
      db,
      rows.filter(({ maxEntries }) => maxEntries !== null).map(({ id }) => id),
    );
    for (const row of rows) {
      const { key, id } = row;
      const [held, permission] = [found.get(key), fromRow(row)];
      if (!held) continue;
      held.permissions.push(
        copiedPermission(permission, key, tallies.get(id)?.entries),
      );
      held.sealedCode ??= permission.credentials.find(
        each => each.key === key && each.method === 'qr',
      )?.value;
    }
    return found;
  }

  private async *keys(naming?: string[]): AsyncGenerator<string[]> {
    const { db } = this.context;
    for (let after = ''; ;) {
      const keys = await credentialKeysAfter(db, after, KEYS_A_SLICE, naming);
      const last = keys.at(-1);
      if (last === undefined) return;
      yield keys;
      after = last;
    }
  }

  private credentialRecords(
    controllerId: string,
    keys: readonly string[],
    actionOn: (key: string, held: Held) => 'send' | 'remove' | null,
  ): Promise<CopyRecord[]> {
    return this.slice(async () => {
      const idOf = this.idsFor(controllerId);
      const records: CopyRecord[] = [];
      for (const [key, { sealedCode, ...held }] of await this.find(keys)) {
        const action = actionOn(key, held);
        if (!action) continue;
        const code = sealedCode && this.context.secrets.open(sealedCode);
        records.push({
          kind: 'credential',
          id: idOf(key),
          alias: code ? idOf(matchKey('qr', code)) : undefined,
          body: action === 'send' ? held : null,
        });
      }
      return records;
    });
  }

  private withDigestKey(controllerId: string, record: CopyRecord): CopyRecord {
    if (record.kind !== 'site' || !record.body) return record;
    const digestKey = this.digestKeyOf(controllerId);
    return { ...record, body: { ...record.body, digestKey } };
  }

  private digestKeyOf(controllerId: string): string {
    return this.context.secrets.digest(`copy of ${controllerId}`);
  }

  private slice<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.turns(async () => {
      await nextLoopTurn();
      return work();
    });
  }
}
