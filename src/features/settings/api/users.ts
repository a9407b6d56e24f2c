import type { User, UserChanges } from '../../../../domain/user';
import { recordHooks, usePagedQuery, useWrite } from '../../../shared/api';
import type { PagedQuery } from '../../../shared/api';

export function useUserList(): PagedQuery<User> {
  return usePagedQuery('/users');
}

export const {
  useToEdit: useUserToEdit,
  useSave: useSaveUser,
  useDelete: useDeleteUser,
} = recordHooks<User, UserChanges>('users', ['auth']);

export function useResetCodes(): (userId: string) => Promise<void> {
  return useWrite(
    (api, userId) => api.delete(`/users/${userId}/codes`),
    ['users', 'auth'],
  );
}
