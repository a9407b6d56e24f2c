import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Controller } from '../../../../domain/controller';
import { IconText, StatusCard, Text } from '../../../shared/components';
import { useNow, useSiteTime } from '../../../shared/hooks';
import { MissedChanges } from './MissedChanges';

/** The state of the copy from which a controller's hub decides in an outage. */
export function CopyFacts({
  controller: { id, copy, online, lastSeen },
}: {
  controller: Controller;
}): ReactElement | null {
  const { t } = useTranslation('outage');
  const time = useSiteTime();
  const now = useNow();
  if (!lastSeen) return null;
  const lapsesAt = online ? null : copy?.lapsesAt;
  const hasLapsed = Boolean(lapsesAt && Date.parse(lapsesAt) <= now);
  let state = copy?.upToDate ? 'upToDate' : 'behind';
  if (!copy?.lapsesAt) state = 'unknown';
  if (!copy?.asOf) state = copy ? 'coming' : 'none';
  if (hasLapsed) state = 'lapsed';
  const tone = state === 'upToDate' ? 'ok' : 'warn';
  return (
    <StatusCard tone={tone}>
      <Text variant="strong">{t('copy.title')}</Text>
      <IconText icon="database-sync-outline" tone={tone}>
        {t(`copy.${state}`, { time: copy?.asOf ? time.moment(copy.asOf) : '' })}
      </IconText>
      {lapsesAt && !hasLapsed && (
        <IconText icon="calendar-clock">
          {t('copy.until', { time: time.dateTime(lapsesAt) })}
        </IconText>
      )}
      {state === 'behind' && !online && <MissedChanges controllerId={id} />}
    </StatusCard>
  );
}
