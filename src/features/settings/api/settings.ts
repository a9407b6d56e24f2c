import { useQueryClient } from '@tanstack/react-query';
import type { Settings, SettingsInput } from '../../../../domain/settings';
import { changesTo, keyOf, useFormRecord, useWrite } from '../../../shared/api';
import type { FormRecord, Save } from '../../../shared/api';

export function useSettingsToEdit(): FormRecord<Settings> {
  return useFormRecord('/settings');
}

export function useSaveSettings(saved: Settings): Save<SettingsInput, void> {
  const queryClient = useQueryClient();
  return useWrite(async (api, values) => {
    const changes = saved.setUp ? changesTo(saved, values) : values;
    queryClient.setQueryData(
      keyOf('/settings'),
      await api.put<Settings>('/settings', changes),
    );
  });
}
