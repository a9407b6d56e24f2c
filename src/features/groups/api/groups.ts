import type { Page } from '../../../../domain/fields';
import type { Group, GroupInput } from '../../../../domain/group';
import { recordHooks, useApiQuery } from '../../../shared/api';
import type { Query } from '../../../shared/api';

export function useGroupList(): Query<Page<Group>> {
  return useApiQuery('/groups');
}

export const {
  useToEdit: useGroupToEdit,
  useSave: useSaveGroup,
  useDelete: useDeleteGroup,
} = recordHooks<Group, GroupInput>('groups');
