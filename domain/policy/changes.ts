import type { Barrier } from '../barrier';
import { MANUAL_EXIT, NIGHT } from '../outputs';
import type { ScheduleMode } from '../schedule';
import { fromIso } from '../time';
import type { SwitchCause, SwitchIntent, TimedIntent } from './intent';

export type AutomaticAction =
  | 'output_on'
  | 'output_off'
  | 'hold_on'
  | 'hold_off'
  | 'convoy_off'
  | 'lock'
  | ScheduleMode;

export type AutomaticCause =
  | Exclude<SwitchCause, 'none' | 'user'>
  | 'schedule'
  | 'unlock'
  | 'adopted'
  | 'emergency_release'
  | 'setup';

export interface AutomaticChange {
  action: AutomaticAction;
  outputName: string | null;
  cause: AutomaticCause;
}

type Intended = Pick<Barrier, 'intent' | 'lock'>;

function hasPassed(instant: string | null, now: number): boolean {
  return (fromIso(instant) ?? Infinity) <= now;
}

function lockCause(before: Intended, after: Intended): AutomaticCause | null {
  if (before.lock === after.lock) return null;
  if (after.lock === 'emergency') return 'emergency';
  if (before.lock === 'emergency') return 'emergency_release';
  return after.lock === 'locked' ? 'lock' : 'unlock';
}

/** `elsewhere` is a lock or night that changed at the same moment. */
function switchCause(
  before: SwitchIntent,
  after: SwitchIntent,
  now: number,
  elsewhere: AutomaticCause | null,
): AutomaticCause | null {
  const { cause } = after;
  const isNewer = (fromIso(after.since) ?? 0) >= (fromIso(before.since) ?? 0);
  if (cause === 'user') return isNewer ? null : elsewhere;
  if (cause === 'none') return elsewhere ?? 'setup';
  if (cause === 'resume' ? isNewer : hasPassed(before.until, now)) return cause;
  return elsewhere ?? (cause === 'emergency' ? cause : 'setup');
}

/** What changed between two intents, and why. What a user's command changed is left out, as the log has that command. */
export function automaticChanges(
  before: Intended,
  after: Intended,
  now: number,
): AutomaticChange[] {
  const changes: AutomaticChange[] = [];
  const add = (
    action: AutomaticAction,
    cause: AutomaticCause | null,
    outputName: string | null = null,
  ): void => {
    if (cause) changes.push({ action, outputName, cause });
  };
  const was = before.intent;
  const is = after.intent;
  const byLock = lockCause(before, after);
  const byNight = was.night.on === is.night.on ? null : 'night';
  const byTimer = ({ until }: TimedIntent): AutomaticCause | null =>
    hasPassed(until, now) ? 'timer' : null;

  const compare = (
    name: string,
    old: SwitchIntent | undefined,
    next: SwitchIntent | undefined,
    elsewhere: AutomaticCause | null,
  ): void => {
    if (Boolean(old?.on) === Boolean(next?.on)) return;
    const cause =
      old && next ? switchCause(old, next, now, elsewhere) : 'setup';
    add(next?.on ? 'output_on' : 'output_off', cause, name);
  };
  compare(NIGHT, was.night, is.night, null);
  compare(MANUAL_EXIT, was.manualExit, is.manualExit, byNight);
  for (const name of Object.keys({ ...was.outputs, ...is.outputs })) {
    compare(name, was.outputs[name], is.outputs[name], byLock ?? byNight);
  }

  let bySchedule: AutomaticCause | null = null;
  if (was.scheduleMode !== is.scheduleMode) {
    bySchedule = hasPassed(was.scheduleChangesAt, now) ? 'schedule' : 'setup';
    add(is.scheduleMode, bySchedule);
  }
  if (was.convoy && !is.convoy) {
    add('convoy_off', byLock ?? byTimer(was.convoy));
  }
  const byRule = byLock ?? bySchedule ?? byNight;
  if (was.hold && !is.hold) {
    const ruled = byRule ?? (is.windowSuspended ? null : 'setup');
    const byHand = was.hold.cause === 'operator';
    add('hold_off', byHand ? (byLock ?? byTimer(was.hold)) : ruled);
  } else if (!was.hold && is.hold?.cause === 'schedule') {
    add('hold_on', byRule ?? (was.windowSuspended ? 'resume' : 'setup'));
  }
  return changes;
}
