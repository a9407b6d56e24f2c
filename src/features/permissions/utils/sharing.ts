import {
  hasEnded,
  type Credential,
  type Permission,
  type Validity,
} from '../../../../domain/permission';
import { fromIso } from '../../../../domain/time';

export function validityOf(permission: Permission): Validity {
  return {
    revoked: permission.revoked,
    validFrom: Date.parse(permission.validFrom),
    validTo: fromIso(permission.validTo),
  };
}

/** The code to send to the holder, or null if it would leave them standing at a closed gate. */
export function codeToShare(
  permission: Permission,
  { id, method, revoked, value }: Credential,
  now: number,
): string | null {
  const works =
    !revoked &&
    !permission.blockedCredentialIds.includes(id) &&
    !hasEnded(validityOf(permission), now);
  return method === 'qr' && works ? value : null;
}
