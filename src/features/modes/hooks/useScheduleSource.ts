import type { Barrier } from '../../../../domain/barrier';
import { useGroups, useSchedules } from '../../../shared/hooks';
import { fewNames } from '../utils/words';
import { useWords } from './useWords';

/** Which schedule gives a barrier its present mode, and through which group. */
export function useScheduleSource({
  scheduleId,
  groupIds,
  intent,
}: Barrier): string {
  const words = useWords();
  const { t } = words;
  const groups = useGroups().filter(
    ({ id }) => !scheduleId && groupIds.includes(id),
  );
  const schedules = useSchedules().filter(({ id }) =>
    intent.scheduleIds.includes(id),
  );
  if (intent.scheduleIds.length === 0) return t('schedule.none');
  return fewNames(
    words,
    schedules.map(({ id, name }) => {
      const group = groups.find(each => each.scheduleId === id)?.name;
      return t(group ? 'schedule.ofGroup' : 'schedule.own', { name, group });
    }),
  );
}
