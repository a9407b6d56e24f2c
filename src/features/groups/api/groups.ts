import type { Page } from '../../../../domain/fields';
import type { Group, GroupInput } from '../../../../domain/group';
import {
  useApiQuery,
  useDeleteRecord,
  useFormRecord,
  useSaveRecord,
} from '../../../shared/api';
import type { Delete, FormRecord, Query, Save } from '../../../shared/api';

export function useGroupList(): Query<Page<Group>> {
  return useApiQuery('/groups');
}

export function useGroupToEdit(id: string | undefined): FormRecord<Group> {
  return useFormRecord(id && `/groups/${id}`);
}

export function useSaveGroup(
  saved: Group | undefined,
): Save<GroupInput, Group> {
  return useSaveRecord('groups', saved);
}

export function useDeleteGroup(): Delete {
  return useDeleteRecord('groups');
}
