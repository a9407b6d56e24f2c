import { useMemo } from 'react';
import type { Page } from '../../../../domain/fields';
import type { Profile, ProfileInput } from '../../../../domain/profile';
import {
  useDeleteRecord,
  useFormRecord,
  useSaveRecord,
} from '../../../shared/api';
import type { Delete, FormRecord, Query, Save } from '../../../shared/api';
import { useWholeListQuery } from '../../../shared/hooks/site';

export function useProfileList(): Query<Page<Profile>> {
  return useWholeListQuery('/profiles');
}

export function useProfiles(): Profile[] {
  const items = useProfileList().data?.items;
  return useMemo(
    () =>
      [...(items ?? [])].sort((one, other) =>
        one.name.localeCompare(other.name),
      ),
    [items],
  );
}

export function useProfileToEdit(id: string | undefined): FormRecord<Profile> {
  return useFormRecord(id && `/profiles/${id}`);
}

export function useSaveProfile(
  saved: Profile | undefined,
): Save<ProfileInput, Profile> {
  return useSaveRecord('profiles', saved);
}

export function useDeleteProfile(): Delete {
  return useDeleteRecord('profiles');
}
