import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Barrier, BarrierState } from '../../../../domain/barrier';
import { Badge } from '../../../shared/components';
import type { Tone } from '../../../shared/constants/theme';
import { stateLook, stateWord } from '../utils/stateLook';

export const STATE_TONES: Record<BarrierState, Tone> = {
  open: 'ok',
  closed: 'soft',
  locked: 'danger',
  emergency_locked: 'danger',
  fault: 'warn',
  offline: 'soft',
};

export function StateBadge({ barrier }: { barrier: Barrier }): ReactElement {
  const { t } = useTranslation('commands');
  return (
    <Badge
      label={stateWord(t, barrier)}
      icon={stateLook(barrier).icon}
      tone={STATE_TONES[barrier.state]}
    />
  );
}
