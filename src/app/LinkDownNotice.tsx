import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Strip } from '../shared/components';
import { useSession, useSiteTime } from '../shared/hooks';
import { useSpokenAlert } from '../shared/platform/device';
import { useIsOnline } from '../shared/platform/network';
import { serverNow, useSite } from '../store/site';

export function LinkDownNotice(): ReactElement | null {
  const { t } = useTranslation();
  const down = useSite(site => site.link === 'down');
  const lastUpdate = useSite(site => site.lastUpdate);
  const online = useIsOnline();
  const { day, seconds, dateTime } = useSiteTime();

  const whileOnline =
    useSession().instance.kind === 'onprem'
      ? 'errors.unreachable_onprem'
      : 'link.reconnecting';

  const inWords = (at: number): string =>
    day(at) === day(serverNow()) ? seconds(at) : dateTime(at);
  const text =
    lastUpdate === null
      ? t('link.never')
      : t('link.down', { time: inWords(lastUpdate) });
  useSpokenAlert(down ? text : undefined);
  if (!down) return null;

  return (
    <Strip
      tone="warn"
      icon="lan-disconnect"
      text={text}
      aside={t(online ? whileOnline : 'link.noNetwork')}
    />
  );
}
