import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback } from 'react';
import { create } from 'zustand';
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

function defaults(): Preferences {
  return { language: deviceLanguage(), choices: {} };
}

/** This tab's own, so that two monitors can show two floors. */
export const usePreferences = create<Preferences>(defaults);

const KEY = 'preferences';

async function readStored(): Promise<Preferences> {
  try {
    const text = (await AsyncStorage.getItem(KEY)) ?? '{}';
    return {
      ...defaults(),
      ...(JSON.parse(text) as { state?: Preferences }).state,
    };
  } catch {
    // Unreadable preferences must not keep the app from starting.
    return defaults();
  }
}

export async function loadPreferences(): Promise<void> {
  usePreferences.setState(await readStored());
}

let saves = Promise.resolve();

/** Makes the same edit to what is stored, which leaves other tabs' choices there alone. */
export function editPreferences(
  edit: (before: Preferences) => Partial<Preferences>,
): void {
  usePreferences.setState(edit);
  const save = async (): Promise<void> => {
    const stored = await readStored();
    const state = { ...stored, ...edit(stored) };
    await AsyncStorage.setItem(KEY, JSON.stringify({ state }));
  };
  saves = saves.then(save, save);
}

export function usePreference<Value>(
  key: string,
  initial: Value,
): [Value, (value: Value) => void] {
  const stored = usePreferences(state => state.choices[key]);
  const choose = useCallback(
    (value: Value) => {
      editPreferences(({ choices }) => ({
        choices: { ...choices, [key]: value },
      }));
    },
    [key],
  );
  return [(stored as Value | undefined) ?? initial, choose];
}
