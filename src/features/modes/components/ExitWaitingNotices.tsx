import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, Notice } from '../../../shared/components';
import { useCan } from '../../../shared/hooks';
import { useSoundBlocked } from '../../../shared/platform/tones';
import {
  useExitChimePreference,
  useShowsWaitingVehicles,
  useWaitingBarrierIds,
} from '../hooks/waiting';
import { WaitingVehicle } from './WaitingVehicle';

/** More would hide the map. */
const SHOWN = 3;

export function ExitWaitingNotices(): ReactElement | null {
  const { t } = useTranslation('modes');
  const ids = useWaitingBarrierIds();
  const atDesk = useCan('command');
  const [chimes, setChimes] = useExitChimePreference();
  const blocked = useSoundBlocked();
  useShowsWaitingVehicles();
  if (ids.length === 0) return null;
  const mute = atDesk && (
    <IconButton
      icon={chimes ? 'volume-high' : 'volume-off'}
      label={t(chimes ? 'waiting.mute' : 'waiting.unmute')}
      onPress={() => setChimes(!chimes)}
    />
  );
  return (
    <Column gap="sm">
      {ids.slice(0, SHOWN).map((id, index) => (
        <WaitingVehicle
          key={id}
          barrierId={id}
          named
          aside={index === 0 && mute}
        />
      ))}
      {ids.length > SHOWN && (
        <Notice tone="warn">
          {t('waiting.more', { count: ids.length - SHOWN })}
        </Notice>
      )}
      {atDesk && chimes && blocked && (
        <Notice tone="warn">{t('waiting.blocked')}</Notice>
      )}
    </Column>
  );
}
