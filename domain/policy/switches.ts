import { MANUAL_EXIT, NIGHT, type OutputSetup } from '../outputs';
import { SECOND } from '../time';
import type { RuleInputs } from './inputs';
import type { SwitchCause } from './intent';
import { isSunEdge, nightTimeline } from './nightTimeline';
import { stillRunning, type Override } from './manualState';
import { earliest } from './timeline';

/** A switch's state for as long as its reason stays the same. */
export interface Phase {
  on: boolean;
  cause: SwitchCause;
  since: number | null;
  /** When it came on, if that was earlier and for another reason. */
  onSince?: number | null;
  ends: number | null;
  override?: Override;
}

export type Course = (time: number) => Phase;

export interface Switch {
  /** What it does by itself; null where only users switch it. */
  rule: Course | null;
  course: Course;
}

function offFor(cause: SwitchCause, since: number | null): Course {
  const phase = { on: false, cause, since, ends: null };
  return () => phase;
}

const IDLE = offFor('none', null);

/** When the switch next goes from on to off, or from off to on. */
export function nextFlip(course: Course, time: number): number | null {
  let phase = course(time);
  const { on } = phase;
  while (phase.ends !== null) {
    const { ends } = phase;
    phase = course(ends);
    if (phase.on !== on) return ends;
  }
  return null;
}

export function switchedOnAt<Since extends number | null>({
  since,
  onSince,
}: {
  since: Since;
  onSince?: number | null;
}): Since | number {
  return onSince ?? since;
}

/** If a rule comes on while a user has the switch on, the longest on-time still counts from the user's switching. */
function continuing(rule: Course, override: Override | undefined): Course {
  if (!override?.on) return rule;
  const onSince = switchedOnAt(override);
  return time => {
    const phase = rule(time);
    const start = switchedOnAt(phase) ?? -Infinity;
    return phase.on && onSince < start && start <= (override.until ?? Infinity)
      ? { ...phase, onSince }
      : phase;
  };
}

function byHand(rule: Course | null, override: Override | undefined): Switch {
  const automatic = rule ?? IDLE;
  if (!override) return { rule, course: automatic };
  const { on, since, onSince, until } = override;
  const course: Course = time => {
    if (stillRunning(override, time)) {
      return { on, cause: 'user', since, onSince, ends: until, override };
    }
    const phase = automatic(time);
    const ruleChangedSince = (phase.since ?? -Infinity) >= (until ?? 0);
    return phase.on === on || ruleChangedSince
      ? phase
      : {
          ...phase,
          cause: override.resumed ? 'resume' : 'timer',
          since: until,
        };
  };
  return { rule, course };
}

function limited(course: Course, maxOnSeconds: number | null): Course {
  if (maxOnSeconds === null) return course;
  return time => {
    const phase = course(time);
    if (!phase.on) return phase;
    const start = switchedOnAt(phase);
    const limit = start === null ? null : start + maxOnSeconds * SECOND;
    return limit !== null && time < limit
      ? { ...phase, ends: earliest(phase.ends, limit) }
      : { on: false, cause: 'timer', since: limit, ends: phase.ends };
  };
}

function following(night: Course): Course {
  return time => {
    const { on, since, onSince, ends } = night(time);
    return { on, cause: 'night', since, onSince, ends };
  };
}

function nightSwitch({ setup, manual, timezone }: RuleInputs): Switch {
  const timeline = nightTimeline(setup.night, setup, timezone);
  const rule: Course | null =
    timeline &&
    (time => {
      const { value: on, since, until: ends } = timeline(time);
      const edge = on ? setup.night.from : setup.night.to;
      return { on, cause: isSunEdge(edge) ? edge : 'clock', since, ends };
    });
  const override = manual.overrides[NIGHT];
  return byHand(rule && continuing(rule, override), override);
}

function unforced(
  { followsNight, maxOnSeconds }: OutputSetup,
  night: Course,
  override: Override | undefined,
): Switch {
  if (!followsNight) return byHand(null, override);
  const follower = following(night);
  const carriedOn = limited(continuing(follower, override), maxOnSeconds);
  return {
    // `rule` times the next override, so it leaves out the present one, which that replaces.
    rule: limited(follower, maxOnSeconds),
    course: byHand(carriedOn, override).course,
  };
}

/** A user can silence it, or sound it again; a newer emergency lock forces it anew. */
function forcedOn(
  output: OutputSetup,
  since: number,
  override: Override | undefined,
): Switch {
  const rule = limited(
    () => ({ on: true, cause: 'emergency', since, ends: null }),
    output.maxOnSeconds,
  );
  const answered =
    override?.underEmergency && !override.resumed && override.since >= since;
  return { rule, course: answered ? byHand(null, override).course : rule };
}

function isOffInEmergency({ movesBarrier, inEmergency }: OutputSetup): boolean {
  return movesBarrier || inEmergency === 'off';
}

/** What a new emergency lock makes of an output, with `ends` counted from its start. Null where it leaves it alone. */
export function underEmergencyLock(output: OutputSetup): Phase | null {
  if (output.inEmergency === 'on')
    return forcedOn(output, 0, undefined).course(0);
  return isOffInEmergency(output) ? offFor('emergency', 0)(0) : null;
}

function outputSwitch(
  { manual, emergencySince }: RuleInputs,
  output: OutputSetup,
  night: Course,
): Switch {
  const override = manual.overrides[output.name];
  if (emergencySince !== null && output.inEmergency === 'on') {
    return forcedOn(output, emergencySince, override);
  }
  const { rule, course } = unforced(
    output,
    night,
    override?.underEmergency ? undefined : override,
  );
  if (emergencySince !== null && isOffInEmergency(output)) {
    return { rule, course: offFor('emergency', emergencySince) };
  }
  if (manual.lock && output.movesBarrier) {
    return { rule, course: offFor('lock', manual.lock.since) };
  }
  return { rule, course: output.kind === 'pulse' ? IDLE : course };
}

export interface Switches {
  night: Switch;
  manualExit: Switch;
  outputs: Map<string, Switch>;
}

export function switchesOf(inputs: RuleInputs): Switches {
  const { setup, manual } = inputs;
  const night = nightSwitch(inputs);
  return {
    night,
    manualExit: byHand(
      setup.night.manualExit ? following(night.course) : null,
      manual.overrides[MANUAL_EXIT],
    ),
    outputs: new Map(
      setup.outputs.map(output => [
        output.name,
        outputSwitch(inputs, output, night.course),
      ]),
    ),
  };
}

export function switchNamed(
  inputs: RuleInputs,
  name: string,
): Switch | undefined {
  const { night, manualExit, outputs } = switchesOf(inputs);
  if (name === NIGHT) return night;
  return name === MANUAL_EXIT ? manualExit : outputs.get(name);
}
