import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND } from '../../../../domain/time';
import { toast } from '../../../shared/components';
import { useCan } from '../../../shared/hooks';
import { announce } from '../../../shared/platform/device';
import { playChime } from '../../../shared/platform/tones';
import { useDesk, type Need } from '../../../store/desk';
import { usePreference } from '../../../store/preferences';
import { useIsLive, useSite } from '../../../store/site';
import { isPassedOnFoot } from '../../commands';
import { isSomeoneWaiting } from '../utils/needs';

const REMIND_EVERY_MS = 30 * SECOND;
const CARDS_IN_VIEW = 3;

export function useChimePreference(): [boolean, (on: boolean) => void] {
  // Devices have it stored under this name.
  return usePreference('exitChime', true);
}

/** Calls the desk, on whatever screen, when someone starts to wait at a barrier and for as long as they do. */
export function useChime(needs: readonly Need[], loaded: boolean): void {
  const { t } = useTranslation('desk');
  const [chimes] = useChimePreference();
  const atDesk = useCan('command');
  const live = useIsLive();
  const known = useRef<string[]>([]);
  const wasLoaded = useRef(false);

  useEffect(() => {
    const waiting = needs.filter(isSomeoneWaiting);
    const arrival = waiting.find(({ key }) => !known.current.includes(key));
    known.current = waiting.map(({ key }) => key);
    const isNews = wasLoaded.current;
    wasLoaded.current = loaded;
    if (!arrival || !atDesk) return;
    const { onMap, sheetOpen } = useDesk.getState();
    const inView = (onMap || sheetOpen) && needs.length <= CARDS_IN_VIEW;
    const tell = isNews && !inView ? toast : announce;
    if (arrival.kind === 'denial')
      tell(t('arrived.denial', { name: arrival.denial.movement.barrierName }));
    else if (arrival.kind === 'exit') {
      const barrier = useSite.getState().barriers.get(arrival.barrierId);
      const onFoot = barrier && isPassedOnFoot(barrier.type);
      tell(
        t(onFoot ? 'arrived.onFoot' : 'arrived.exit', { name: barrier?.name }),
      );
    }
    if (chimes) playChime();
  }, [needs, loaded, atDesk, chimes, t]);

  const reminds = needs.some(isSomeoneWaiting) && atDesk && chimes && live;
  useEffect(() => {
    if (!reminds) return undefined;
    const timer = setInterval(playChime, REMIND_EVERY_MS);
    return () => clearInterval(timer);
  }, [reminds]);
}
