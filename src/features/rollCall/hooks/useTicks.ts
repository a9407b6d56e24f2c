import { useState } from 'react';
import type { RollCallEntry, Tick } from '../../../../domain/rollCall';
import { useSendTick } from '../api/rollCalls';
import type { TakeEntries } from './useLiveRollCall';

/** A tick that the backend has not confirmed. With no error it is still on its way. */
export interface UnsavedTick {
  status: Tick;
  error?: unknown;
}

export interface Ticks {
  tick: (entry: RollCallEntry, status: Tick) => void;
  unsavedOf: (entry: RollCallEntry) => UnsavedTick | undefined;
}

/** An entry changes only when the backend says so, and a tick is never sent again by itself. */
export function useTicks(id: string, take: TakeEntries): Ticks {
  const send = useSendTick(id);
  const [unsaved, setUnsaved] = useState<
    Record<string, (UnsavedTick & { from: RollCallEntry }) | undefined>
  >({});

  return {
    tick(entry, status) {
      const note = (tick?: UnsavedTick): void =>
        setUnsaved(all => ({
          ...all,
          [entry.id]: tick && { ...tick, from: entry },
        }));
      note({ status });
      send(entry.id, status).then(
        saved => {
          take([saved]);
          note();
        },
        (error: unknown) => note({ status, error }),
      );
    },
    unsavedOf(entry) {
      const tick = unsaved[entry.id];
      // Only the answer was lost, or another phone has ticked them meanwhile.
      return tick?.from.tickedAt === entry.tickedAt ? tick : undefined;
    },
  };
}
