import type { Barrier } from '../../../../domain/barrier';
import type { CommandAction } from '../../../../domain/command';

export type FollowUp =
  | 'waiting'
  | 'opening'
  | 'closing'
  | 'open'
  | 'closed'
  | 'locked'
  | 'unlocked'
  | 'unsensed'
  | 'nobodyPassed'
  | 'notOpened'
  | 'trouble';

export function isUnderWay(step: FollowUp | null): boolean {
  return step === 'waiting' || step === 'opening' || step === 'closing';
}

function travel(barrier: Barrier, goal: 'open' | 'closed'): FollowUp {
  if (barrier.position === goal) return barrier.sensed ? goal : 'unsensed';
  if (barrier.fault !== null || barrier.link !== 'connected') return 'trouble';
  const moving = goal === 'open' ? 'opening' : 'closing';
  return barrier.position === moving ? moving : 'waiting';
}

/** An acknowledgement moves nothing: this is how far the hub's reports say that the barrier has come. */
export function followUp(
  action: CommandAction,
  barrier: Barrier,
): FollowUp | null {
  if (action === 'open' || action === 'emergency_passage') {
    return travel(barrier, 'open');
  }
  if (action === 'close') return travel(barrier, 'closed');
  if (action !== 'lock' && action !== 'unlock') return null;
  if (barrier.lock === 'emergency') return null;
  const wanted = action === 'lock' ? 'locked' : 'none';
  if (barrier.lockOnSite !== wanted) {
    return barrier.link === 'connected' ? 'waiting' : 'trouble';
  }
  return action === 'lock' ? 'locked' : 'unlocked';
}
