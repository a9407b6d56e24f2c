import { useTranslation } from 'react-i18next';
import type { Barrier } from '../../../../domain/barrier';
import type { CommandInput } from '../../../../domain/command';
import type { Intent } from '../../../../domain/policy/intent';
import { SECOND } from '../../../../domain/time';
import { useSiteTime } from '../../../shared/hooks';
import { useBarrier } from '../../../store/site';
import { useIntentAfter } from '../api/commands';

/** The phrase for what an Unlock or a Resume leaves of an open window. */
function windowAfter(barrier: Barrier, after: Intent): string | null {
  if (after.hold) return barrier.intent.hold ? null : 'opens';
  if (after.scheduleMode !== 'permanently_open') return null;
  if (after.locked || barrier.lock === 'emergency') return 'shutByLock';
  return after.windowSuspended ? 'shutByHand' : 'shutByNight';
}

/** What a command will do. Whether a barrier then stands open is read from its policy, and never guessed. */
export function useCommandEffect(input: CommandInput): string {
  const { t } = useTranslation('commands');
  const { duration, moment } = useSiteTime();
  const barrier = useBarrier(input.barrierId);
  const { action, durationSeconds, outputName } = input;
  const timedOpen = action === 'open' && durationSeconds;
  const freesWindow =
    action === 'unlock' || (action === 'resume' && !outputName);
  const after = useIntentAfter(
    input,
    Boolean(barrier && (timedOpen || freesWindow)),
  );
  const until = (key: string, hold: Intent['hold'] | undefined): string =>
    hold?.until
      ? t(`effect.${key}Until`, { time: moment(hold.until) })
      : t(`effect.${key}`);

  if (timedOpen) {
    const held = t('heldOpen', { duration: duration(timedOpen * SECOND) });
    return after?.scheduleMode === 'permanently_open' &&
      !after.windowSuspended &&
      !(after.night.on && barrier?.night.suspendsOpenWindows)
      ? `${held} ${t('effect.windowGoesOn')}`
      : held;
  }
  if (!barrier) return t(`action.${action}.text`, { context: 'many' });
  if (action === 'open' && barrier.fire) return t('effect.fire');
  if (action === 'open' && barrier.intent.hold)
    return until('staysOpen', barrier.intent.hold);
  if (action === 'open' && barrier.intent.convoy) return t('effect.convoy');
  if (action === 'unlock' && barrier.lock === 'emergency')
    return t('unlockUnderEmergency');
  if (!freesWindow)
    return t(`action.${action}.text`, {
      context: barrier.loopOccupied === null ? 'noLoop' : undefined,
    });

  const window = after && windowAfter(barrier, after);
  const rules = t(
    action === 'unlock' ? 'action.unlock.text' : 'effect.allAutomatic',
  );
  if (!window) return rules;
  return `${window === 'opens' ? until(window, after.hold) : t(`effect.${window}`)} ${rules}`;
}
