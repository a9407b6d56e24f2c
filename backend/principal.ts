import { abilitiesOf, type Caller, type Role } from '../domain/roles';
import type { Change } from './database/change';
import { Refusal } from './refusal';

/**
 * Whoever is behind a request, named as history will keep them. Services ask what it `can` do and
 * never what it is, so it need not be a user, and may hold fewer abilities than any role gives.
 */
export interface Principal extends Caller {
  id: string;
  name: string;
  /** Throws a 401 if the token has ended since the request came. Call it after any wait, just before acting. */
  confirm(): void;
  /** What to commit together with a record that this request creates: its `Idempotency-Key`, if it has one. */
  withCreationOf?(id: string): Change[];
}

/** With no `confirm` it acts for the backend itself, where no token can end. */
export function principalOf(
  { id, name, role }: { id: string; name: string; role: Role },
  confirm = (): void => {},
): Principal {
  return { id, name, abilities: abilitiesOf(role), confirm };
}

export function notSignedIn(): Refusal {
  return new Refusal(401, 'unauthorized', 'Sign in first');
}
