import { z } from 'zod';
import { whenOffline } from './copy/status';
import { id, siteDate } from './fields';
import { lockTarget } from './hubLocks';
import { nightSetup } from './night';
import { outputList } from './outputs';
import type { PolicyInputs } from './policy';
import { NO_MANUAL_STATE, type ManualState } from './policy/manualState';
import { scheduleMode, weeklyWindow } from './schedule';

/** Times are in milliseconds since 1970. */
const span = z.object({ since: z.number(), until: z.number().nullable() });
const override = span.extend({
  on: z.boolean(),
  onSince: z.number().nullish(),
  resumed: z.boolean().optional(),
  ended: z.boolean().optional(),
  underEmergency: z.boolean().optional(),
});

/** What a hub needs to work out a channel's policy by itself. It holds no name and no note. */
export const channelRules = z.object({
  setup: z.object({
    lat: z.number(),
    lng: z.number(),
    holdSeconds: z.number(),
    escapeRoute: z.boolean(),
    night: nightSetup,
    outputs: outputList,
  }),
  timezone: z.string(),
  /** Holidays are among the exceptions. */
  schedules: z.array(
    z.object({
      timezone: z.string(),
      windows: z.array(weeklyWindow.extend({ mode: scheduleMode })),
      exceptions: z.array(z.object({ date: siteDate, mode: scheduleMode })),
    }),
  ),
  windowSuspended: span.nullable(),
  overrides: z.record(z.string(), override),
  whenOffline,
  opensWindowsOffline: z.boolean(),
  loopExitOffline: z.boolean(),
  barrierId: id,
  groupIds: z.array(id),
  /** What the channel's panic input locks. */
  panicTarget: lockTarget,
});
export type ChannelRules = z.infer<typeof channelRules>;

/** Parsing leaves out every field that the schema does not name. */
export function rulesOf(
  { setup, manual, schedules, timezone }: PolicyInputs,
  place: Pick<ChannelRules, 'groupIds' | 'panicTarget'>,
): ChannelRules {
  const outputs = setup.outputs.map(output => ({ ...output, label: null }));
  return channelRules.parse({
    ...setup,
    setup: { ...setup, outputs },
    timezone,
    schedules,
    windowSuspended: manual.windowSuspended,
    overrides: manual.overrides,
    barrierId: setup.id,
    ...place,
  });
}

/** Holds, convoys and locks are not among the rules: the last policy has them. */
export function manualStateIn(rules: ChannelRules): ManualState {
  const nobody = { by: null, note: null };
  const { windowSuspended, overrides } = rules;
  return {
    ...NO_MANUAL_STATE,
    windowSuspended: windowSuspended && { ...windowSuspended, ...nobody },
    overrides: Object.fromEntries(
      Object.entries(overrides).map(([name, each]) => [
        name,
        { ...each, ...nobody },
      ]),
    ),
  };
}

export function isWithin(
  { barrierId, groupId }: ChannelRules['panicTarget'],
  rules: ChannelRules,
): boolean {
  if (barrierId) return barrierId === rules.barrierId;
  return !groupId || rules.groupIds.includes(groupId);
}
