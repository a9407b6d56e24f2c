import type {
  Controller,
  ControllerInput,
  ControllerWithKey,
} from '../../../../domain/controller';
import type { Page } from '../../../../domain/fields';
import { recordHooks, useApiMutation, useApiQuery } from '../../../shared/api';
import type { Mutation, Query } from '../../../shared/api';

export function useController(id: string): Query<Controller> {
  return useApiQuery(`/controllers/${id}`);
}

export function useControllerList(): Query<Page<Controller>> {
  return useApiQuery('/controllers');
}

export const {
  useToEdit: useControllerToEdit,
  useSave: useSaveController,
  useDelete: useDeleteController,
} = recordHooks<Controller, ControllerInput, ControllerWithKey>('controllers');

export function useReplaceKey(
  id: string,
  onSuccess: () => void,
): Mutation<ControllerWithKey> {
  return useApiMutation(
    api => api.post<ControllerWithKey>(`/controllers/${id}/key`),
    { invalidates: ['controllers'], onSuccess },
  );
}
