import type { Barrier } from '../../../../domain/barrier';
import type { SwitchIntent } from '../../../../domain/policy/intent';
import type { Words } from './words';

export interface Caveat {
  text: string;
  warns: boolean;
}

/** What to say in place of the wish, for as long as the hub has not confirmed it. */
export function relayCaveat(
  { t }: Words,
  link: Barrier['link'],
  relay: Barrier['nightRelay'],
  intent: SwitchIntent,
): Caveat | null {
  const wanted = intent.on ? 'on' : 'off';
  if (relay.on === null) return { text: t('relay.unreported'), warns: true };
  if (link !== 'connected') {
    return { text: t(`relay.last.${relay.on ? 'on' : 'off'}`), warns: true };
  }
  if (relay.mismatch)
    return { text: t(`relay.mismatch.${wanted}`), warns: true };
  return relay.on === intent.on
    ? null
    : { text: t(`relay.switching.${wanted}`), warns: false };
}
