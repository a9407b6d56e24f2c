import type { Barrier, Link } from './barrier';
import type { Security, UnsecuredCause } from './emergency';
import type { HubStatus } from './hubMessages';

export interface Evidence {
  link: Link;
  /** Only a status from the controller's present connection. */
  status: HubStatus | null;
  /** Why the barrier last opened under the lock, where that is known. */
  openedAs: 'passage' | 'forced_open' | null;
}

/** Whether a barrier under an emergency lock is proven shut, and if not, why not. */
export function securityOf(evidence: Evidence): Security {
  const why = doubtAbout(evidence);
  return { secured: why === null, why };
}

function doubtAbout({
  link,
  status,
  openedAs,
}: Evidence): UnsecuredCause | null {
  if (link === 'offline') return 'offline';
  if (link === 'silent' || status?.lock !== 'emergency') return 'no_answer';
  if (status.fire) return 'fire_input';
  if (status.fault || status.position === 'unknown') return 'fault';
  if (status.position !== 'closed') {
    return (
      openedAs ?? (status.loopOccupied ? 'vehicle_on_loop' : 'still_closing')
    );
  }
  return status.sensed === false ? 'position_not_sensed' : null;
}

export function isStillLockedOnSite({
  lock,
  lockOnSite,
}: Pick<Barrier, 'lock' | 'lockOnSite'>): boolean {
  return lockOnSite === 'emergency' && lock !== 'emergency';
}

/** A lock covers it, and its hub says that it is not shut. An offline barrier's position is not known. */
export function isOpenUnderLock({
  state,
  lock,
  position,
}: Pick<Barrier, 'state' | 'lock' | 'position'>): boolean {
  return (
    lock !== 'none' &&
    state !== 'offline' &&
    position !== 'closed' &&
    position !== 'unknown'
  );
}
