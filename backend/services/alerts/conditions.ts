import type { AlertCode, AlertFacts } from '../../../domain/alert';
import type { Barrier } from '../../../domain/barrier';
import { NIGHT } from '../../../domain/outputs';
import { MINUTE, SECOND } from '../../../domain/time';

/** A cause for an alert that can be read off a barrier. */
export interface Condition {
  code: AlertCode;
  drill?: boolean;
  /** Undefined when it cannot be told: an alert that stands stays, and none is raised. */
  holds(barrier: Barrier): boolean | undefined;
  /** How long it must hold before it is raised. */
  patienceMs?: (barrier: Barrier) => number;
  /** While it cannot be told, its patience pauses, and does not begin anew. */
  pauses?: boolean;
  /** It is not raised while controllers may still be returning after a restart. */
  waitsAfterStart?: boolean;
  facts?(barrier: Barrier): AlertFacts;
}

/** What a hub reported says nothing of the present once its link is silent. */
function reported(holds: (barrier: Barrier) => boolean): Condition['holds'] {
  return barrier => (barrier.link === 'connected' ? holds(barrier) : undefined);
}

function notSecured(drill: boolean): Condition {
  return {
    code: 'not_secured',
    drill,
    holds({ emergency }) {
      if (
        emergency?.drill !== drill ||
        emergency.secured ||
        emergency.why === 'position_not_sensed'
      )
        return false;
      return emergency.why === 'passage' ||
        emergency.why === 'escape' ||
        emergency.why === 'fire_input'
        ? undefined
        : true;
    },
    patienceMs: () => 30 * SECOND,
    facts: ({ emergency }) => ({ why: emergency?.why ?? undefined }),
  };
}

const LEFT_OPEN: Condition = {
  code: 'left_open',
  // Else a door that is propped open would be excused by each badge shown at it.
  pauses: true,
  holds(barrier) {
    const { link, position, sensed, leftOpenSeconds } = barrier;
    if (leftOpenSeconds === null) return false;
    if (link !== 'connected' || position === 'unknown') return undefined;
    if (!sensed || position === 'closed') return false;
    const keptOpen =
      barrier.keptOpen ??
      (barrier.intent.hold !== null || barrier.fire || barrier.loopOccupied);
    // One that turns back for the next vehicle has not been left open.
    if (keptOpen && position === 'opening') return false;
    return keptOpen ? undefined : true;
  },
  // A hub that does not report `keptOpen` may be waiting for a vehicle for the whole hold time.
  patienceMs: ({ leftOpenSeconds, keptOpen, holdSeconds }) =>
    ((leftOpenSeconds ?? 0) + (keptOpen === null ? holdSeconds : 0)) * SECOND,
};

export const CONDITIONS: readonly Condition[] = [
  notSecured(false),
  notSecured(true),
  {
    code: 'fault',
    // A barrier for which the hub has sent no status at all has not reported a lock either.
    holds: reported(
      ({ fault, position, lockOnSite }) =>
        fault !== null || (position === 'unknown' && lockOnSite !== null),
    ),
    // A hub that has just started may need a moment to read its limit switches.
    patienceMs: ({ fault }) => (fault === null ? 10 * SECOND : 0),
    facts: ({ fault }) => ({ fault: fault ?? undefined }),
  },
  { code: 'fire_input', holds: reported(({ fire }) => fire) },
  {
    code: 'controller_offline',
    waitsAfterStart: true,
    holds: ({ link, lastSeen }) =>
      link === 'silent' ? undefined : link === 'offline' && lastSeen !== null,
    facts: ({ position }) => ({ lastPosition: position }),
  },
  LEFT_OPEN,
  {
    code: 'loop_stuck',
    holds: reported(({ loopOccupied }) => loopOccupied === true),
    patienceMs: () => 10 * MINUTE,
  },
  {
    code: 'reader_skipped',
    holds: reported(({ readerProblems }) => readerProblems.length > 0),
    facts: ({ readerProblems }) => ({
      readers: readerProblems.map(({ reader, cause }) => ({ reader, cause })),
    }),
  },
  {
    code: 'output_mismatch',
    holds: reported(
      ({ nightRelay, outputs }) =>
        nightRelay.mismatch || outputs.some(output => output.mismatch),
    ),
    facts: ({ nightRelay, outputs }) => ({
      outputs: [
        ...(nightRelay.mismatch ? [NIGHT] : []),
        ...outputs
          .filter(output => output.mismatch)
          .map(output => output.label ?? output.name),
      ],
    }),
  },
];
