import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Strip } from '../shared/components';
import { useSiteTime } from '../shared/hooks';
import { useIsOnline } from '../shared/platform/network';
import { serverNow, useSite } from '../store/site';

export function LinkDownNotice(): ReactElement | null {
  const { t } = useTranslation();
  const down = useSite(site => site.link === 'down');
  const lastUpdate = useSite(site => site.lastUpdate);
  const online = useIsOnline();
  const { day, seconds, dateTime } = useSiteTime();
  if (!down) return null;

  const inWords = (at: number): string =>
    day(at) === day(serverNow()) ? seconds(at) : dateTime(at);
  return (
    <Strip
      tone="warn"
      icon="lan-disconnect"
      text={
        lastUpdate === null
          ? t('link.never')
          : t('link.down', { time: inWords(lastUpdate) })
      }
      aside={t(online ? 'link.reconnecting' : 'link.noNetwork')}
    />
  );
}
