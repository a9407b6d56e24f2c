import { hasEnded, overlaps } from '../../../domain/permission';
import { Refusal } from '../../refusal';
import type { Edit } from './permissionRows';
import type { StoredPermission } from './storedPermission';

function taken(
  code: string,
  field: string,
  what: string,
  other: StoredPermission,
): Refusal {
  const message = `The permission of "${other.holderName}" has this ${what}`;
  return new Refusal(409, code, message, {
    fields: { [field]: `Another permission has this ${what}` },
    related: [{ kind: 'permission', id: other.id, name: other.holderName }],
  });
}

function listedTwice(field: string): Refusal {
  const problem = 'This credential is listed twice';
  return new Refusal(409, 'credential_in_use', problem, {
    fields: { [field]: problem },
  });
}

function holds({ credentials }: StoredPermission, key: string): boolean {
  return credentials.some(each => each.key === key && !each.revoked);
}

/** What a permission claims both before and after an edit. An external id is free only once its edit is settled. */
function keptThrough(
  before: StoredPermission,
  after: StoredPermission,
): StoredPermission {
  const ends = [before.validTo, after.validTo].filter(end => end !== null);
  return {
    ...before,
    revoked: before.revoked || after.revoked,
    validFrom: Math.max(before.validFrom, after.validFrom),
    validTo: ends.length > 0 ? Math.min(...ends) : null,
    credentials: before.credentials.filter(({ key }) => holds(after, key)),
  };
}

function claimsOf({ credentials, externalId }: StoredPermission): string[] {
  const keys = credentials.map(({ key }) => key);
  return externalId ? [...keys, `externalId:${externalId}`] : keys;
}

/**
 * Settles who gets which credential and external id, among the permissions that a save touches.
 * An external id has one permission, and a credential has one at a time.
 */
export class Claims<Each extends Edit> {
  readonly refused = new Map<Each, Refusal>();
  private readonly settled = new Map<string, Each>();
  private readonly latest = new Map<string, StoredPermission>();
  private readonly claimants = new Map<string, Set<string>>();

  constructor(private readonly now: number) {}

  /** Replaces what the same permission claimed before. */
  add(permission: StoredPermission): void {
    const { id } = permission;
    this.latest.set(id, permission);
    for (const claim of claimsOf(permission))
      this.claimants.set(
        claim,
        (this.claimants.get(claim) ?? new Set<string>()).add(id),
      );
  }

  /** Frees what the edit gives up, so that any other may take it, as in a swap. */
  release({ before, after }: Each): void {
    if (before) this.add(keptThrough(before, after));
  }

  /** A refused edit keeps what it had released, so an edit that took that is refused in turn. */
  settle(edit: Each): void {
    this.settled.set(edit.after.id, edit);
    const unchecked = [edit];
    for (const each of unchecked) {
      const { before, after } = each;
      if (this.refused.has(each)) continue;
      const refusal = this.conflictOf(after);
      if (!refusal) {
        this.add(after);
        continue;
      }
      this.refused.set(each, refusal);
      this.latest.delete(after.id);
      if (!before) continue;
      this.add(before);
      unchecked.push(
        ...this.others(before).flatMap(({ id }) => this.settled.get(id) ?? []),
      );
    }
  }

  private conflictOf(permission: StoredPermission): Refusal | null {
    const { externalId, credentials } = permission;
    const others = this.others(permission);
    const namesake =
      externalId && others.find(other => other.externalId === externalId);
    if (namesake)
      return taken('external_id_in_use', 'externalId', 'external id', namesake);
    if (hasEnded(permission, this.now)) return null;

    const seen = new Set<string>();
    for (const [index, { key, revoked }] of credentials.entries()) {
      if (revoked) continue;
      const field = `credentials.${index}.value`;
      if (seen.has(key)) return listedTwice(field);
      seen.add(key);
      const rival = others.find(
        other =>
          !hasEnded(other, this.now) &&
          overlaps(other, permission) &&
          holds(other, key),
      );
      if (rival) return taken('credential_in_use', field, 'credential', rival);
    }
    return null;
  }

  /** The other permissions that have or had one of its claims. */
  private others(permission: StoredPermission): StoredPermission[] {
    return claimsOf(permission)
      .flatMap(claim => [...(this.claimants.get(claim) ?? [])])
      .filter(id => id !== permission.id)
      .flatMap(id => this.latest.get(id) ?? []);
  }
}
