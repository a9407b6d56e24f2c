import type { BarrierSetup } from '../barrier';
import type { CommandAction } from '../command';
import { lockRefusal, type LockRefusal } from '../lockRefusal';
import { MANUAL_EXIT, NIGHT, type OutputSetup } from '../outputs';
import { DAY, SECOND } from '../time';
import { lockIn, type PolicyInputs } from './inputs';
import { scheduleTimeline } from './scheduleTimeline';
import {
  stillRunning,
  withOverrides,
  type Mark,
  type Override,
  type ManualState,
} from './manualState';
import { nextFlip, switchedOnAt, switchesOf, switchNamed } from './switches';
import { earliest } from './timeline';

export interface Order {
  action: CommandAction;
  outputName: string | null;
  durationSeconds: number | null;
  by: string | null;
  note: string | null;
}

export type PolicyRefusal =
  LockRefusal | 'unknown_output' | 'duration_out_of_range';

function outputOf(
  setup: BarrierSetup,
  name: string | null,
): OutputSetup | undefined {
  return setup.outputs.find(output => output.name === name);
}

function isSwitchable(setup: BarrierSetup, name: string): boolean {
  return (
    name === NIGHT ||
    name === MANUAL_EXIT ||
    outputOf(setup, name)?.kind === 'latch'
  );
}

export function refusalOf(
  inputs: PolicyInputs,
  { action, outputName, durationSeconds }: Order,
): PolicyRefusal | null {
  const { setup } = inputs;
  const output = outputOf(setup, outputName);
  const namesOutput = ['output_on', 'output_off', 'resume'].includes(action);
  if (namesOutput && outputName !== null) {
    if (!output && !isSwitchable(setup, outputName)) return 'unknown_output';
  }
  const switchedOn = action === 'output_on' ? output : undefined;
  const opens =
    action === 'open' || action === 'convoy_on' || switchedOn?.movesBarrier;
  const lock = lockIn(inputs);
  const forcedOff = lock === 'emergency' && switchedOn?.inEmergency === 'off';
  if (lock !== 'none' && (opens || forcedOff)) return lockRefusal(lock);
  if (switchedOn && durationSeconds !== null) {
    const longest = switchedOn.kind === 'pulse' ? 0 : switchedOn.maxOnSeconds;
    if (durationSeconds > (longest ?? Infinity)) return 'duration_out_of_range';
  }
  return null;
}

/** A rule takes over again at its next change, within a day; an output also has its longest on-time. */
function endOf(
  inputs: PolicyInputs,
  name: string,
  override: Override,
  now: number,
): number | null {
  const { on, since, until, timed, underEmergency } = override;
  const longest = on ? outputOf(inputs.setup, name)?.maxOnSeconds : null;
  const limit = longest ? switchedOnAt(override) + longest * SECOND : null;
  if (timed) return earliest(until, limit);
  const rule = underEmergency ? null : switchNamed(inputs, name)?.rule;
  return rule ? earliest(nextFlip(rule, now), since + DAY, limit) : limit;
}

/** Switching night by hand counts as a change of the rule for each output that follows night, and ends its override. */
function afterNightChange(
  inputs: PolicyInputs,
  manual: ManualState,
  now: number,
): ManualState {
  const next = { ...inputs, manual };
  const flipped =
    switchesOf(inputs).night.course(now).on !==
    switchesOf(next).night.course(now).on;
  return withOverrides(manual, (override, name) => {
    const yields =
      name !== NIGHT &&
      !override.timed &&
      !override.underEmergency &&
      stillRunning(override, now) &&
      switchNamed(next, name)?.rule;
    if (!yields) return override;
    const until = flipped ? now : endOf(next, name, override, now);
    return until === override.until ? override : { ...override, until };
  });
}

function switched(
  inputs: PolicyInputs,
  name: string,
  choice: Override,
): ManualState {
  const { setup, manual, emergencySince } = inputs;
  if (!isSwitchable(setup, name)) return manual;
  const forced =
    emergencySince !== null && outputOf(setup, name)?.inEmergency === 'on';
  const override: Override = { ...choice };
  if (forced) override.underEmergency = true;
  const present = switchNamed(inputs, name)?.course(choice.since);
  if (choice.on && present?.on) override.onSince = switchedOnAt(present);
  const until = endOf(inputs, name, override, choice.since);
  const next = {
    ...manual,
    overrides: { ...manual.overrides, [name]: { ...override, until } },
  };
  return name === NIGHT ? afterNightChange(inputs, next, choice.since) : next;
}

function resumed(
  inputs: PolicyInputs,
  only: string | null,
  now: number,
): ManualState {
  const next = withOverrides(inputs.manual, (override, name) =>
    (only ?? name) === name && stillRunning(override, now)
      ? { ...override, until: now, resumed: true }
      : override,
  );
  if (only === NIGHT) return afterNightChange(inputs, next, now);
  return only === null && next.windowSuspended
    ? { ...next, windowSuspended: null }
    : next;
}

function closed(inputs: PolicyInputs, mark: Mark): ManualState {
  const { setup, manual, schedules } = inputs;
  const schedule = scheduleTimeline(schedules)(mark.since);
  // A Close in the small hours must not cancel the day that follows the night.
  const cutByNight =
    setup.night.suspendsOpenWindows &&
    switchesOf(inputs).night.course(mark.since).on;
  if (schedule.value === 'permanently_open' && !cutByNight) {
    const windowSuspended = { ...mark, until: schedule.until };
    return { ...manual, hold: null, windowSuspended };
  }
  return manual.hold ? { ...manual, hold: null } : manual;
}

/** What a lock has stopped does not start again by itself. */
function stopped({ setup, manual }: PolicyInputs): ManualState {
  const next = withOverrides(manual, (override, name) =>
    override.on && outputOf(setup, name)?.movesBarrier ? null : override,
  );
  return next.hold || next.convoy
    ? { ...next, hold: null, convoy: null }
    : next;
}

/** The manual state once an order is acknowledged; the same object if it changes nothing. */
export function manualStateAfter(
  inputs: PolicyInputs,
  { action, outputName, durationSeconds, by, note }: Order,
  now: number,
): ManualState {
  const { manual } = inputs;
  const mark = { by, note, since: now };
  const until =
    durationSeconds === null ? null : now + durationSeconds * SECOND;
  switch (action) {
    case 'open':
      return until === null ? manual : { ...manual, hold: { ...mark, until } };
    case 'close':
      return closed(inputs, mark);
    case 'lock':
      return { ...stopped(inputs), lock: mark };
    case 'unlock':
      return manual.lock ? { ...manual, lock: null } : manual;
    case 'emergency_release':
      return stopped(inputs);
    case 'convoy_on':
      return { ...manual, convoy: { ...mark, until } };
    case 'convoy_off':
      return manual.convoy ? { ...manual, convoy: null } : manual;
    case 'output_on':
    case 'output_off':
      return switched(inputs, outputName ?? '', {
        ...mark,
        on: action === 'output_on',
        until,
        timed: until !== null,
      });
    case 'resume':
      return resumed(inputs, outputName, now);
    case 'emergency_lock':
    case 'emergency_passage':
      return manual;
  }
}

/**
 * The manual state under an edited set-up. Without this, a switch once set by
 * hand would outlast a rule added later, or return with a re-added output.
 */
export function manualStateAfterEdit(
  edited: PolicyInputs,
  now: number,
): ManualState {
  const retime = (manual: ManualState, night: boolean): ManualState =>
    withOverrides(manual, (override, name) => {
      if (!isSwitchable(edited.setup, name)) return null;
      if ((name === NIGHT) !== night || !stillRunning(override, now)) {
        return override;
      }
      const until = endOf({ ...edited, manual }, name, override, now);
      if (until === override.until) return override;
      return { ...override, until: until && Math.max(until, now) };
    });
  // Night first, since the others may follow it.
  return retime(retime(edited.manual, true), false);
}
