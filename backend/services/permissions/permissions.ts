import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import type { Dependants, Page } from '../../../domain/fields';
import {
  type BulkEdit,
  type BulkResult,
  type Company,
  MOST_IN_BULK,
  type Permission,
  type PermissionFilter,
  type PermissionInput,
  type PermissionPatch,
  type PermissionQuery,
  statusAt,
} from '../../../domain/permission';
import { type Caller, can, SEES_EVERYTHING } from '../../../domain/roles';
import { toIso } from '../../../domain/time';
import type { Context } from '../../context';
import { entriesOf } from '../../database/queries/entries';
import {
  companies,
  countPermissions,
  findPermissions,
  type PermissionSearch,
  permissionsTargeting,
} from '../../database/queries/permissionList';
import { permissionsById } from '../../database/queries/permissions';
import type { Principal } from '../../principal';
import { found, invalid } from '../../refusal';
import type { SiteSettings } from '../accounts/settings';
import type { Blocks } from '../access/blocks';
import { editInBulk } from './bulkEdit';
import type { Draft } from './drafts';
import { cursorAfter, orderOf, searchOf } from './permissionList';
import type { PermissionWriter } from './permissionWriter';
import type { Profiles } from './profiles';
import {
  countsEntries,
  fromRow,
  type StoredCredential,
  type StoredPermission,
} from './storedPermission';

interface Deps {
  writer: PermissionWriter;
  profiles: Profiles;
  blocks: Blocks;
  settings: SiteSettings;
}

interface Named {
  id: string;
  name: string;
}

const ROWS_PER_READ = 500;

/** Permissions stay in the database, so that their number costs neither start-up time nor memory. */
export class Permissions {
  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  async list(
    caller: Caller,
    query: PermissionQuery,
  ): Promise<Page<Permission>> {
    const { db } = this.context;
    const { limit } = query;
    const order = await orderOf(db, query);
    const search = this.searchOf(caller, query);
    const rows = await findPermissions(db, search, order, limit + 1);
    const last = rows.length > limit ? rows[limit - 1] : undefined;
    return {
      items: await this.describe(caller, rows.slice(0, limit).map(fromRow)),
      next: last ? cursorAfter(last) : null,
    };
  }

  /** All that match, by name. */
  async *pages(
    caller: Caller,
    filter: PermissionFilter,
  ): AsyncGenerator<StoredPermission[]> {
    const search = this.searchOf(caller, filter);
    const order = { by: 'name', direction: 'asc' } as const;
    let after = null;
    do {
      const rows = await findPermissions(
        this.context.db,
        search,
        { ...order, after },
        ROWS_PER_READ,
      );
      yield rows.map(fromRow);
      after = rows[ROWS_PER_READ - 1] ?? null;
      await nextLoopTurn();
    } while (after);
  }

  count(caller: Caller, filter: PermissionFilter): Promise<number> {
    return countPermissions(this.context.db, this.searchOf(caller, filter));
  }

  companies(): Promise<Company[]> {
    return companies(this.context.db);
  }

  async get(caller: Caller, id: string): Promise<Permission> {
    return this.describeOne(caller, await this.load(id));
  }

  create(
    principal: Principal | null,
    fields: PermissionInput,
  ): Promise<Permission> {
    return this.deps.writer.inTurn(() => this.save(principal, { fields }));
  }

  update(
    principal: Principal | null,
    id: string,
    fields: PermissionPatch,
  ): Promise<Permission> {
    return this.deps.writer.inTurn(async () =>
      this.save(principal, { fields, old: await this.load(id) }),
    );
  }

  editAll(principal: Principal, edit: BulkEdit): Promise<BulkResult> {
    const { writer } = this.deps;
    return writer.inTurn(async () => {
      const chosen = await (edit.ids
        ? this.loadAll([...new Set(edit.ids)])
        : this.loadMatching(principal, edit.filter ?? {}));
      return editInBulk(writer, principal, edit, chosen);
    });
  }

  remove(principal: Principal | null, id: string): Promise<void> {
    const { writer } = this.deps;
    return writer.inTurn(async () =>
      writer.remove(principal, await this.load(id)),
    );
  }

  /** The profiles, and the permissions that have not ended, which name this barrier or group. Only the first few permissions are listed. */
  async targeting(
    targetId: string,
  ): Promise<{ counts: Dependants; permissions: Named[]; profiles: Named[] }> {
    const { db, clock } = this.context;
    const { count, some } = await permissionsTargeting(
      db,
      targetId,
      clock.now(),
    );
    const profiles = this.deps.profiles
      .list()
      .filter(({ targets }) => targets.includes(targetId));
    return {
      counts: { permissions: count, profiles: profiles.length },
      permissions: some,
      profiles,
    };
  }

  private async save(
    principal: Principal | null,
    draft: Draft,
  ): Promise<Permission> {
    const { writer } = this.deps;
    const { edits, problems } = await writer.plan([draft]);
    if (problems[0]) throw problems[0].refusal;
    await writer.commit(principal, edits);
    const saved = found(edits[0]?.after ?? draft.old, 'permission');
    return this.describeOne(principal ?? SEES_EVERYTHING, saved);
  }

  private searchOf(caller: Caller, filter: PermissionFilter): PermissionSearch {
    const { timezone } = this.deps.settings.current();
    return searchOf(caller, filter, this.context.clock.now(), timezone);
  }

  private async load(id: string): Promise<StoredPermission> {
    const [row] = await permissionsById(this.context.db.read, [id]);
    return fromRow(found(row, 'permission'));
  }

  private async loadAll(ids: readonly string[]): Promise<StoredPermission[]> {
    const all: StoredPermission[] = [];
    for (let start = 0; start < ids.length; start += ROWS_PER_READ) {
      const part = ids.slice(start, start + ROWS_PER_READ);
      const rows = await permissionsById(this.context.db.longRead, part);
      if (rows.length < part.length)
        throw invalid('ids', 'One of these permissions does not exist');
      all.push(...rows.map(fromRow));
    }
    return all;
  }

  private async loadMatching(
    caller: Caller,
    filter: PermissionFilter,
  ): Promise<StoredPermission[]> {
    const all: StoredPermission[] = [];
    for await (const page of this.pages(caller, filter))
      if (all.push(...page) > MOST_IN_BULK)
        throw invalid(
          'filter',
          'Too many permissions match. Narrow the filter',
        );
    return all;
  }

  private async describeOne(
    caller: Caller,
    permission: StoredPermission,
  ): Promise<Permission> {
    const [described] = await this.describe(caller, [permission]);
    return found(described, 'permission');
  }

  private async describe(
    caller: Caller,
    permissions: readonly StoredPermission[],
  ): Promise<Permission[]> {
    const { db, secrets, clock } = this.context;
    const counted = permissions.filter(countsEntries).map(({ id }) => id);
    const tallies = await entriesOf(db, counted);
    const now = clock.now();
    const valueOf = ({ method, value }: StoredCredential): string | null => {
      if (method !== 'plate' && !can(caller, 'readSensitive')) return null;
      return value && method === 'qr' ? secrets.open(value) : value;
    };
    return permissions.map(permission => ({
      id: permission.id,
      holderName: permission.holderName,
      holderKind: permission.holderKind,
      company: permission.company,
      externalId: permission.externalId,
      credentials: permission.credentials.map(each => ({
        id: each.id,
        method: each.method,
        value: valueOf(each),
        revoked: each.revoked,
        addedAt: toIso(each.addedAt),
        revokedAt: toIso(each.revokedAt),
      })),
      blockedCredentialIds: permission.credentials
        .filter(each => this.deps.blocks.on(each, now))
        .map(({ id }) => id),
      targets: permission.targets,
      profileIds: permission.profileIds,
      validFrom: toIso(permission.validFrom),
      validTo: toIso(permission.validTo),
      weeklyWindows: permission.weeklyWindows,
      vehicleClass: permission.vehicleClass,
      anyOfClass: permission.anyOfClass,
      host: permission.host,
      maxEntries: permission.maxEntries,
      entries: tallies.get(permission.id)?.entries ?? 0,
      arrivedAt: toIso(tallies.get(permission.id)?.arrivedAt ?? null),
      revoked: permission.revoked,
      status: statusAt(permission, now),
    }));
  }
}
