import type { BarrierMode } from '../barrier';
import type { HubPolicy } from '../hubMessages';
import { memo } from '../memo';
import { NIGHT } from '../outputs';
import { DAY, HOUR, toIso } from '../time';
import { lockIn, type RuleInputs } from './inputs';
import {
  isForcedOff,
  type Intent,
  type SwitchIntent,
  type TimedIntent,
} from './intent';
import { scheduleTimeline } from './scheduleTimeline';
import { stillRunning } from './manualState';
import { nextFlip, switchesOf, type Switch } from './switches';
import { earliest } from './timeline';

export interface Resolved {
  policy: HubPolicy;
  intent: Intent;
  modes: BarrierMode[];
  /** When the same inputs next give another result, or a hold needs renewing. */
  validUntil: number | null;
}

const isoTexts = memo<number, string>(1000);

/** A site's barriers share a few instants, and writing them out is the slowest step here. */
function iso(time: number | null): string | null {
  return time === null ? null : isoTexts(time, () => toIso(time));
}

interface Timed {
  by?: string | null;
  note?: string | null;
  since: number | null;
  until: number | null;
}

function timedIntent({ by, note, since, until }: Timed): TimedIntent {
  return {
    by: by ?? null,
    note: note ?? null,
    since: iso(since),
    until: iso(until),
  };
}

function switchIntent({ rule, course }: Switch, now: number): SwitchIntent {
  const { on, cause, since, override } = course(now);
  return {
    on,
    cause,
    by: override?.by ?? null,
    note: override?.note ?? null,
    since: iso(since),
    until: iso(nextFlip(course, now)),
    overriding: override !== undefined && rule !== null,
    overrideUntil: iso(override?.until ?? null),
  };
}

function relayPolicy(intent: SwitchIntent): HubPolicy['outputs'][string] {
  return { on: intent.on, until: intent.on ? intent.until : null };
}

/** A hub cut off from the backend must not hold open for over a day, so longer windows are renewed hourly. */
function lease(
  end: number | null,
  now: number,
): { until: number; renewAt: number | null } {
  if (end !== null && end <= now + DAY) return { until: end, renewAt: null };
  const hour = Math.floor(now / HOUR) * HOUR;
  return {
    until: hour + DAY,
    renewAt: earliest(hour + HOUR, end === null ? null : end - DAY),
  };
}

/** What the hub should enforce now, and why. It depends on nothing but its arguments. */
export function resolvePolicy(inputs: RuleInputs, now: number): Resolved {
  const { setup, manual } = inputs;
  const lock = lockIn(inputs);
  const free = lock === 'none';
  const switches = switchesOf(inputs);
  const night = switchIntent(switches.night, now);
  const manualExit = switchIntent(switches.manualExit, now);
  const schedule = scheduleTimeline(inputs.schedules)(now);
  const singly = inputs.schedules.map(each => ({
    id: each.id,
    ...scheduleTimeline([each])(now),
  }));

  const inOpenWindow = schedule.value === 'permanently_open';
  const closed = manual.windowSuspended;
  const suspended =
    inOpenWindow &&
    closed &&
    now < (closed.until ?? Infinity) &&
    closed.since >= (schedule.since ?? -Infinity)
      ? { ...closed, until: earliest(closed.until, schedule.until) }
      : null;
  const nightCuts = setup.night.suspendsOpenWindows;
  const window =
    free && inOpenWindow && !suspended && !(nightCuts && night.on)
      ? {
          since: schedule.since,
          until: earliest(
            schedule.until,
            nightCuts ? nextFlip(switches.night.course, now) : null,
          ),
        }
      : null;
  const windowLease = window && lease(window.until, now);
  const hold = free ? stillRunning(manual.hold, now) : null;
  const convoy = free ? stillRunning(manual.convoy, now) : null;

  const outputs: Intent['outputs'] = {};
  const relays: HubPolicy['outputs'] = { [NIGHT]: relayPolicy(night) };
  for (const { name, kind } of setup.outputs) {
    const output = switches.outputs.get(name);
    if (!output) continue;
    outputs[name] = switchIntent(output, now);
    // A pulse travels only as a command, so that no restart can fire one. A lock can only cut it short.
    if (kind === 'latch' || isForcedOff(outputs[name]))
      relays[name] = relayPolicy(outputs[name]);
  }

  const modes: BarrierMode[] = [];
  if (convoy) modes.push('convoy');
  if (night.on) modes.push('night');
  if (manualExit.on) modes.push('manual_exit');
  const scheduledExit =
    schedule.value === 'access_only' ? 'credential' : 'free';
  const heldBy = hold ?? window;

  return {
    policy: {
      lock,
      holdOpenUntil: iso(
        heldBy && Math.max(hold?.until ?? 0, windowLease?.until ?? 0),
      ),
      holdSeconds: setup.holdSeconds,
      convoy: convoy !== null,
      convoyUntil: iso(convoy?.until ?? null),
      exit: manualExit.on ? 'manual' : scheduledExit,
      escapeRoute: setup.escapeRoute,
      outputs: relays,
    },
    intent: {
      locked: manual.lock && {
        by: manual.lock.by,
        note: manual.lock.note,
        since: iso(manual.lock.since),
      },
      hold: heldBy && {
        ...timedIntent(heldBy),
        cause: hold ? 'operator' : 'schedule',
      },
      convoy: convoy && timedIntent(convoy),
      windowSuspended: suspended && timedIntent(suspended),
      scheduleMode: schedule.value,
      scheduleIds: singly
        .filter(({ value }) => value === schedule.value)
        .flatMap(({ id }) => id ?? []),
      scheduleChangesAt: iso(schedule.until),
      night,
      manualExit,
      outputs,
    },
    modes,
    validUntil: earliest(
      schedule.until,
      ...singly.map(({ until }) => until),
      suspended?.until ?? null,
      windowLease?.renewAt ?? null,
      hold?.until ?? null,
      convoy?.until ?? null,
      ...[
        switches.night,
        switches.manualExit,
        ...switches.outputs.values(),
      ].map(({ course }) => course(now).ends),
    ),
  };
}
