import type { TFunction } from 'i18next';
import type {
  Barrier,
  BarrierState,
  BarrierType,
} from '../../../../domain/barrier';
import { isOpenUnderLock } from '../../../../domain/security';
import { phrases } from '../../../../domain/words/phrases';
import type { IconName } from '../../../shared/components';
import { stateColor, type Tone } from '../../../shared/constants/theme';

export const TYPE_ICONS: Record<
  BarrierType,
  Record<'open' | 'closed', IconName>
> = {
  barrier: { open: 'boom-gate-up', closed: 'boom-gate' },
  bollard: { open: 'arrow-collapse-down', closed: 'pillar' },
  gate: { open: 'gate-open', closed: 'gate' },
  door: { open: 'door-open', closed: 'door-closed' },
  turnstile: { open: 'walk', closed: 'turnstile' },
};

const TROUBLE_ICONS: Record<
  Exclude<BarrierState, 'open' | 'closed'>,
  IconName
> = {
  locked: 'lock',
  emergency_locked: 'shield-lock',
  fault: 'alert',
  offline: 'cloud-off',
};

export function stateLook({ state, type }: Pick<Barrier, 'state' | 'type'>): {
  icon: IconName;
  color: string;
} {
  return {
    icon:
      state === 'open' || state === 'closed'
        ? TYPE_ICONS[type][state]
        : TROUBLE_ICONS[state],
    color: stateColor[state],
  };
}

const STATE_TONES: Record<BarrierState, Tone> = {
  open: 'ok',
  closed: 'soft',
  locked: 'danger',
  emergency_locked: 'danger',
  fault: 'warn',
  offline: 'soft',
};

export function stateTone(barrier: Barrier): Tone {
  return isOpenUnderLock(barrier) ? 'warn' : STATE_TONES[barrier.state];
}

/** A barrier on its way counts as open, but the word says which way it is going. */
export function stateWord(t: TFunction, barrier: Barrier): string {
  const { state, position, emergency } = barrier;
  if (state === 'open') return t(`commands:position.${position}`);
  const word =
    state === 'emergency_locked' && emergency?.drill
      ? t('commands:drillLocked')
      : t(`common:barrierState.${state}`);
  // The opening comes first, so that a narrow column cuts off the lesser half.
  return isOpenUnderLock(barrier)
    ? phrases(t('commands:stillOpen'), word)
    : word;
}

export function typeWord(t: TFunction, type: BarrierType): string {
  return t(`common:barrierType.${type}`);
}

export function isPassedOnFoot(type: BarrierType): boolean {
  return type === 'door' || type === 'turnstile';
}
