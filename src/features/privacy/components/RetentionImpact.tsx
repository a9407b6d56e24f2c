import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { recordKind } from '../../../../domain/privacy';
import { Notice } from '../../../shared/components';
import { useSiteTime } from '../../../shared/hooks';
import { useRetentionImpact } from '../api/privacy';

/** Says how much a retention of `days` would delete. */
export function RetentionImpact({ days }: { days: number }): ReactElement {
  const { t } = useTranslation('privacy');
  const time = useSiteTime();
  const { data, isError, refetch } = useRetentionImpact(days);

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
