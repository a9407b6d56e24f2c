import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Barrier } from '../../../../domain/barrier';
import { isOpenUnderLock } from '../../../../domain/security';
import { Badge } from '../../../shared/components';
import { stateLook, stateTone, stateWord } from '../utils/stateLook';

export function StateBadge({ barrier }: { barrier: Barrier }): ReactElement {
  const { t } = useTranslation('commands');
  const open = isOpenUnderLock(barrier);
  return (
    <Badge
      label={open ? t('stillOpen') : stateWord(t, barrier)}
      icon={open ? 'lock-alert' : stateLook(barrier).icon}
      tone={stateTone(barrier)}
    />
  );
}
