import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconText, Text } from '../../../shared/components';
import { useDesk } from '../../../store/desk';
import { useIsLive } from '../../../store/site';
import { useTouchProps } from '../hooks/listPresence';
import { isSomeoneWaiting } from '../utils/needs';
import { ChimeHeldBack } from './Chime';
import { NeedSlot } from './NeedSlot';

/** The rest move up as these are dealt with. Someone who waits at a barrier always shows. */
const SHOWN = 25;

export function NeedList(): ReactElement {
  const { t } = useTranslation('desk');
  const slots = useDesk(desk => desk.slots);
  const outdated = useDesk(desk => desk.outdated);
  const unsure = !useIsLive() || outdated;
  const shown = slots.filter(
    ({ need }, index) => index < SHOWN || (need && isSomeoneWaiting(need)),
  );
  return (
    <Column {...useTouchProps()}>
      {shown.map(({ key, need }) => (
        <NeedSlot key={key} need={need} />
      ))}
      {slots.length > shown.length && (
        <Text variant="small" tone="soft">
          {t('more', { count: slots.length - shown.length })}
        </Text>
      )}
      {unsure && (
        <IconText icon="lan-disconnect" tone="warn">
          {t('outdated')}
        </IconText>
      )}
      {slots.length === 0 && !unsure && (
        <IconText icon="check-circle-outline">{t('empty')}</IconText>
      )}
      {slots.length > 0 && <ChimeHeldBack />}
    </Column>
  );
}
