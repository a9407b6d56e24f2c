import { z } from 'zod';
import { hubName } from '../../domain/fields';
import {
  direction,
  movementMethod,
  VEHICLE_CLASSES,
} from '../../domain/vocabulary';
import {
  decimal,
  flag,
  host,
  port,
  section,
  text,
  texts,
  topic,
  whole,
} from '../config/values';

const vehicleClass = z.enum(VEHICLE_CLASSES);
const hookPath = text.regex(/^[\w-]+$/, 'Use letters, digits, - and _');

const lane = {
  channel: hubName,
  direction: direction.default('in'),
  /** The same credential again within this time of its last reading is the same read. */
  repeatSeconds: decimal(0, 3600).optional(),
};

const tag = {
  method: movementMethod.exclude(['cloud', 'loop']),
  format: z
    .enum(['text', 'hex', 'decimal', 'wiegand26', 'wiegand34'])
    .default('text'),
  /** The length of an id that arrives as a number. */
  bytes: whole(1, 16).default(4),
  reverseBytes: flag.default(false),
};

const camera = {
  minConfidence: decimal(0, 1).default(0.7),
  /** The camera's own words for each class. Any other word gives no class. */
  classes: section(z.partialRecord(vehicleClass, texts)),
  /** Classes that are also presented on their own, as `vehicle_ai`, when no plate has opened. */
  classReads: texts.pipe(z.array(vehicleClass)).default([]),
};

const conditions = section(z.record(text, texts));

const message = {
  ...lane,
  ...tag,
  ...camera,
  when: conditions,
  unless: conditions,
  fields: section(
    z.strictObject({
      value: texts.optional(),
      confidence: texts.optional(),
      vehicleClass: texts.optional(),
      time: texts.optional(),
      id: texts.optional(),
    }),
  ),
  /** What the camera sends for full confidence. */
  confidenceScale: decimal(1, 1000).default(1),
};

export const readerSettings = z.discriminatedUnion(
  'source',
  [
    z.strictObject({ source: z.literal('tcp'), ...lane, ...tag, host, port }),
    z.strictObject({
      source: z.literal('serial'),
      ...lane,
      ...tag,
      path: text,
      baud: whole(300, 921_600).default(9600),
    }),
    z.strictObject({
      source: z.literal('mqtt'),
      ...message,
      device: text,
      topic,
    }),
    z.strictObject({ source: z.literal('http'), ...message, path: hookPath }),
    z.strictObject({
      source: z.literal('frigate'),
      ...lane,
      ...camera,
      device: text,
      prefix: topic.default('frigate'),
      camera: text,
      /** A class counts only inside this zone. */
      zone: text.optional(),
    }),
    z.strictObject({
      source: z.literal('phone'),
      ...lane,
      path: hookPath.default('phone'),
      /** The number that was dialled, where several barriers share the hook. */
      to: text.optional(),
      calls: flag.default(true),
      /** What an SMS must say. */
      text: texts.default(['open']),
    }),
  ],
  'Use tcp, serial, mqtt, http, frigate or phone',
);

export type ReaderSettings = z.infer<typeof readerSettings>;
export type ReaderOf<Source extends ReaderSettings['source']> = Extract<
  ReaderSettings,
  { source: Source }
>;
export type TagFormat = Pick<
  ReaderOf<'tcp'>,
  'format' | 'bytes' | 'reverseBytes'
>;

export const hookSettings = z.strictObject({
  host: host.default('127.0.0.1'),
  port: whole(0, 65_535).default(8480),
  secret: text.min(16, 'Use at least 16 characters'),
});
export type HookSettings = z.infer<typeof hookSettings>;
