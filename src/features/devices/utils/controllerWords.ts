import type { TFunction } from 'i18next';
import type { Controller } from '../../../../domain/controller';

export function presenceOf(
  t: TFunction,
  { online, lastSeen }: Controller,
  moment: (time: string) => string,
): string {
  if (online) return t('presence.online');
  return lastSeen
    ? t('presence.offline', { time: moment(lastSeen) })
    : t('presence.never');
}
