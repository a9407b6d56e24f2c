import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusCard, TitleRow } from '../../../shared/components';
import { useBarrier } from '../../../store/site';
import { StateBadge, stateWord } from '../../commands';

export const MemberRow = memo(function Member({
  id,
  onPress,
}: {
  id: string;
  onPress(id: string): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const barrier = useBarrier(id);
  if (!barrier) return null;
  return (
    <StatusCard
      accessibilityLabel={`${barrier.name}, ${stateWord(t, barrier)}`}
      onPress={() => onPress(id)}
    >
      <TitleRow title={barrier.name}>
        <StateBadge barrier={barrier} />
      </TitleRow>
    </StatusCard>
  );
});
