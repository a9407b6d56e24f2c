import { z } from 'zod';

// The file is read with every value as text, so that a secret like 0123 or a payload like ON stays as typed.

export const text = z.string().min(1, 'Enter a value');
export const flag = z.stringbool('Use true or false');

type Numeric = z.ZodPipe<
  z.ZodPipe<z.ZodString, z.ZodTransform<number, string>>,
  z.ZodNumber
>;

function within(min: number, max: number): z.ZodNumber {
  const range = `Use a number from ${min} to ${max}`;
  return z.number().min(min, range).max(max, range);
}

/** A leading zero is refused: Modbus manuals print 00017 for address 16. */
export function whole(min: number, max: number): Numeric {
  return z
    .string()
    .regex(
      /^(0|[1-9]\d*|0x[\da-f]+)$/i,
      'Use a whole number with no unit and no leading zeros, like 16',
    )
    .transform(Number)
    .pipe(within(min, max));
}

export function decimal(min: number, max: number): Numeric {
  return z
    .string()
    .regex(
      /^-?\d+(\.\d+)?$/,
      'Use a number with a decimal point and no unit, like 0.5',
    )
    .transform(Number)
    .pipe(within(min, max));
}

export const port = whole(1, 65_535);
export const host = text.regex(
  /^([\w.-]+|[\da-f]*:[\da-f]*:[\da-f:]+)$/i,
  'Use a bare host name or address; the port has its own setting',
);
export const topic = text.regex(/^[^#+\0]+$/, 'Use one topic, with no + or #');

/** One value, or a list of them. */
export const texts = z.preprocess(
  value => (typeof value === 'string' ? [value] : value),
  z.array(text).min(1),
);

function lowerCased(value: unknown): unknown {
  return typeof value === 'string' ? value.toLowerCase() : value;
}

/** One of a few fixed words, in whatever letter case the installer typed it. */
export function anyCase<Word extends string>(
  words: z.ZodType<Word>,
): z.ZodType<Word> {
  return z.preprocess(lowerCased, words);
}

/** The same for the word, such as `driver`, that says which settings follow. */
export function anyCaseOf<Settings>(
  key: string,
  settings: z.ZodType<Settings>,
): z.ZodType<Settings> {
  return z.preprocess(
    value =>
      typeof value === 'object' && value !== null && key in value
        ? { ...value, [key]: lowerCased(value[key as keyof object]) }
        : value,
    settings,
  );
}

/** A heading with nothing under it is an empty section. */
export function section<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema>> {
  return z.preprocess(value => value || {}, schema);
}

export function exactlyOne(
  keys: readonly string[],
): (point: object, context: z.RefinementCtx) => void {
  return (point, context) => {
    if (keys.filter(key => key in point).length !== 1)
      context.addIssue(`Give exactly one of ${keys.join(', ')}`);
  };
}

export const scaling = {
  scale: decimal(-1e6, 1e6).default(1),
  offset: decimal(-1e6, 1e6).default(0),
};

export function scaled(
  raw: number,
  { scale, offset }: { scale: number; offset: number },
): number {
  return Math.round((raw * scale + offset) * 100) / 100;
}
