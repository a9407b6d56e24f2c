import type { TFunction } from 'i18next';
import type { Barrier, BarrierMode } from '../../../../domain/barrier';
import { isOpenUnderLock } from '../../../../domain/security';
import type { IconName } from '../../../shared/components';
import type { Calls } from '../../../store/desk';
import { isPassedOnFoot, stateWord } from '../../commands';

/** What a pin shows beside its state. */
export type Sign =
  | BarrierMode
  | 'denied'
  | 'forced'
  | 'waiting'
  | 'waiting_on_foot'
  | 'silent'
  | 'still_open';

export const SIGN_ICONS: Record<Sign, IconName> = {
  still_open: 'boom-gate-up',
  forced: 'alert',
  denied: 'account-alert',
  silent: 'lan-disconnect',
  waiting: 'car',
  waiting_on_foot: 'walk',
  night: 'weather-night',
  convoy: 'truck-fast',
  manual_exit: 'hand-back-right',
};

/** These ask for attention, where a mode only informs. */
export const WARNING_SIGNS: readonly Sign[] = [
  'still_open',
  'forced',
  'denied',
  'silent',
  'waiting',
  'waiting_on_foot',
];

export function signsOf(barrier: Barrier, calls: Calls): Sign[] {
  const signs: Sign[] = [];
  if (isOpenUnderLock(barrier)) signs.push('still_open');
  if (calls.forced) signs.push('forced');
  if (calls.denied) signs.push('denied');
  // For the minute until it counts as offline, its state is only the last one heard.
  if (barrier.link === 'silent') signs.push('silent');
  if (barrier.exitWaitingSince)
    signs.push(isPassedOnFoot(barrier.type) ? 'waiting_on_foot' : 'waiting');
  return [...signs, ...barrier.modes];
}

/** Everything that a pin or row shows by colour and icon, in words. */
export function spokenName(
  t: TFunction,
  barrier: Barrier,
  calls: Calls,
): string {
  const lockUnsaid =
    barrier.lock !== 'none' && !barrier.state.endsWith('locked');
  return [
    barrier.name,
    stateWord(t, barrier),
    ...(lockUnsaid ? [t(`map:lock.${barrier.lock}`)] : []),
    ...signsOf(barrier, calls)
      .filter(sign => sign !== 'still_open')
      .map(sign => t(`map:sign.${sign}`)),
  ].join(', ');
}
