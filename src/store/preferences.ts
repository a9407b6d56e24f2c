import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Language } from '../../domain/vocabulary';
import { deviceLocale } from '../shared/platform/device';

interface Preferences {
  language: Language;
  /** What features remember, by their own keys. */
  choices: Record<string, unknown>;
}

function deviceLanguage(): Language {
  return deviceLocale().startsWith('de') ? 'de' : 'en';
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: deviceLanguage(), choices: {} }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function usePreference<Value>(
  key: string,
  initial: Value,
): [Value, (value: Value) => void] {
  const stored = usePreferences(state => state.choices[key]);
  const choose = useCallback(
    (value: Value) => {
      usePreferences.setState(({ choices }) => ({
        choices: { ...choices, [key]: value },
      }));
    },
    [key],
  );
  return [(stored as Value | undefined) ?? initial, choose];
}
