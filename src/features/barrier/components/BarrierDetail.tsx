import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { DockingSheet } from '../../../shared/components';
import { PANEL_WIDTH } from '../../../shared/constants/theme';
import { useControllers, useGroups } from '../../../shared/hooks';
import { useBarrier, useIsLive } from '../../../store/site';
import { CommandButtons, StateBadge, typeWord } from '../../commands';
import { EmergencyLockAction } from '../../emergency';
import { RecentMovements } from '../../history';
import { BarrierModeRows } from '../../modes';
import { OfflineCard } from '../../outage';
import { BarrierPicture } from '../../pictures';
import { factsOf } from '../utils/conditions';
import { Causes } from './Causes';
import { ReadingStrip } from './ReadingStrip';
import { Sensors } from './Sensors';
import { SetupLinks } from './SetupLinks';

/** Ten cards need not render again each time that the barrier moves. */
const Movements = memo(RecentMovements);

/** A narrow window, large text or a long name needs the badge's room, and the facts below say the same. */
const BADGE = { fromWidth: 360, upToLetters: 22 };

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
  const { width, fontScale } = useWindowDimensions();
  const controllers = useControllers();
  const groups = useGroups();
  if (!barrier) return null;

  const badged =
    Math.min(width, PANEL_WIDTH) / fontScale >= BADGE.fromWidth &&
    barrier.name.length <= BADGE.upToLetters;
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
      badge={badged && <StateBadge barrier={barrier} />}
      heightShare={heightShare}
      onClose={onClose}
    >
      {/* One barrier's confirmation or result must never stand under another's name. */}
      <Fragment key={barrierId}>
        <ReadingStrip readings={factsOf(t, barrier, live)} />
        <OfflineCard barrier={barrier} />
        <CommandButtons target={{ barrierId }} />
        <Causes barrier={barrier} />
        <BarrierPicture barrierId={barrierId} />
        <EmergencyLockAction barrierId={barrierId} />
        <BarrierModeRows barrierId={barrierId} />
        <Sensors barrier={barrier} />
        <Movements barrierId={barrierId} />
        <SetupLinks barrier={barrier} />
      </Fragment>
    </DockingSheet>
  );
});
