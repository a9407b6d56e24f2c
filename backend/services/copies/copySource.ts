import { createHmac } from 'node:crypto';
import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import {
  COPY_DIGEST_LENGTH,
  type CopyRecord,
} from '../../../domain/copy/records';
import type { Context } from '../../context';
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

/** Reads what a hub's copy should hold now. */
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

  digestKeyOf(controllerId: string): string {
    return this.context.secrets.digest(`copy of ${controllerId}`);
  }

  /** However many hubs ask, one short slice of work runs at a time, and barriers are served in between. */
  slice<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.turns(async () => {
      await nextLoopTurn();
      return work();
    });
  }
}
