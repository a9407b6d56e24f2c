import type { TFunction } from 'i18next';
import type {
  Barrier,
  BarrierState,
  BarrierType,
} from '../../../../domain/barrier';
import type { IconName } from '../../../shared/components';
import { stateColor } from '../../../shared/constants/theme';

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

/** A barrier on its way counts as open, but the word says which way it is going. */
export function stateWord(
  t: TFunction,
  {
    state,
    position,
    emergency,
  }: Pick<Barrier, 'state' | 'position' | 'emergency'>,
): string {
  if (state === 'emergency_locked' && emergency?.drill)
    return t('commands:drillLocked');
  return state === 'open'
    ? t(`commands:position.${position}`)
    : t(`common:barrierState.${state}`);
}

export function typeWord(t: TFunction, type: BarrierType): string {
  return t(`common:barrierType.${type}`);
}
