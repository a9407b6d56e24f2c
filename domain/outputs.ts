import { z } from 'zod';
import { hubName, name } from './fields';

/** Every barrier has these two; commands switch them like any other output. */
export const NIGHT = 'night';
export const MANUAL_EXIT = 'manual_exit';

function isReservedOutput(outputName: string): boolean {
  return [NIGHT, MANUAL_EXIT].includes(outputName.toLowerCase());
}

export const outputIcon = z.enum([
  'light',
  'siren',
  'heater',
  'bell',
  'traffic_light',
  'switch',
]);
export type OutputIcon = z.infer<typeof outputIcon>;

function wholeNumber(min: number, max: number, rule: string): z.ZodNumber {
  return z.number(rule).int(rule).min(min, rule).max(max, rule);
}

export const outputSetup = z.object({
  // Names become object keys, where `constructor` and its like are taken.
  name: hubName.refine(
    text => !isReservedOutput(text) && !(text in Object.prototype),
    'This name is reserved',
  ),
  label: name.nullable().default(null),
  icon: outputIcon.default('switch'),
  kind: z.enum(['latch', 'pulse']),
  pulseMs: wholeNumber(100, 60_000, 'Use 100 to 60000 milliseconds').default(
    1000,
  ),
  /** Limits each spell of a latch, whatever switched it on. */
  maxOnSeconds: wholeNumber(1, 86_400, 'Use 1 to 86400 seconds')
    .nullable()
    .default(null),
  followsNight: z.boolean().default(false),
  inEmergency: z.enum(['on', 'off', 'keep']).default('keep'),
  movesBarrier: z.boolean().default(false),
});
export type OutputSetup = z.infer<typeof outputSetup>;

/** Null for an output with no label of its own, and for the reserved ones. */
export function labelAmong(
  outputs: readonly OutputSetup[],
  outputName: string | null,
): string | null {
  return outputs.find(output => output.name === outputName)?.label ?? null;
}

export const outputList = z
  .array(outputSetup)
  .max(32)
  .superRefine((outputs, context) => {
    const seen = new Set<string>();
    outputs.forEach((output, index) => {
      const refuse = (field: keyof OutputSetup, message: string): void =>
        context.addIssue({ code: 'custom', path: [index, field], message });
      if (seen.has(output.name)) {
        refuse('name', 'Another output has this name');
      }
      seen.add(output.name);
      if (output.kind === 'pulse' && output.followsNight) {
        refuse('followsNight', 'A pulse cannot follow night');
      }
      if (output.inEmergency !== 'on') return;
      if (output.kind === 'pulse') {
        refuse('inEmergency', 'A pulse cannot be held on');
      } else if (output.movesBarrier) {
        refuse('inEmergency', 'An output that moves a barrier stays off');
      }
    });
  });
