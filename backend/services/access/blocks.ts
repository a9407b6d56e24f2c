import { isSecret } from '../../../domain/access/credentials';
import {
  blockOn,
  isSameCredential,
  type Keyed,
} from '../../../domain/access/matching';
import type { Block, BlockInput } from '../../../domain/block';
import { type Caller, can } from '../../../domain/roles';
import { toIso } from '../../../domain/time';
import type { Context } from '../../context';
import {
  afterwards,
  type Change,
  deleteRows,
  insert,
} from '../../database/change';
import { allBlocks } from '../../database/queries/blocks';
import { permissionsByKey } from '../../database/queries/permissions';
import type { BlockRow } from '../../database/tables/permissions';
import { newId } from '../../newId';
import type { Principal } from '../../principal';
import { found, invalid } from '../../refusal';
import type { SiteSettings } from '../accounts/settings';
import type { Activity } from '../activity/activity';
import type { ChangeLog } from '../copies/changeLog';
import type { AccessChanges } from '../permissions/accessChanges';
import { fromRow, storableTime } from '../permissions/storedPermission';
import { credentialToBlock } from './credentialToBlock';

interface Deps {
  settings: SiteSettings;
  activity: Activity;
  accessChanges: AccessChanges;
  changeLog: ChangeLog;
}

/** Credentials that are denied everywhere, whatever the permissions say. Held in memory for the reads. */
export class Blocks {
  private readonly byId = new Map<string, BlockRow>();
  private readonly byKey = new Map<string, BlockRow[]>();

  private constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  static async load(context: Context, deps: Deps): Promise<Blocks> {
    const blocks = new Blocks(context, deps);
    for (const row of await allBlocks(context.db)) blocks.hold(row);
    return blocks;
  }

  /** Also those that have ended, until retention deletes them. */
  all(): BlockRow[] {
    return [...this.byId.values()];
  }

  endedBefore(time: number): string[] {
    return this.all()
      .filter(({ until }) => until !== null && until < time)
      .map(({ id }) => id);
  }

  withKey(key: string): readonly BlockRow[] {
    return this.byKey.get(key) ?? [];
  }

  on(credential: Keyed, at: number): BlockRow | null {
    return blockOn(credential, this.withKey(credential.key), at);
  }

  /** Those in force, newest first. */
  inForce(): BlockRow[] {
    const now = this.context.clock.now();
    return this.all()
      .filter(({ until }) => until === null || until > now)
      .reverse();
  }

  async get(caller: Caller, id: string): Promise<Block> {
    const row = found(this.byId.get(id), 'block');
    return found((await this.describe(caller, [row]))[0], 'block');
  }

  async create(principal: Principal, input: BlockInput): Promise<Block> {
    const { db, clock } = this.context;
    const { country } = this.deps.settings.current();
    const blocked = await credentialToBlock(
      this.context,
      principal,
      input,
      country,
    );
    const since = clock.now();
    const until = input.until ? storableTime(input.until) : null;
    if (until !== null && until <= since)
      throw invalid('until', 'The end must come after the start');
    const row: BlockRow = {
      id: newId(),
      ...blocked,
      value: isSecret(blocked.method) ? null : blocked.value,
      reason: input.reason,
      since,
      until,
      userName: principal.name,
    };
    await db.commit([
      insert('blocks', row),
      ...this.logged(principal, row, 'created'),
      afterwards(() => this.hold(row)),
      ...this.deps.changeLog.ofBlocks([row], 'added'),
      this.deps.accessChanges.announce('blocks', [row.id]),
    ]);
    return this.get(principal, row.id);
  }

  remove(principal: Principal, id: string): Promise<void> {
    const row = found(this.byId.get(id), 'block');
    return this.context.db.commit([
      ...this.logged(principal, row, 'deleted'),
      ...this.forget([id]),
    ]);
  }

  /** In memory only: erasure rewrites the stored ones. */
  rewriteReasons(rewrite: (text: string) => string): void {
    for (const row of this.byId.values()) row.reason = rewrite(row.reason);
  }

  /** Deletes with no activity entry, for retention and erasure. */
  forget(ids: readonly string[]): Change[] {
    if (ids.length === 0) return [];
    return [
      deleteRows('blocks', { id: ids }),
      ...this.deps.changeLog.ofBlocks(
        ids.flatMap(id => this.byId.get(id) ?? []),
        'removed',
      ),
      afterwards(() => ids.forEach(id => this.drop(id))),
      this.deps.accessChanges.announce('blocks', ids),
    ];
  }

  async describe(caller: Caller, rows: readonly BlockRow[]): Promise<Block[]> {
    const keys = rows.map(({ key }) => key);
    // Newest first: where a credential was handed on, its present holder is meant.
    const holders = (await permissionsByKey(this.context.db, keys))
      .sort((one, other) => other.holder - one.holder)
      .map(fromRow);
    return rows.map(row => {
      const holder = holders.find(({ credentials }) =>
        credentials.some(each => isSameCredential(each, row)),
      );
      const readable = row.method === 'plate' || can(caller, 'readSensitive');
      return {
        id: row.id,
        method: row.method,
        value: readable ? row.value : null,
        permissionId: holder?.id ?? null,
        holderName: holder?.holderName ?? null,
        reason: row.reason,
        since: toIso(row.since),
        until: toIso(row.until),
        by: row.userName,
      };
    });
  }

  private logged(
    principal: Principal,
    { id, method, value, reason, until }: BlockRow,
    action: 'created' | 'deleted',
  ): Change[] {
    const view = {
      credentials: [{ method, value, revoked: false }],
      reason,
      until: toIso(until),
    };
    return this.deps.activity.edit(
      principal,
      'block',
      { id, name: '' },
      action === 'created' ? { after: view, granted: view } : { before: view },
    );
  }

  private hold(row: BlockRow): void {
    this.byId.set(row.id, row);
    this.byKey.set(row.key, [...(this.byKey.get(row.key) ?? []), row]);
  }

  private drop(id: string): void {
    const row = this.byId.get(id);
    if (!row) return;
    this.byId.delete(id);
    const others = this.byKey.get(row.key)?.filter(each => each !== row) ?? [];
    if (others.length > 0) this.byKey.set(row.key, others);
    else this.byKey.delete(row.key);
  }
}
