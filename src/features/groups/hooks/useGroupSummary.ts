import { useTranslation } from 'react-i18next';
import type { Group } from '../../../../domain/group';
import { phrases } from '../../../../domain/words/phrases';
import { useSchedules } from '../../../shared/hooks';

export function useGroupSummary(): (group: Group) => string {
  const { t } = useTranslation('groups');
  const schedules = useSchedules();
  return ({ barrierIds, scheduleId }) =>
    phrases(
      t('barrierCount', { count: barrierIds.length }),
      schedules.find(schedule => schedule.id === scheduleId)?.name,
    );
}
