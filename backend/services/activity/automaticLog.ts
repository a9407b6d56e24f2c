import type { Barrier } from '../../../domain/barrier';
import { labelAmong } from '../../../domain/outputs';
import { resolvePolicy } from '../../../domain/policy';
import { automaticChanges } from '../../../domain/policy/changes';
import type { Change } from '../../database/change';
import { lastActivityAt } from '../../database/queries/modes';
import type { Context } from '../../context';
import type { Activity } from './activity';
import type { BarrierStates } from '../barriers/barrierStates';

/** Writes what night, schedules, timers and locks switch by themselves into the activity log. */
export async function logAutomaticChanges(
  { db, clock, log }: Context,
  { states, activity }: { states: BarrierStates; activity: Activity },
): Promise<{ stop(): Promise<void> }> {
  let stopped = false;
  let saved: Promise<void> = Promise.resolve();

  function entriesFor(barrier: Barrier, before: Barrier): Change[] {
    // An output that was just removed is found among the earlier ones.
    const outputs = [...barrier.outputs, ...before.outputs];
    return automaticChanges(before, barrier, clock.now()).flatMap(
      ({ action, outputName, cause }) =>
        activity.record({
          kind: 'automatic',
          action,
          barrier,
          outputName,
          outputLabel: labelAmong(outputs, outputName),
          reason: cause,
        }),
    );
  }

  // The log is complete up to its last entry; what fell due since then takes effect at this start.
  const loggedUntil = await lastActivityAt(db);
  const missed =
    loggedUntil === null || loggedUntil > clock.now()
      ? []
      : states.all().flatMap(barrier => {
          const then = resolvePolicy(
            states.policyInputs(barrier.id),
            loggedUntil,
          );
          return entriesFor(barrier, { ...barrier, intent: then.intent });
        });

  function save(entries: Change[]): void {
    if (entries.length === 0 || stopped) return;
    saved = db.commit(entries).catch((err: unknown) => {
      log.error({ err }, 'automatic changes not logged');
    });
  }

  save(missed);
  states.on('barrier', (next, previous) => {
    if (previous && previous.intent !== next.intent) {
      save(entriesFor(next, previous));
    }
  });
  return {
    stop() {
      stopped = true;
      return saved;
    },
  };
}
