import { matchValue } from '../../../domain/access/credentials';
import { searchTerms } from '../../../domain/access/search';
import type { Page } from '../../../domain/fields';
import {
  type Permission,
  type PermissionInput,
  permissionInput,
  type PermissionPatch,
  type PermissionQuery,
} from '../../../domain/permission';
import { can, type Role } from '../../../domain/roles';
import type { Principal } from '../../principal';
import { afterwards, type Change, insert } from '../../database/change';
import {
  activePermissionsTargeting,
  addHolder,
  deletePermissions,
  findPermissions,
  holderById,
  permissionById,
  permissionsByKey,
  type PermissionSearch,
} from '../../database/queries/permissions';
import type { Context } from '../../context';
import { newId } from '../../newId';
import { found, invalid } from '../../refusal';
import { TurnsByKey, type Edits } from '../oneAtATime';
import { loggedView } from './loggedView';
import { badCursor } from '../paging';
import { credentialsFrom, refuseDuplicates } from './savedCredentials';
import {
  describePermission,
  fromRow,
  keysOf,
  storableTime,
  type StoredPermission,
  toRow,
  wordsOf,
} from './storedPermission';
import type { Layout } from '../setup/layout';
import type { Activity } from '../activity/activity';

interface Deps {
  layout: Layout;
  edits: Edits;
  activity: Activity;
}

function searchedFor(role: Role, text: string): PermissionSearch['contains'] {
  const { words, plate } = searchTerms(text);
  const contains: PermissionSearch['contains'] = [
    ['words', words && ` ${words}`],
    ['plates', plate],
    // Without its leading zeros, a number typed in national form finds the international one.
    [
      'otherValues',
      can(role, 'readSensitive')
        ? matchValue('rfid', text).replace(/^0+(?=.)/, '')
        : '',
    ],
  ];
  return contains.filter(([, part]) => part !== '');
}

/** Permissions stay in the database, so that their number costs neither start-up time nor memory. */
export class Permissions {
  private readonly turns = new TurnsByKey();

  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
    private lastHolder: number,
  ) {}

  async list(
    role: Role,
    { q, limit, cursor }: PermissionQuery,
  ): Promise<Page<Permission>> {
    const contains = q ? searchedFor(role, q) : [];
    const after = cursor ? await this.placeOf(cursor) : null;
    const rows =
      q && contains.length === 0
        ? []
        : await findPermissions(this.context.db, {
            contains,
            after,
            limit: limit + 1,
          });
    const items = rows
      .slice(0, limit)
      .map(row => this.describe(fromRow(row), role));
    return {
      items,
      next: rows.length > limit ? String(rows[limit - 1]?.holder) : null,
    };
  }

  async get(role: Role, id: string): Promise<Permission> {
    return this.describe(await this.load(id), role);
  }

  create(
    principal: Principal | null,
    input: PermissionInput,
  ): Promise<Permission> {
    return this.save(principal, input);
  }

  update(
    principal: Principal | null,
    id: string,
    patch: PermissionPatch,
  ): Promise<Permission> {
    return this.turns.take([id], async () => {
      const old = await this.load(id);
      // Credentials that are not given stay as they are, so their values are not needed.
      const merged = permissionInput.safeParse({
        ...this.describe(old, 'viewer'),
        ...patch,
      });
      if (merged.success) return this.save(principal, merged.data, old);
      const [issue] = merged.error.issues;
      throw invalid(issue?.path.join('.') ?? '', issue?.message ?? '');
    });
  }

  remove(principal: Principal | null, id: string): Promise<void> {
    return this.turns.take([id], async () => {
      const old = await this.load(id);
      await this.context.db.commit([
        ...this.forget([id]),
        ...this.logged(principal, old, old, undefined),
      ]);
    });
  }

  /** Leaves no activity entry, which would keep the name of someone erased. */
  forget(ids: readonly string[]): Change[] {
    return [...deletePermissions(ids), this.announce()];
  }

  targeting(targetId: string): Promise<{ id: string; name: string }[]> {
    return activePermissionsTargeting(
      this.context.db,
      targetId,
      this.context.clock.now(),
    );
  }

  private async save(
    principal: Principal | null,
    input: PermissionInput,
    old?: StoredPermission,
  ): Promise<Permission> {
    const { db, clock, secrets } = this.context;
    if (
      input.targets.some(id => !this.nameOf(id) && !old?.targets.includes(id))
    ) {
      throw invalid('targets', 'No such barrier or group');
    }
    const { holderName, holderKind } = input;
    const revoked = input.revoked ?? old?.revoked ?? false;
    const id = old?.id ?? newId();
    const holder =
      old?.holderName === holderName ? old.holder : ++this.lastHolder;
    const permission: StoredPermission = {
      id,
      holder,
      holderName,
      holderKind,
      revoked,
      revokedAt: revoked ? (old?.revokedAt ?? clock.now()) : null,
      credentials: credentialsFrom(
        input.credentials,
        old?.credentials ?? [],
        secrets,
      ),
      targets: [...new Set(input.targets)],
      validFrom: storableTime(input.validFrom),
      validTo: input.validTo ? storableTime(input.validTo) : null,
      weeklyWindows: input.weeklyWindows ?? [],
      vehicleClass: input.vehicleClass || null,
      anyOfClass: input.anyOfClass ?? false,
    };

    const keys = keysOf(permission);
    await this.turns.take(keys, async () => {
      refuseDuplicates(
        permission,
        await permissionsByKey(db, keys),
        clock.now(),
      );
      await db.commit([
        ...(old ? deletePermissions([id]) : []),
        ...(holder === old?.holder
          ? []
          : addHolder({
              id: holder,
              permissionId: id,
              name: holderName,
              words: wordsOf(holderName),
              person: holder,
              company: null,
              companyKey: null,
            })),
        insert('permissions', toRow(permission)),
        ...keys.map(key => insert('credentialKeys', { key, permissionId: id })),
        ...this.logged(principal, permission, old, permission),
        this.announce(),
      ]);
    });
    return this.describe(permission, principal?.role ?? 'admin');
  }

  private logged(
    principal: Principal | null,
    { id, holderName }: StoredPermission,
    before?: StoredPermission,
    after?: StoredPermission,
  ): Change[] {
    const readable = (permission: StoredPermission): object =>
      loggedView(permission, target => this.nameOf(target));
    return this.deps.activity.edit(principal, {
      subject: 'permission',
      id,
      name: holderName,
      before: before && readable(before),
      after: after && readable(after),
    });
  }

  /** The cursor is a holder's number, so that no name travels in a URL. */
  private async placeOf(cursor: string): Promise<PermissionSearch['after']> {
    const holder = /^\d{1,9}$/.test(cursor)
      ? await holderById(this.context.db, Number(cursor))
      : undefined;
    if (!holder) throw badCursor();
    return { words: holder.words, id: holder.permissionId };
  }

  private nameOf(target: string): string | undefined {
    const { layout } = this.deps;
    return (layout.barrier(target) ?? layout.group(target))?.name;
  }

  private async load(id: string): Promise<StoredPermission> {
    return fromRow(
      found(await permissionById(this.context.db, id), 'permission'),
    );
  }

  private describe(permission: StoredPermission, role: Role): Permission {
    return describePermission(
      permission,
      role,
      this.context.secrets,
      this.context.clock.now(),
    );
  }

  private announce(): Change {
    return afterwards(() =>
      this.context.feed.publish({ type: 'changed', subject: 'permissions' }),
    );
  }
}
