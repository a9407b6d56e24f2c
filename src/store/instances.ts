import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Instance } from '../shared/types/instance';

interface Instances {
  instances: Instance[];
  /** The one to return to when the app starts. */
  lastUsedId: string | null;
}

export const useInstances = create<Instances>()(
  persist((): Instances => ({ instances: [], lastUsedId: null }), {
    name: 'instances',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function useInstance(id: string | undefined): Instance | undefined {
  return useInstances(state => state.instances.find(each => each.id === id));
}

export function saveInstance(instance: Instance): void {
  useInstances.setState(({ instances }) => ({
    instances: instances.some(({ id }) => id === instance.id)
      ? instances.map(each => (each.id === instance.id ? instance : each))
      : [...instances, instance],
  }));
}

export function removeInstance(id: string): void {
  useInstances.setState(({ instances }) => ({
    instances: instances.filter(each => each.id !== id),
  }));
}
