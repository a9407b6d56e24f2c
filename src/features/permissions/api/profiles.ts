import { useMemo } from 'react';
import type { Page } from '../../../../domain/fields';
import type { Profile, ProfileInput } from '../../../../domain/profile';
import { recordHooks } from '../../../shared/api';
import type { Query } from '../../../shared/api';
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

export const {
  useToEdit: useProfileToEdit,
  useSave: useSaveProfile,
  useDelete: useDeleteProfile,
} = recordHooks<Profile, ProfileInput>('profiles');
