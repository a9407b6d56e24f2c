import type { Barrier, Link } from './barrier';
import type { Security, UnsecuredCause } from './emergency';
import type { HubStatus } from './hubMessages';

export type OpeningCause = Extract<
  UnsecuredCause,
  'passage' | 'escape' | 'forced_open'
>;

export interface Evidence {
  link: Link;
  /** Only a status from the controller's present connection. */
  status: HubStatus | null;
  /** Why the barrier last opened under the lock, where that is known. */
  openedAs: OpeningCause | null;
  /** It opened under the lock, or has had time to start closing. */
  overdue: boolean;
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
  overdue,
}: Evidence): UnsecuredCause | null {
  if (link === 'offline') return 'offline';
  if (link === 'silent' || status?.lock !== 'emergency') return 'no_answer';
  if (status.fire) return 'fire_input';
  if (status.fault || status.position === 'unknown') return 'fault';
  if (status.position !== 'closed') {
    if (openedAs) return openedAs;
    if (status.loopOccupied) return 'vehicle_on_loop';
    return overdue && status.position !== 'closing'
      ? 'standing_open'
      : 'still_closing';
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
