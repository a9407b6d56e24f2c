import { isDeepStrictEqual } from 'node:util';
import { matchKey } from '../../../domain/access/credentials';
import type { CopyRecord } from '../../../domain/copy/records';
import type { Context } from '../../context';
import { credentialKeysAfter } from '../../database/queries/copies';
import type { Blocks } from '../access/blocks';
import type { ChangeLog } from './changeLog';
import { type Held, type IsNeeded, needsOf, type Scope } from './copied';
import type { CopySource, CopyState } from './copySource';

interface Deps {
  source: CopySource;
  blocks: Blocks;
  changeLog: ChangeLog;
}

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

/** Makes the records that a hub is sent, a short page at a time: a whole copy, or what turns one into another. */
export class CopyPages {
  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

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
    const { source } = this.deps;
    return source.slice(async () => {
      const idOf = source.idsFor(controllerId);
      const records: CopyRecord[] = [];
      for (const [key, { sealedCode, ...held }] of await source.find(keys)) {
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
    const digestKey = this.deps.source.digestKeyOf(controllerId);
    return { ...record, body: { ...record.body, digestKey } };
  }
}
