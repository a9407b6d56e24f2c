import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND } from '../../../../domain/time';
import { toast } from '../../../shared/components';
import { useCan } from '../../../shared/hooks';
import { announce } from '../../../shared/platform/device';
import { playChime } from '../../../shared/platform/tones';
import { useIsLive, useSite } from '../../../store/site';
import {
  isWaitingVehicleInView,
  useExitChimePreference,
  useWaitingBarrierIds,
} from '../hooks/waiting';
import { whoPasses } from '../utils/words';

const REMIND_EVERY_MS = 30 * SECOND;

/** Calls the desk, on whatever screen, when a vehicle arrives at a manual exit and while it waits. */
export function ExitChime(): null {
  const { t } = useTranslation('modes');
  const ids = useWaitingBarrierIds();
  const [chimes] = useExitChimePreference();
  const atDesk = useCan('command');
  const live = useIsLive();
  const known = useRef<string[]>([]);

  useEffect(() => {
    const arrival = ids.find(id => !known.current.includes(id));
    known.current = ids;
    if (!arrival || !atDesk) return;
    const barrier = useSite.getState().barriers.get(arrival);
    const tell = isWaitingVehicleInView(arrival) ? announce : toast;
    tell(
      t('waiting.arrived', {
        name: barrier?.name,
        context: whoPasses(barrier),
      }),
    );
    if (chimes) playChime();
  }, [ids, atDesk, chimes, t]);

  const reminds = ids.length > 0 && atDesk && chimes && live;
  useEffect(() => {
    if (!reminds) return undefined;
    const timer = setInterval(playChime, REMIND_EVERY_MS);
    return () => clearInterval(timer);
  }, [reminds]);

  return null;
}
