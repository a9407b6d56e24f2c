import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Movement } from '../../../../domain/movement';
import { IconText } from '../../../shared/components';

const LOOKS = {
  passed: { icon: 'check-circle', tone: 'ok' },
  opened: { icon: 'check-circle', tone: 'ok' },
  nobody_passed: { icon: 'information-outline', tone: 'plain' },
  did_not_open: { icon: 'close-circle', tone: 'danger' },
  unknown: { icon: 'help-circle-outline', tone: 'soft' },
  forced: { icon: 'alert', tone: 'danger' },
} as const;

/** What the barrier's sensors saw. A denial has nothing to follow it. */
export function WhatFollowed({
  movement: { result, outcome },
}: {
  movement: Movement;
}): ReactElement | null {
  const { t } = useTranslation('history');
  if (result === 'denied' && !outcome) return null;
  const seen = outcome ?? (result ? 'unknown' : 'forced');
  return <IconText {...LOOKS[seen]}>{t(`followed.${seen}`)}</IconText>;
}
