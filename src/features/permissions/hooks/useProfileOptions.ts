import { useMemo } from 'react';
import type { Option } from '../../../shared/components';
import { useProfiles } from '../api/profiles';

export function useProfileOptions(): Option[] {
  const profiles = useProfiles();
  return useMemo(
    () => profiles.map(({ id, name }) => ({ value: id, label: name })),
    [profiles],
  );
}
