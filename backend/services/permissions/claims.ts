import { hasEnded, overlaps } from '../../../domain/permission';
import { Refusal } from '../../refusal';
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

/**
 * Who has which credential and external id, among the permissions that a save touches.
 * An external id has one permission, and a credential has one at a time.
 */
export class Claims {
  private readonly latest = new Map<string, StoredPermission>();
  private readonly byKey = new Map<string, Set<string>>();
  private readonly byExternalId = new Map<string, string>();

  constructor(private readonly now: number) {}

  /** Replaces what the same permission claimed before. */
  add(permission: StoredPermission): void {
    const { id, externalId, credentials } = permission;
    const formerId = this.latest.get(id)?.externalId;
    if (formerId) this.byExternalId.delete(formerId);
    if (externalId) this.byExternalId.set(externalId, id);
    this.latest.set(id, permission);
    for (const { key } of credentials)
      this.byKey.set(key, (this.byKey.get(key) ?? new Set<string>()).add(id));
  }

  conflictOf(permission: StoredPermission): Refusal | null {
    const { id, externalId, credentials } = permission;
    const namesake = this.latest.get(
      this.byExternalId.get(externalId ?? '') ?? '',
    );
    if (namesake && namesake.id !== id)
      return taken('external_id_in_use', 'externalId', 'external id', namesake);
    if (hasEnded(permission, this.now)) return null;

    const seen = new Set<string>();
    for (const [index, { key, revoked }] of credentials.entries()) {
      if (revoked) continue;
      const field = `credentials.${index}.value`;
      if (seen.has(key)) return listedTwice(field);
      seen.add(key);
      const rival = this.rivalOf(permission, key);
      if (rival) return taken('credential_in_use', field, 'credential', rival);
    }
    return null;
  }

  private rivalOf(
    permission: StoredPermission,
    key: string,
  ): StoredPermission | undefined {
    return [...(this.byKey.get(key) ?? [])]
      .flatMap(id => this.latest.get(id) ?? [])
      .find(
        other =>
          other.id !== permission.id &&
          !hasEnded(other, this.now) &&
          overlaps(other, permission) &&
          other.credentials.some(each => each.key === key && !each.revoked),
      );
  }
}
