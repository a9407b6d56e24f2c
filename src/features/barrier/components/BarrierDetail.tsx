import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { DockingSheet } from '../../../shared/components';
import { useControllers, useGroups } from '../../../shared/hooks';
import { useBarrier, useIsLive } from '../../../store/site';
import { CommandButtons, StateBadge, typeWord } from '../../commands';
import { EmergencyLockAction } from '../../emergency';
import { RecentMovements } from '../../history';
import { BarrierModeRows } from '../../modes';
import { factsOf } from '../utils/conditions';
import { Causes } from './Causes';
import { ReadingStrip } from './ReadingStrip';
import { Sensors } from './Sensors';
import { SetupLinks } from './SetupLinks';

/** Ten cards need not render again each time that the barrier moves. */
const Movements = memo(RecentMovements);

/** On anything narrower the name needs the room, and the facts below say the same. */
const BADGE_FROM = 360;

interface Props {
  barrierId: string;
  heightShare: number;
  onClose: () => void;
}

export const BarrierDetail = memo(function Detail({
  barrierId,
  heightShare,
  onClose,
}: Props): ReactElement | null {
  const { t } = useTranslation('barrier');
  const barrier = useBarrier(barrierId);
  const live = useIsLive();
  const { width } = useWindowDimensions();
  const controllers = useControllers();
  const groups = useGroups();
  if (!barrier) return null;

  const subtitle = [
    typeWord(t, barrier.type),
    controllers.find(({ id }) => id === barrier.controllerId)?.name,
    groups
      .filter(({ id }) => barrier.groupIds.includes(id))
      .map(({ name }) => name)
      .join(', '),
  ];
  return (
    <DockingSheet
      visible
      title={barrier.name}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      badge={width >= BADGE_FROM && <StateBadge barrier={barrier} />}
      heightShare={heightShare}
      onClose={onClose}
    >
      {/* One barrier's confirmation or result must never stand under another's name. */}
      <Fragment key={barrierId}>
        <ReadingStrip readings={factsOf(t, barrier, live)} />
        <CommandButtons target={{ barrierId }} />
        <Causes barrier={barrier} />
        <EmergencyLockAction barrierId={barrierId} />
        <BarrierModeRows barrierId={barrierId} />
        <Sensors barrier={barrier} />
        <Movements barrierId={barrierId} />
        <SetupLinks barrier={barrier} />
      </Fragment>
    </DockingSheet>
  );
});
