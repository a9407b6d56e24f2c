import { useMemo } from 'react';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Barrier } from '../../domain/barrier';
import type { Emergency } from '../../domain/emergency';
import type { LiveMessage } from '../../domain/liveMessages';
import { SECOND } from '../../domain/time';

export interface SiteState {
  barriers: ReadonlyMap<string, Barrier>;
  /** By name. It keeps its identity until a barrier is added, removed or renamed. */
  barrierIds: readonly string[];
  /** The locks that stand, newest first. */
  emergencies: readonly Emergency[];
  /** False until the first snapshot. */
  loaded: boolean;
  link: 'connecting' | 'live' | 'down';
  /** While the link is down: when it was last heard, by the backend's clock. */
  lastUpdate: number | null;
  clockOffset: number;
}

export const useSite = create<SiteState>(() => ({
  barriers: new Map(),
  barrierIds: [],
  emergencies: [],
  loaded: false,
  link: 'connecting',
  lastUpdate: null,
  clockOffset: 0,
}));

export function clearSite(): void {
  useSite.setState(useSite.getInitialState(), true);
}

export function serverNow(): number {
  return Date.now() + useSite.getState().clockOffset;
}

const byName = new Intl.Collator(undefined, { numeric: true });

/** Applies a batch as one store update. */
export function applyMessages(messages: readonly LiveMessage[]): void {
  const before = useSite.getState();
  const next = { ...before };
  let draft: Map<string, Barrier> | undefined;
  const barriers = (): Map<string, Barrier> =>
    (draft ??= new Map(before.barriers));
  let reorder = false;

  for (const message of messages) {
    if (message.type === 'snapshot') {
      draft = new Map(message.barriers.map(barrier => [barrier.id, barrier]));
      reorder = true;
      next.emergencies = newestFirst(message.emergencies);
      next.clockOffset = Date.parse(message.now) - Date.now();
      next.loaded = true;
      next.link = 'live';
    } else if (message.type === 'ping') {
      const offset = Date.parse(message.now) - Date.now();
      if (Math.abs(offset - next.clockOffset) > SECOND)
        next.clockOffset = offset;
    } else if (message.type === 'barrier') {
      const { barrier } = message;
      reorder ||= barriers().get(barrier.id)?.name !== barrier.name;
      barriers().set(barrier.id, barrier);
    } else if (message.type === 'barrier_removed') {
      reorder = barriers().delete(message.id) || reorder;
    } else if (message.type === 'emergency') {
      const { emergency } = message;
      const others = next.emergencies.filter(({ id }) => id !== emergency.id);
      next.emergencies = emergency.releasedAt
        ? others
        : newestFirst([emergency, ...others]);
    }
  }

  if (draft) next.barriers = draft;
  if (reorder) {
    next.barrierIds = [...next.barriers.values()]
      .sort((a, b) => byName.compare(a.name, b.name))
      .map(barrier => barrier.id);
  }
  if (!shallow(before, next)) useSite.setState(next);
}

function newestFirst(emergencies: Emergency[]): Emergency[] {
  return [...emergencies].sort(
    (a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt),
  );
}

export function useBarrier(id: string | null | undefined): Barrier | undefined {
  return useSite(site => (id ? site.barriers.get(id) : undefined));
}

export function useBarrierIds(): readonly string[] {
  return useSite(site => site.barrierIds);
}

/** Renders again at every change of any barrier: rows and pins should use `useBarrier`. */
export function useBarriers(): Barrier[] {
  const ids = useBarrierIds();
  const barriers = useSite(site => site.barriers);
  return useMemo(
    () => ids.flatMap(id => barriers.get(id) ?? []),
    [ids, barriers],
  );
}

export function useStandingEmergencies(): readonly Emergency[] {
  return useSite(site => site.emergencies);
}

export function useIsLive(): boolean {
  return useSite(site => site.link === 'live');
}
