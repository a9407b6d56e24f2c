import type { BarrierType } from '../barrier';
import type { MovementOutcome } from '../movement';
import type { MovementMethod } from '../vocabulary';
import { credentialMethodOf } from './credentials';

/** A loop sees only vehicles, so at a gate `nobody_passed` proves nothing about someone with a tag or a code. */
export function isEntryUnused(
  outcome: MovementOutcome | null,
  method: MovementMethod | null,
  type: BarrierType | undefined,
): boolean {
  if (outcome !== 'nobody_passed') return outcome === 'did_not_open';
  return (
    type === 'door' ||
    (method !== null && credentialMethodOf(method) === 'plate')
  );
}
