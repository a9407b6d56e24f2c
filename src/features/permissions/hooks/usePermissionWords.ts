import { useTranslation } from 'react-i18next';
import { isSecret } from '../../../../domain/access/credentials';
import type { Credential, Permission } from '../../../../domain/permission';
import { dayBounds } from '../../../../domain/siteTime';
import { useSiteTime } from '../../../shared/hooks';

interface PermissionWords {
  credential: (credential: Credential) => string;
  vehicleClass: (name: string) => string;
  validity: (permission: Pick<Permission, 'validFrom' | 'validTo'>) => string;
}

export function usePermissionWords(): PermissionWords {
  const { t } = useTranslation('permissions');
  const { zone, day, time, calendarDate } = useSiteTime();
  const moment = (at: string): string =>
    `${calendarDate(day(at))}, ${time(at)}`;

  return {
    credential: ({ method, value }) =>
      value && !isSecret(method) ? value : t(`method.${method}`),
    // An outside program may have saved a class of its own.
    vehicleClass: name =>
      t(`history:vehicleClass.${name}`, { defaultValue: name }),
    validity: ({ validFrom, validTo }) => {
      if (!validTo) return t('valid.from', { from: moment(validFrom) });
      const [first, last] = [day(validFrom), day(Date.parse(validTo) - 1)];
      const wholeDays =
        dayBounds(first, zone).start === Date.parse(validFrom) &&
        dayBounds(last, zone).end === Date.parse(validTo);
      if (!wholeDays)
        return t('valid.between', {
          from: moment(validFrom),
          to:
            dayBounds(last, zone).end === Date.parse(validTo)
              ? `${calendarDate(last)}, 24:00`
              : moment(validTo),
        });
      return first === last
        ? t('valid.allDay', { date: calendarDate(first) })
        : t('valid.between', {
            from: calendarDate(first),
            to: calendarDate(last),
          });
    },
  };
}
