import type { Page } from '../../../../domain/fields';
import type {
  Holiday,
  HolidayInput,
  HolidayRegion,
} from '../../../../domain/holiday';
import { recordHooks, useApiMutation, useApiQuery } from '../../../shared/api';
import type { Mutation, Query } from '../../../shared/api';

export function useHolidayList(): Query<Page<Holiday>> {
  return useApiQuery('/holidays');
}

export const {
  useToEdit: useHolidayToEdit,
  useSave: useSaveHoliday,
  useDelete: useDeleteHoliday,
} = recordHooks<Holiday, HolidayInput>('holidays');

export function useHolidayRegion(): Query<HolidayRegion> {
  return useApiQuery('/holidays/region');
}

export function useSetHolidayRegion(): Mutation<HolidayRegion, string | null> {
  return useApiMutation(
    (api, region) => api.put('/holidays/region', { region }),
    { invalidates: ['holidays'] },
  );
}
