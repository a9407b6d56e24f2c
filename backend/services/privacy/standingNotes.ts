import type { Mark, ManualState } from '../../../domain/policy/manualState';
import { rewriteNoteIn } from '../../delivery/compose';
import type { Rewrite } from './mentions';
import type { PrivacyDeps } from './deps';

/** Returns the same object if no note changes. */
export function rewriteStanding(
  standing: ManualState,
  note: Rewrite,
): ManualState {
  let changed = false;
  function mark<Each extends Mark | null>(each: Each): Each {
    if (!each?.note) return each;
    const rewritten = note(each.note);
    changed ||= rewritten !== each.note;
    return { ...each, note: rewritten };
  }
  const after: ManualState = {
    lock: mark(standing.lock),
    hold: mark(standing.hold),
    convoy: mark(standing.convoy),
    windowSuspended: mark(standing.windowSuspended),
    overrides: Object.fromEntries(
      Object.entries(standing.overrides).map(([name, each]) => [
        name,
        mark(each),
      ]),
    ),
  };
  return changed ? after : standing;
}

/** What stands is held in memory too, and would write its old note back. Only notes change: every lock stays. */
export function rewriteStandingNotes(
  { activeLocks, manualStates, alerts, recipients }: PrivacyDeps,
  note: Rewrite,
): Promise<void> {
  activeLocks.rewriteNotes(note);
  alerts.rewriteHeldNotes(note);
  recipients.rewriteHeldMessages(text => rewriteNoteIn(text, note));
  return manualStates.editAll(manual => rewriteStanding(manual, note));
}
