import type { PolicyInputs } from './inputs';
import { stillRunning, withOverrides, type ManualState } from './manualState';
import { switchesOf } from './switches';

/** An emergency lock's siren has no override of its own, so one is made to hold its end. */
function withSirensEnded(inputs: PolicyInputs, now: number): ManualState {
  const { setup, emergencySince: since } = inputs;
  let { manual } = inputs;
  if (since === null) return manual;
  for (const { name, inEmergency, maxOnSeconds } of setup.outputs) {
    if (inEmergency !== 'on' || maxOnSeconds === null) continue;
    const phase = switchesOf(inputs).outputs.get(name)?.course(now);
    const present = manual.overrides[name];
    const isRecorded =
      present?.underEmergency && !present.resumed && present.since >= since;
    if (phase?.cause !== 'timer' || isRecorded) continue;
    const ended = {
      on: true,
      by: null,
      note: null,
      since,
      until: phase.since,
      underEmergency: true,
      ended: true,
    };
    manual = { ...manual, overrides: { ...manual.overrides, [name]: ended } };
  }
  return manual;
}

/** Marks what has run its time as over for good, whatever the date does later. Returns the same object if nothing has. */
export function manualStateAfterExpiry(
  inputs: PolicyInputs,
  now: number,
): ManualState {
  const manual = withOverrides(withSirensEnded(inputs, now), override =>
    override.ended || stillRunning(override, now)
      ? override
      : { ...override, ended: true },
  );
  const hold = stillRunning(manual.hold, now);
  const convoy = stillRunning(manual.convoy, now);
  return hold === manual.hold && convoy === manual.convoy
    ? manual
    : { ...manual, hold, convoy };
}

/** A new emergency lock sounds every siren, also one that was silenced at a "later" time, before the date was set back. */
export function manualStateAtNewLock(
  manual: ManualState,
  now: number,
): ManualState {
  return withOverrides(manual, override =>
    override.underEmergency && override.since >= now ? null : override,
  );
}
