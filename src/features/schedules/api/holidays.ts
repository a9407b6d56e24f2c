import type { Page } from '../../../../domain/fields';
import type {
  Holiday,
  HolidayInput,
  HolidayRegion,
} from '../../../../domain/holiday';
import {
  useApiMutation,
  useApiQuery,
  useDeleteRecord,
  useFormRecord,
  useSaveRecord,
} from '../../../shared/api';
import type {
  Delete,
  FormRecord,
  Mutation,
  Query,
  Save,
} from '../../../shared/api';

export function useHolidayList(): Query<Page<Holiday>> {
  return useApiQuery('/holidays');
}

export function useHolidayToEdit(id: string | undefined): FormRecord<Holiday> {
  return useFormRecord(id && `/holidays/${id}`);
}

export function useSaveHoliday(
  saved: Holiday | undefined,
): Save<HolidayInput, Holiday> {
  return useSaveRecord('holidays', saved);
}

export function useDeleteHoliday(): Delete {
  return useDeleteRecord('holidays');
}

export function useHolidayRegion(): Query<HolidayRegion> {
  return useApiQuery('/holidays/region');
}

export function useSetHolidayRegion(): Mutation<HolidayRegion, string | null> {
  return useApiMutation(
    (api, region) => api.put('/holidays/region', { region }),
    { invalidates: ['holidays'] },
  );
}
