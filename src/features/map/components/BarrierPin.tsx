import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBarrier } from '../../../store/site';
import { StateDisc } from '../../commands';
import { signsOf, spokenName } from '../utils/signs';
import { MarkFace } from './MarkFace';

interface Props {
  id: string;
  labelled: boolean;
  selected: boolean;
  onSelect?: (id: string) => void;
}

export const BarrierPin = memo(function Pin({
  id,
  labelled,
  selected,
  onSelect,
}: Props): ReactElement | null {
  const { t } = useTranslation('map');
  const barrier = useBarrier(id);
  if (!barrier) return null;
  return (
    <MarkFace
      spoken={spokenName(t, barrier)}
      label={barrier.name}
      labelled={labelled}
      selected={selected}
      signs={signsOf(barrier)}
      onPress={onSelect && (() => onSelect(id))}
    >
      <StateDisc barrier={barrier} />
    </MarkFace>
  );
});
