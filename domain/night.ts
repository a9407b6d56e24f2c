import { z } from 'zod';
import { clockTime, id, recordVersion } from './fields';

const edge = z
  .union(
    [clockTime, z.enum(['sunset', 'sunrise'])],
    'Use a time like 22:00, sunset or sunrise',
  )
  .nullable()
  .default(null);

const OFFSET_RULE = 'Use whole minutes from -240 to 240';
const offset = z
  .number(OFFSET_RULE)
  .int(OFFSET_RULE)
  .min(-240, OFFSET_RULE)
  .max(240, OFFSET_RULE)
  .default(0);

/** With `from` and `to` both null, night is switched by hand only. */
export const nightSetup = z
  .object({
    from: edge,
    to: edge,
    fromOffsetMinutes: offset,
    toOffsetMinutes: offset,
    suspendsOpenWindows: z.boolean().default(true),
    manualExit: z.boolean().default(false),
  })
  .superRefine(({ from, to }, context) => {
    if ((from === null) !== (to === null)) {
      context.addIssue({
        code: 'custom',
        path: [from === null ? 'from' : 'to'],
        message: 'Night needs both a start and an end',
      });
    }
  });
export type NightSetup = z.infer<typeof nightSetup>;

export const NIGHT_BY_HAND: NightSetup = nightSetup.parse({
  from: null,
  to: null,
});

/** What can be saved by itself. `times` is the start and the end with their shifts. */
export const nightPart = z.enum(['times', 'suspendsOpenWindows', 'manualExit']);
export type NightPart = z.infer<typeof nightPart>;

export function partsOfNight(
  night: NightSetup,
  parts: readonly NightPart[],
): Partial<NightSetup> {
  const {
    suspendsOpenWindows,
    manualExit,
    from,
    to,
    fromOffsetMinutes,
    toOffsetMinutes,
  } = night;
  return {
    ...(parts.includes('times') && {
      from,
      to,
      fromOffsetMinutes,
      toOffsetMinutes,
    }),
    ...(parts.includes('suspendsOpenWindows') && { suspendsOpenWindows }),
    ...(parts.includes('manualExit') && { manualExit }),
  };
}

export function nightPartsThatDiffer(
  one: NightSetup,
  other: NightSetup,
): NightPart[] {
  const text = (night: NightSetup, part: NightPart): string =>
    JSON.stringify(partsOfNight(night, [part]));
  return nightPart.options.filter(
    part => text(one, part) !== text(other, part),
  );
}

export const groupNightInput = z.object({
  groupId: id,
  night: nightSetup,
  /** Each member keeps its own values for the other parts. */
  only: z.array(nightPart).optional(),
  /** By barrier id. If one of them has been edited since, nothing is saved. */
  versions: z.record(id, recordVersion).optional(),
});
