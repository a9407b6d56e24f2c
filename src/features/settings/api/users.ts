import type { User, UserChanges } from '../../../../domain/user';
import {
  useDeleteRecord,
  useFormRecord,
  usePagedQuery,
  useSaveRecord,
  useWrite,
} from '../../../shared/api';
import type { Delete, FormRecord, PagedQuery, Save } from '../../../shared/api';

export function useUserList(): PagedQuery<User> {
  return usePagedQuery('/users');
}

export function useUserToEdit(id: string | undefined): FormRecord<User> {
  return useFormRecord(id && `/users/${id}`);
}

export function useSaveUser(saved: User | undefined): Save<UserChanges, User> {
  return useSaveRecord('users', saved, ['auth']);
}

export function useDeleteUser(): Delete {
  return useDeleteRecord('users');
}

export function useResetCodes(): (userId: string) => Promise<void> {
  return useWrite(
    (api, userId) => api.delete(`/users/${userId}/codes`),
    ['users', 'auth'],
  );
}
