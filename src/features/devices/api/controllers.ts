import type {
  Controller,
  ControllerInput,
  ControllerWithKey,
} from '../../../../domain/controller';
import type { Page } from '../../../../domain/fields';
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

export function useController(id: string): Query<Controller> {
  return useApiQuery(`/controllers/${id}`);
}

export function useControllerList(): Query<Page<Controller>> {
  return useApiQuery('/controllers');
}

export function useControllerToEdit(
  id: string | undefined,
): FormRecord<Controller> {
  return useFormRecord(id && `/controllers/${id}`);
}

export function useSaveController(
  saved: Controller | undefined,
): Save<ControllerInput, ControllerWithKey> {
  return useSaveRecord('controllers', saved);
}

export function useDeleteController(): Delete {
  return useDeleteRecord('controllers');
}

export function useReplaceKey(
  id: string,
  onSuccess: () => void,
): Mutation<ControllerWithKey> {
  return useApiMutation(
    api => api.post<ControllerWithKey>(`/controllers/${id}/key`),
    { invalidates: ['controllers'], onSuccess },
  );
}
