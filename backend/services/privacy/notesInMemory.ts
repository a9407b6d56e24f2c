import type { Mark, ManualState } from '../../../domain/policy/manualState';
import { rewriteNoteIn } from '../../delivery/compose';
import type { Rewrite } from './mentions';
import type { PrivacyDeps } from './deps';

/** Returns the same object if no note changes. */
export function rewriteManualState(
  manual: ManualState,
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
    lock: mark(manual.lock),
    hold: mark(manual.hold),
    convoy: mark(manual.convoy),
    windowSuspended: mark(manual.windowSuspended),
    overrides: Object.fromEntries(
      Object.entries(manual.overrides).map(([name, each]) => [
        name,
        mark(each),
      ]),
    ),
  };
  return changed ? after : manual;
}

/** Locks, blocks, alerts and unsent messages are held in memory too, and would write their old notes back. Only notes change: every lock stays. */
export function rewriteNotesInMemory(
  { activeLocks, blocks, manualStates, alerts, recipients }: PrivacyDeps,
  note: Rewrite,
): Promise<void> {
  activeLocks.rewriteNotes(note);
  blocks.rewriteReasons(note);
  alerts.rewriteHeldNotes(note);
  recipients.rewriteHeldMessages(text => rewriteNoteIn(text, note));
  return manualStates.editAll(manual => rewriteManualState(manual, note));
}
