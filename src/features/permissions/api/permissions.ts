import { keepPreviousData } from '@tanstack/react-query';
import type { Dependants, Page } from '../../../../domain/fields';
import type { Movement } from '../../../../domain/movement';
import type {
  BulkEdit,
  BulkResult,
  Company,
  Permission,
  PermissionFilter,
  PermissionInput,
  PermissionQuery,
} from '../../../../domain/permission';
import type { Settings } from '../../../../domain/settings';
import { MINUTE } from '../../../../domain/time';
import {
  ApiError,
  hasCode,
  useApiMutation,
  useApiQuery,
  useFormRecord,
  usePagedQuery,
  useSaveRecord,
  useWrite,
} from '../../../shared/api';
import type {
  FormRecord,
  Mutation,
  PagedQuery,
  Query,
  Save,
} from '../../../shared/api';

export type Sorting = Pick<PermissionQuery, 'sort' | 'order'>;

export function usePermissions(
  query: PermissionFilter & Sorting,
): PagedQuery<Permission> {
  return usePagedQuery<Permission>('/permissions', query, {
    placeholderData: keepPreviousData,
  });
}

export function usePermissionCount(
  filter: PermissionFilter,
): number | undefined {
  return useApiQuery<{ count: number }>('/permissions/count', filter).data
    ?.count;
}

export function useExpectedVisitors(date: string): PagedQuery<Permission> {
  return usePagedQuery('/permissions', { expectedOn: date, limit: 500 });
}

export function useCompanies(): string[] {
  const { data } = useApiQuery<Page<Company>>('/permissions/companies');
  return data?.items.map(({ name }) => name) ?? [];
}

/** Counted anew each time that it is asked. */
export function useDependants(targetId: string): Query<Dependants> {
  return useApiQuery('/permissions/dependants', { targetId }, { gcTime: 0 });
}

export function useBulkEdit(): Mutation<BulkResult, BulkEdit> {
  return useApiMutation(
    (api, edit) =>
      api.post('/permissions/bulk', edit, { timeoutMs: 2 * MINUTE }),
    { invalidates: ['permissions'] },
  );
}

/** A visitor pass is entered on the site's clock. */
export function usePassDefaults(): FormRecord<Settings> {
  return useFormRecord('/settings');
}

/** The short form has no list of credentials, so a plate that is taken is refused as a whole, with its holder's name. */
export function useCreatePermission(): Save<PermissionInput, Permission> {
  const create = useSaveRecord<PermissionInput, Permission>(
    'permissions',
    undefined,
  );
  return input =>
    create(input).catch((error: unknown) => {
      if (!hasCode(error, 'credential_in_use')) throw error;
      throw new ApiError(error.status, { ...error.body, fields: undefined });
    });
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
