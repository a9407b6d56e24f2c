import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Barrier } from '../../../../domain/barrier';
import { admitsOffline } from '../../../../domain/copy/status';
import { IconText, StatusCard, Text } from '../../../shared/components';
import { useControllers, useNow, useSiteTime } from '../../../shared/hooks';
import { MissedChanges } from './MissedChanges';

/** What a barrier's hub is set to do while it has no link, and until when. Nobody can see whether it runs at all. */
export function OfflineCard({
  barrier,
}: {
  barrier: Barrier;
}): ReactElement | null {
  return barrier.link !== 'connected' && barrier.lastSeen ? (
    <Card barrier={barrier} lastSeen={barrier.lastSeen} />
  ) : null;
}

function Card({
  barrier,
  lastSeen,
}: {
  barrier: Barrier;
  lastSeen: string;
}): ReactElement {
  const { t } = useTranslation('outage');
  const time = useSiteTime();
  const now = useNow();
  const { controllerId, offline, lockOnSite, intent } = barrier;
  const copy = useControllers().find(({ id }) => id === controllerId)?.copy;
  const admits = admitsOffline(barrier, now);
  let does = admits ? 'alone' : 'exitOnly';
  if (offline.does === 'permissions' && !admits) does = 'lapsed';
  if (lockOnSite && lockOnSite !== 'none') does = 'locked';
  const hasSchedule =
    intent.scheduleChangesAt !== null ||
    intent.scheduleMode === 'permanently_open';
  const isUnknown = does === 'alone' && !offline.until;
  const sentences = [
    t(isUnknown ? 'card.unknown' : `card.${does}.text`, {
      asOf: time.moment(copy?.asOf ?? lastSeen),
      until: offline.until ? time.dateTime(offline.until) : '',
    }),
    does === 'alone' &&
      hasSchedule &&
      t(barrier.opensWindowsOffline ? 'card.windowsOpen' : 'card.windowsShut'),
    t('card.movements', { time: time.moment(lastSeen) }),
  ];
  return (
    <StatusCard tone="warn">
      <Text variant="strong">
        {t(`card.${does}.title`, {
          gap: time.duration(Math.max(0, now - Date.parse(lastSeen))),
        })}
      </Text>
      <Text variant="small" tone="soft">
        {sentences.filter(Boolean).join(' ')}
      </Text>
      {does === 'alone' && barrier.lock !== 'none' && (
        <IconText icon="lock-alert" tone="danger">
          {t('card.unaware')}
        </IconText>
      )}
      {does === 'alone' && !isUnknown && copy?.upToDate === false && (
        <MissedChanges controllerId={controllerId} />
      )}
    </StatusCard>
  );
}
