import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpenUnderLock } from '../../../../domain/security';
import { useCallsAt } from '../../../store/desk';
import { useBarrier } from '../../../store/site';
import { StateDisc } from '../../commands';
import type { LabelSpot } from '../utils/labels';
import { signsOf, spokenName } from '../utils/signs';
import { MarkFace } from './MarkFace';

interface Props {
  id: string;
  spot: LabelSpot | null;
  selected: boolean;
  onSelect?: (id: string) => void;
}

export const BarrierPin = memo(function Pin({
  id,
  spot,
  selected,
  onSelect,
}: Props): ReactElement | null {
  const { t } = useTranslation('map');
  const barrier = useBarrier(id);
  const calls = useCallsAt([{ id }]);
  if (!barrier) return null;
  const forced = calls.forced ? t('forced') : undefined;
  return (
    <MarkFace
      spoken={spokenName(t, barrier, calls)}
      label={barrier.name}
      warning={isOpenUnderLock(barrier) ? t('commands:stillOpen') : forced}
      spot={spot}
      selected={selected}
      signs={signsOf(barrier, calls)}
      onPress={onSelect && (() => onSelect(id))}
    >
      <StateDisc barrier={barrier} />
    </MarkFace>
  );
});
