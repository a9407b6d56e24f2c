import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';
import { tab } from '../shared/platform/tab';
import type { Instance } from '../shared/types/instance';

interface Instances {
  instances: Instance[];
  /** The one that a new tab, or the phone app, starts with. */
  lastUsedId: string | null;
}

export const useInstances = create<Instances>()(
  persist((): Instances => ({ instances: [], lastUsedId: null }), {
    name: 'instances',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** The site that this tab is on. Other tabs have their own. */
export const useCurrentSite = create<{ id: string | null }>(() => ({
  id: null,
}));

tab.onStorageChange(() => void useInstances.persist.rehydrate());

let changes = Promise.resolve();

/** Starts from what is stored, since a sleeping tab may have missed another tab's change. */
function change(
  edit: (stored: Instances) => Partial<Instances>,
): Promise<void> {
  const apply = async (): Promise<void> => {
    await useInstances.persist.rehydrate();
    useInstances.setState(edit);
  };
  changes = changes.then(apply, apply);
  return changes;
}

export async function loadInstances(): Promise<void> {
  await useInstances.persist.rehydrate();
  const own = tab.readSite();
  useCurrentSite.setState({
    id: own === undefined ? useInstances.getState().lastUsedId : own,
  });
}

export function setCurrentSite(id: string | null): void {
  useCurrentSite.setState({ id });
  tab.keepSite(id);
  void change(() => ({ lastUsedId: id }));
}

/** It keeps its identity while the list is read again. */
export function useInstance(id: string | undefined): Instance | undefined {
  return useInstances(
    useShallow(state => state.instances.find(each => each.id === id)),
  );
}

export function saveInstance(instance: Instance): Promise<void> {
  return change(({ instances }) => ({
    instances: instances.some(({ id }) => id === instance.id)
      ? instances.map(each => (each.id === instance.id ? instance : each))
      : [...instances, instance],
  }));
}

export function removeInstance(id: string): Promise<void> {
  return change(({ instances }) => ({
    instances: instances.filter(each => each.id !== id),
  }));
}
