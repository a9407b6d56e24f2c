import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Alert } from '../../domain/alert';
import type { OutstandingCommand } from '../../domain/command';
import type { WaitingDenial } from '../../domain/denial';

/** Something that waits for a person. */
export type Need = { key: string; since: string } & (
  | { kind: 'denial'; denial: WaitingDenial }
  | { kind: 'exit'; barrierId: string }
  | { kind: 'alert'; alert: Alert }
  | { kind: 'command'; command: OutstandingCommand }
  | { kind: 'commands'; command: OutstandingCommand; barrierIds: string[] }
);

/** A card's place in the list. It stays empty for a moment after its need has gone. */
export interface Slot {
  key: string;
  need: Need | undefined;
}

interface DeskState {
  slots: readonly Slot[];
  count: number;
  /** The barriers at which someone was denied and still waits. */
  deniedAt: ReadonlySet<string>;
  /** The barriers that were forced open, until somebody acknowledges it. */
  forcedAt: ReadonlySet<string>;
  /** The list of denials could not be fetched, so it may lack someone. */
  outdated: boolean;
  /** A pointer or a finger is on the list. */
  touched: boolean;
  /** The list is in view on the map. */
  onMap: boolean;
  /** The list lies over another screen. */
  sheetOpen: boolean;
  /** The denial whose card is to ask about letting in as soon as it shows. */
  toLetIn: string | null;
}

export const useDesk = create<DeskState>(() => ({
  slots: [],
  count: 0,
  deniedAt: new Set(),
  forcedAt: new Set(),
  outdated: false,
  touched: false,
  onMap: false,
  sheetOpen: false,
  toLetIn: null,
}));

export function closeDeskSheet(): void {
  useDesk.setState({ sheetOpen: false });
}

export function useNeedCount(): number {
  return useDesk(desk => desk.count);
}

/** Why a barrier calls for the desk, which its own state does not tell. */
export interface Calls {
  denied: boolean;
  forced: boolean;
}

/** At any of these barriers. */
export function useCallsAt(barriers: readonly { id: string }[]): Calls {
  return useDesk(
    useShallow(({ deniedAt, forcedAt }) => ({
      denied: barriers.some(({ id }) => deniedAt.has(id)),
      forced: barriers.some(({ id }) => forcedAt.has(id)),
    })),
  );
}
