import { useMemo } from 'react';
import {
  useBarrierOptions,
  useControllers,
  useGroups,
  usePlans,
  useSchedules,
} from '../../../shared/hooks';

/** What the ids in an edit's values are called today. */
export function useNamesById(): ReadonlyMap<string, string> {
  const barriers = useBarrierOptions();
  const groups = useGroups();
  const schedules = useSchedules();
  const controllers = useControllers();
  const plans = usePlans();
  return useMemo(
    () =>
      new Map([
        ...barriers.map(({ value, label }) => [value, label] as const),
        ...[...groups, ...schedules, ...controllers, ...plans].map(
          ({ id, name }) => [id, name] as const,
        ),
      ]),
    [barriers, groups, schedules, controllers, plans],
  );
}
