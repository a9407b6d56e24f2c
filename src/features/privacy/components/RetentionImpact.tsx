import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  recordKind,
  retentionQuery,
  type RetentionImpact as Impact,
} from '../../../../domain/privacy';
import { useApiQuery } from '../../../shared/api';
import { Notice } from '../../../shared/components';
import { useDebounced, useSettings, useSiteTime } from '../../../shared/hooks';

/** Says how much would be deleted, if `days` is shorter than the saved retention. */
export function RetentionImpact({
  days,
}: {
  days: number | null | undefined;
}): ReactElement | null {
  const { t } = useTranslation('privacy');
  const time = useSiteTime();
  const saved = useSettings()?.retentionDays ?? 0;
  const shorter =
    retentionQuery.safeParse({ days }).success && Number(days) < saved;
  const settled = useDebounced(days, 300) === days;
  const { data, isError, refetch } = useApiQuery<Impact>(
    '/privacy/retention',
    { days },
    { enabled: shorter && settled },
  );

  if (!shorter) return null;
  if (isError)
    return (
      <Notice
        tone="warn"
        action={{ label: t('retry'), onPress: () => void refetch() }}
      >
        {t('impact.unknown')}
      </Notice>
    );
  if (!data) return <Notice>{t('impact.counting')}</Notice>;

  const date = time.calendarDate(time.day(data.before));
  if (data.total === 0) return <Notice>{t('impact.nothing', { date })}</Notice>;
  const records = recordKind.options
    .filter(kind => data.records[kind] > 0)
    .map(kind => t(`records.${kind}`, { count: data.records[kind] }));
  return (
    <Notice tone="warn">
      {t('impact.deletes', { date, records: records.join(', ') })}
    </Notice>
  );
}
