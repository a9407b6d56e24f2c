import { useTranslation } from 'react-i18next';
import { isSecret } from '../../../../domain/access/credentials';
import type { Credential, Permission } from '../../../../domain/permission';
import { dayBounds } from '../../../../domain/siteTime';
import { useSiteTime } from '../../../shared/hooks';

interface PermissionWords {
  credential: (credential: Credential) => string;
  /** Those that are not revoked, in one line. */
  credentials: (permission: Permission) => string;
  end: (permission: Permission) => string;
  vehicleClass: (name: string) => string;
  validity: (permission: Pick<Permission, 'validFrom' | 'validTo'>) => string;
}

export function usePermissionWords(): PermissionWords {
  const { t } = useTranslation('permissions');
  const { zone, day, time, calendarDate } = useSiteTime();
  const moment = (at: string): string =>
    `${calendarDate(day(at))}, ${time(at)}`;

  const credential = ({ method, value }: Credential): string =>
    value && !isSecret(method) ? value : t(`method.${method}`);
  // An outside program may have saved a class of its own.
  const className = (name: string): string =>
    t(`history:vehicleClass.${name}`, { defaultValue: name });

  return {
    credential,
    vehicleClass: className,
    credentials: ({ credentials, anyOfClass, vehicleClass }) =>
      [
        ...(anyOfClass && vehicleClass
          ? [t('everyOfClass', { name: className(vehicleClass) })]
          : []),
        ...credentials.filter(({ revoked }) => !revoked).map(credential),
      ].join(' · '),
    end: ({ validTo }) => {
      if (!validTo) return t('noEnd');
      const last = day(Date.parse(validTo) - 1);
      return dayBounds(last, zone).end === Date.parse(validTo)
        ? calendarDate(last)
        : moment(validTo);
    },
    validity: ({ validFrom, validTo }) => {
      if (!validTo) return t('valid.from', { from: moment(validFrom) });
      const [first, last] = [day(validFrom), day(Date.parse(validTo) - 1)];
      const wholeDays =
        dayBounds(first, zone).start === Date.parse(validFrom) &&
        dayBounds(last, zone).end === Date.parse(validTo);
      if (!wholeDays && first === day(validTo))
        return t('valid.between', {
          from: moment(validFrom),
          to: time(validTo),
        });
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
