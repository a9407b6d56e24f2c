import { keepPreviousData } from '@tanstack/react-query';
import type { Movement } from '../../../../domain/movement';
import type {
  Permission,
  PermissionInput,
} from '../../../../domain/permission';
import {
  useApiQuery,
  useFormRecord,
  usePagedQuery,
  useSaveRecord,
  useWrite,
} from '../../../shared/api';
import type { FormRecord, PagedQuery, Query, Save } from '../../../shared/api';

export function usePermissions(q: string | undefined): PagedQuery<Permission> {
  return usePagedQuery<Permission>(
    '/permissions',
    { q },
    { placeholderData: keepPreviousData },
  );
}

export function usePermission(id: string): Query<Permission> {
  return useApiQuery(`/permissions/${id}`);
}

export function usePermissionToEdit(
  id: string | undefined,
): FormRecord<Permission> {
  return useFormRecord(id && `/permissions/${id}`);
}

/** The passage from which a new permission takes its plate or number. */
export function useSeenMovement(id: string | undefined): FormRecord<Movement> {
  return useFormRecord(id && `/movements/${id}`);
}

/** `defaults` is the saved permission as the form holds it. */
export function useSavePermission(
  saved: Permission | undefined,
  defaults: object,
): Save<PermissionInput, Permission> {
  return useSaveRecord('permissions', saved && { ...saved, ...defaults });
}

export function useSetRevoked(
  id: string,
): (revoked: boolean) => Promise<unknown> {
  return useWrite(
    (api, revoked) => api.put(`/permissions/${id}`, { revoked }),
    ['permissions'],
  );
}

export function useSetCredentialRevoked(
  permissionId: string,
): (credentialId: string, revoked: boolean) => Promise<void> {
  return useWrite(
    async (api, credentialId, revoked) => {
      const path = `/permissions/${permissionId}`;
      // The list is saved whole, so it must not be an old one.
      const { credentials, version } = await api.get<
        Permission & { version: string }
      >(path);
      await api.put(path, {
        version,
        credentials: credentials.map(({ id, method }) => ({
          id,
          method,
          revoked: id === credentialId ? revoked : undefined,
        })),
      });
    },
    ['permissions'],
  );
}
