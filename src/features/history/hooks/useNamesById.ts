import { useMemo } from 'react';
import {
  useBarrierOptions,
  useControllers,
  useGroups,
  useSchedules,
} from '../../../shared/hooks';

/** What the ids in an edit's values are called today. */
export function useNamesById(): ReadonlyMap<string, string> {
  const barriers = useBarrierOptions();
  const groups = useGroups();
  const schedules = useSchedules();
  const controllers = useControllers();
  return useMemo(
    () =>
      new Map([
        ...barriers.map(({ value, label }) => [value, label] as const),
        ...[...groups, ...schedules, ...controllers].map(
          ({ id, name }) => [id, name] as const,
        ),
      ]),
    [barriers, groups, schedules, controllers],
  );
}
