import { z } from 'zod';

export const id = z.guid('Not a valid id');
export const idParams = z.object({ id });

/** ISO 8601 with an offset on the wire; epoch milliseconds in logic and storage. */
export const instant = z.stringFormat(
  'date-time',
  // Java and others leave out the seconds when they are zero.
  new RegExp(
    [null, z.TimePrecision.Minute]
      .map(precision => z.regexes.datetime({ offset: true, precision }).source)
      .join('|'),
  ),
  'Use a date and time with an offset',
);
export const siteDate = z.iso.date('Use a date like 2027-01-31');
export const clockTime = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time like 08:30');

/** Control characters break log lines and mail headers, and PostgreSQL refuses NUL. */
export function line(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .max(maxLength)
    .regex(/^\P{Cc}*$/u, 'Use one line of plain text');
}

export const name = line(100).min(1, 'Enter a name');
export const note = line(500);

/** A name that the hub's file gives to a channel or a relay. */
export const hubName = line(64).min(1, 'Enter a name');

export const timezone = z.string().refine(zone => {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: zone }));
  } catch {
    return false;
  }
}, 'Use a time zone like Europe/Berlin');

/** Tells one state of an editable record from another. It has no order and no other meaning. */
export const recordVersion = z.string().min(1).max(64);

export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(500).default(50),
  cursor: line(200).optional(),
});

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

export const dependants = z.object({
  permissions: z.number(),
  profiles: z.number(),
});
export type Dependants = z.infer<typeof dependants>;

export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  /** By dotted path, such as `credentials.0.value`. */
  fields: z.record(z.string(), z.string()).optional(),
  /** What a conflict is with, such as the permission that holds a duplicate. */
  related: z
    .array(z.object({ kind: z.string(), id: z.string(), name: z.string() }))
    .optional(),
  /** How many records stand in the way of a deletion. `related` names only the first few. */
  dependants: dependants.optional(),
  /** With `edited_meanwhile`: the record as it is now. */
  current: z.record(z.string(), z.unknown()).optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;
