import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, IconText } from '../../../shared/components';
import { useCan } from '../../../shared/hooks';
import { useSoundBlocked } from '../../../shared/platform/tones';
import { useChimePreference } from '../hooks/useChime';

export function MuteButton(): ReactElement | null {
  const { t } = useTranslation('desk');
  const [chimes, setChimes] = useChimePreference();
  if (!useCan('command')) return null;
  return (
    <IconButton
      icon={chimes ? 'volume-high' : 'volume-off'}
      tone={chimes ? 'soft' : 'warn'}
      label={t(chimes ? 'chime.mute' : 'chime.unmute')}
      onPress={() => setChimes(!chimes)}
    />
  );
}

export function ChimeHeldBack(): ReactElement | null {
  const { t } = useTranslation('desk');
  const [chimes] = useChimePreference();
  const blocked = useSoundBlocked();
  return useCan('command') && chimes && blocked ? (
    <IconText icon="volume-off" tone="warn">
      {t('chime.blocked')}
    </IconText>
  ) : null;
}
