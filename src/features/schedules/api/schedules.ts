import type { Page } from '../../../../domain/fields';
import type { Schedule, ScheduleInput } from '../../../../domain/schedule';
import type { Settings } from '../../../../domain/settings';
import { recordHooks, useApiQuery, useFormRecord } from '../../../shared/api';
import type { FormRecord, Query } from '../../../shared/api';

export function useScheduleList(): Query<Page<Schedule>> {
  return useApiQuery('/schedules');
}

export const {
  useToEdit: useScheduleToEdit,
  useSave: useSaveSchedule,
  useDelete: useDeleteSchedule,
} = recordHooks<Schedule, ScheduleInput>('schedules');

/** A new schedule starts in the site's time zone. */
export function useScheduleDefaults(wanted: boolean): FormRecord<Settings> {
  return useFormRecord(wanted ? '/settings' : undefined);
}
