import { z } from 'zod';
import { problemWithValue } from '../../../../domain/access/credentials';
import { clockTime, id, line, name, siteDate } from '../../../../domain/fields';
import {
  permissionInput,
  type PermissionInput,
} from '../../../../domain/permission';
import { targets } from '../../../../domain/profile';
import {
  addDays,
  clockTimeOf,
  instantOf,
  siteDateOf,
} from '../../../../domain/siteTime';
import { toIso } from '../../../../domain/time';

const MIDNIGHT = '00:00';
const USUAL_HOURS = { from: '07:00', to: '19:00' };
/** From this time on, the usual end would leave a visitor less than an hour. */
const LATE = '18:00';

const passFields = z.object({
  holderName: name,
  host: name,
  day: siteDate,
  from: clockTime,
  to: clockTime,
  profileId: id.or(z.literal('')),
  /** Only on a site that has no profiles. */
  targets,
  plate: line(256),
  maxEntries: permissionInput.shape.maxEntries,
});
export type PassValues = z.infer<typeof passFields>;

function spanOf(
  { day, from, to }: PassValues,
  zone: string,
): { start: number; end: number } {
  return {
    start: instantOf(day, from, zone),
    end: instantOf(to === MIDNIGHT ? addDays(day, 1) : day, to, zone),
  };
}

export function passForm(
  zone: string,
  now: () => number,
): z.ZodType<PassValues, PassValues> {
  return passFields.superRefine((values, context) => {
    const refuse = (field: keyof PassValues, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const problem = values.plate && problemWithValue('plate', values.plate);
    if (problem) refuse('plate', problem);
    if (!values.profileId && values.targets.length === 0)
      refuse('profileId', 'Choose where the visitor may go');
    if (context.issues.some(({ code }) => code !== 'custom')) return;
    const { start, end } = spanOf(values, zone);
    if (end <= start) refuse('to', 'The end must come after the start');
    else if (end <= now()) refuse('to', 'This time has passed');
  });
}

/** Today's usual hours, widened so that a visitor who stands at the gate now gets in. */
export function newPass(now: number, zone: string): PassValues {
  const time = clockTimeOf(now, zone);
  return {
    holderName: '',
    host: '',
    day: siteDateOf(now, zone),
    from: time < USUAL_HOURS.from ? time : USUAL_HOURS.from,
    to: time < LATE ? USUAL_HOURS.to : MIDNIGHT,
    profileId: '',
    targets: [],
    plate: '',
    maxEntries: null,
  };
}

export function permissionOf(pass: PassValues, zone: string): PermissionInput {
  const { holderName, host, profileId, plate, maxEntries } = pass;
  const { start, end } = spanOf(pass, zone);
  return {
    holderName,
    host,
    maxEntries,
    holderKind: plate ? 'vehicle' : 'person',
    credentials: [plate ? { method: 'plate', value: plate } : { method: 'qr' }],
    targets: profileId ? [] : pass.targets,
    profileIds: profileId ? [profileId] : [],
    validFrom: toIso(start),
    validTo: toIso(end),
  };
}
