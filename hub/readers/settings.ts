import { z } from 'zod';
import { hubName, timezone } from '../../domain/fields';
import {
  direction,
  movementMethod,
  VEHICLE_CLASSES,
} from '../../domain/vocabulary';
import {
  anyCase,
  anyCaseOf,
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
const hookPath = text
  .regex(/^\/?[\w-]+(\/[\w-]+)*$/, 'Use letters, digits, -, _ and /')
  .transform(path => path.replace(/^\//, ''));
/** Of the times that the reader sends with no offset. By default the site's. */
const readerZone = timezone.optional();

const lane = {
  channel: hubName,
  direction: anyCase(direction).default('in'),
  /** The same credential again within this time of its last reading is the same read. */
  repeatSeconds: decimal(0, 3600).optional(),
};

const tag = {
  method: anyCase(movementMethod.exclude(['cloud', 'loop'])),
  format: anyCase(
    z.enum(['text', 'hex', 'decimal', 'wiegand26', 'wiegand34', 'rdm6300']),
  ).default('text'),
  /** The length of an id that arrives as a number, or without its leading zeros. */
  bytes: whole(1, 16).optional(),
  reverseBytes: flag.default(false),
};

const camera = {
  minConfidence: decimal(0, 1).default(0.7),
  /** The camera's own words for each class. Any other word gives no class. */
  classes: section(z.partialRecord(vehicleClass, texts)),
  /** Classes that are also presented on their own, as `vehicle_ai`, when no plate has opened. */
  classReads: texts
    .transform(words => words.map(word => word.toLowerCase()))
    .pipe(z.array(vehicleClass))
    .default([]),
};

const conditions = section(z.record(text, texts));

const message = {
  ...lane,
  ...tag,
  ...camera,
  timezone: readerZone,
  when: conditions,
  unless: conditions,
  fields: section(
    z.strictObject({
      value: texts.optional(),
      confidence: texts.optional(),
      vehicleClass: texts.optional(),
      time: texts.optional(),
      id: texts.optional(),
      picture: texts.optional(),
    }),
  ),
  /** What the camera sends for full confidence. */
  confidenceScale: decimal(1, 1000).default(1),
};

const readerKinds = z.discriminatedUnion(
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
      source: z.literal('dahua'),
      ...message,
      path: hookPath.default('NotificationInfo/TollgateInfo'),
    }),
    z.strictObject({
      source: z.literal('frigate'),
      ...lane,
      ...camera,
      device: text,
      prefix: topic.default('frigate'),
      camera: text,
      /** A plate or a class counts only inside this zone. */
      zone: text.optional(),
    }),
    z.strictObject({
      source: z.literal('phone'),
      ...lane,
      path: hookPath.default('phone'),
      /** The number that was dialled, where several barriers share the hook. */
      to: text.optional(),
      timezone: readerZone,
      calls: flag.default(true),
      /** What an SMS must say. */
      text: texts.default(['open']),
    }),
  ],
  'Use tcp, serial, mqtt, http, dahua, frigate or phone',
);
export const readerSettings = anyCaseOf('source', readerKinds);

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
  /** With these two the hook serves HTTPS. */
  certFile: text.optional(),
  keyFile: text.optional(),
});
export type HookSettings = z.infer<typeof hookSettings>;
