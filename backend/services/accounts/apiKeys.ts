import { EventEmitter } from 'node:events';
import {
  abilitiesOfKey,
  type ApiKey,
  type ApiKeyInput,
  type NewApiKey,
} from '../../../domain/apiKey';
import { fromIso, MINUTE, toIso } from '../../../domain/time';
import type { Context } from '../../context';
import {
  afterwards,
  deleteRows,
  insert,
  updateRows,
  type Change,
} from '../../database/change';
import { readApiKeys } from '../../database/queries/integrations';
import type { ApiKeyRow } from '../../database/tables/integrations';
import { newId } from '../../newId';
import { notSignedIn, type Principal } from '../../principal';
import { found, invalid } from '../../refusal';
import type { Activity, Edit } from '../activity/activity';
import { oneAtATime } from '../oneAtATime';

/** Lets people and secret scanners tell what a leaked key is for. */
const PREFIX = 'bac_';
/** A request must not cost a write, so after a restart the last use may be this much too early. */
const STORE_USE_EVERY_MS = MINUTE;

function logged({ name, role, expiresAt, active }: ApiKeyRow): object {
  return { name, role, expiresAt: toIso(expiresAt), active: active === 1 };
}

/** Bearer tokens for other systems. It emits `changed` when a key may have ended or lost abilities. */
export class ApiKeys extends EventEmitter<{ changed: [] }> {
  private readonly inTurn = oneAtATime();
  private readonly storedUse = new WeakMap<ApiKeyRow, number>();

  private constructor(
    private readonly context: Context,
    private readonly activity: Activity,
    private readonly byDigest: Map<string, ApiKeyRow>,
  ) {
    super();
  }

  static async load(context: Context, activity: Activity): Promise<ApiKeys> {
    const rows = await readApiKeys(context.db);
    const byDigest = new Map(rows.map(row => [row.keyDigest, row]));
    return new ApiKeys(context, activity, byDigest);
  }

  /** Counts as a use of the key. */
  authenticate(token: string): Principal | null {
    if (!token.startsWith(PREFIX)) return null;
    const row = this.working(this.context.secrets.digest(token));
    if (!row) return null;
    this.noteUse(row);
    const { id, name, role, keyDigest } = row;
    return {
      id,
      name,
      abilities: abilitiesOfKey(role),
      confirm: () => {
        if (this.working(keyDigest)?.role !== role) throw notSignedIn();
      },
    };
  }

  list(): ApiKey[] {
    return Array.from(this.byDigest.values(), row => this.describe(row));
  }

  get(id: string): ApiKey {
    return this.describe(this.row(id));
  }

  async create(input: ApiKeyInput, principal: Principal): Promise<NewApiKey> {
    const { secrets, clock } = this.context;
    const key = PREFIX + secrets.newToken();
    const row: ApiKeyRow = {
      id: newId(),
      name: input.name,
      role: input.role,
      keyDigest: secrets.digest(key),
      active: Number(input.active ?? true),
      createdAt: clock.now(),
      expiresAt: this.futureExpiry(input.expiresAt),
      usedAt: null,
    };
    await this.commit(
      principal,
      row,
      { after: logged(row), granted: logged(row) },
      insert('apiKeys', row),
      () => this.byDigest.set(row.keyDigest, row),
    );
    return { ...this.describe(row), key };
  }

  update(
    id: string,
    input: Partial<ApiKeyInput>,
    principal: Principal,
  ): Promise<ApiKey> {
    return this.inTurn(async () => {
      const row = this.row(id);
      const keepsExpiry =
        input.expiresAt === undefined ||
        fromIso(input.expiresAt) === row.expiresAt;
      const columns = {
        name: input.name ?? row.name,
        role: input.role ?? row.role,
        active: Number(input.active ?? row.active),
        expiresAt: keepsExpiry
          ? row.expiresAt
          : this.futureExpiry(input.expiresAt),
      };
      const next = { ...row, ...columns };
      await this.commit(
        principal,
        next,
        { before: logged(row), after: logged(next) },
        updateRows('apiKeys', { id }, columns),
        () => Object.assign(row, columns),
      );
      return this.describe(row);
    });
  }

  remove(id: string, principal: Principal): Promise<void> {
    return this.inTurn(() => {
      const row = this.row(id);
      return this.commit(
        principal,
        row,
        { before: logged(row) },
        deleteRows('apiKeys', { id }),
        () => this.byDigest.delete(row.keyDigest),
      );
    });
  }

  private commit(
    principal: Principal,
    row: ApiKeyRow,
    edit: Edit,
    change: Change,
    remember: () => void,
  ): Promise<void> {
    const { db, feed } = this.context;
    return db.commit([
      change,
      ...this.activity.edit(principal, 'apiKey', row, edit),
      afterwards(() => {
        remember();
        this.emit('changed');
        feed.publish({ type: 'changed', subject: 'api-keys' });
      }),
    ]);
  }

  private futureExpiry(given: string | null | undefined): number | null {
    const expiresAt = fromIso(given ?? null);
    if (this.isPast(expiresAt))
      throw invalid('expiresAt', 'Choose a time in the future');
    return expiresAt;
  }

  private isPast(time: number | null): boolean {
    return time !== null && time <= this.context.clock.now();
  }

  private working(keyDigest: string): ApiKeyRow | undefined {
    const row = this.byDigest.get(keyDigest);
    return row?.active && !this.isPast(row.expiresAt) ? row : undefined;
  }

  private noteUse(row: ApiKeyRow): void {
    const { db, clock, log } = this.context;
    row.usedAt = clock.now();
    const storedAt = this.storedUse.get(row) ?? -Infinity;
    if (clock.monotonic() - storedAt < STORE_USE_EVERY_MS) return;
    this.storedUse.set(row, clock.monotonic());
    db.commit([
      updateRows('apiKeys', { id: row.id }, { usedAt: row.usedAt }),
    ]).catch((err: unknown) =>
      log.warn({ err }, "A key's last use was not stored"),
    );
  }

  private row(id: string): ApiKeyRow {
    const rows = [...this.byDigest.values()];
    return found(
      rows.find(row => row.id === id),
      'API key',
    );
  }

  private describe(row: ApiKeyRow): ApiKey {
    return {
      id: row.id,
      name: row.name,
      role: row.role,
      active: row.active === 1,
      expiresAt: toIso(row.expiresAt),
      expired: this.isPast(row.expiresAt),
      createdAt: toIso(row.createdAt),
      lastUsedAt: toIso(row.usedAt),
    };
  }
}
