import type { Page } from '../../../../domain/fields';
import type { Schedule, ScheduleInput } from '../../../../domain/schedule';
import type { Settings } from '../../../../domain/settings';
import {
  useApiQuery,
  useDeleteRecord,
  useFormRecord,
  useSaveRecord,
} from '../../../shared/api';
import type { Delete, FormRecord, Query, Save } from '../../../shared/api';

export function useScheduleList(): Query<Page<Schedule>> {
  return useApiQuery('/schedules');
}

export function useScheduleToEdit(
  id: string | undefined,
): FormRecord<Schedule> {
  return useFormRecord(id && `/schedules/${id}`);
}

export function useSaveSchedule(
  saved: Schedule | undefined,
): Save<ScheduleInput, Schedule> {
  return useSaveRecord('schedules', saved);
}

export function useDeleteSchedule(): Delete {
  return useDeleteRecord('schedules');
}

/** A new schedule starts in the site's time zone. */
export function useScheduleDefaults(wanted: boolean): FormRecord<Settings> {
  return useFormRecord(wanted ? '/settings' : undefined);
}
