import { z } from 'zod';
import { scaling, text, texts, topic } from '../config/values';

/** `path` picks a field out of a JSON payload. Without it the payload is the value. */
const source = { topic, path: text.optional() };
const level = z.strictObject({
  ...source,
  on: texts.default(['ON']),
  off: texts.default(['OFF']),
});

const request = z.strictObject({ topic, payload: z.string().default('') });

export const mqttDevice = z.strictObject({
  driver: z.literal('mqtt'),
  url: z.url({
    protocol: /^mqtts?$/,
    hostname: /./,
    error: 'Use an address like mqtt://broker:1883',
  }),
  username: text.optional(),
  password: text.optional(),
  caFile: text.optional(),
  /** Where the device behind the broker says that it is there. */
  presence: z
    .strictObject({ ...source, online: text.default('online') })
    .optional(),
  /** Sent whenever the device appears, to make it publish its inputs and relays. */
  refresh: z.array(request).optional(),
});
export type MqttSettings = z.infer<typeof mqttDevice>;

export const mqttPoints = {
  /** With no `off` it is a command, such as OPEN, that the device times itself. */
  relay: z.strictObject({
    topic,
    on: text,
    off: text.optional(),
    /** Sent in place of on and off where the device can time a pulse; `{ms}` is its length. */
    pulse: z
      .strictObject({
        topic,
        payload: text,
        /** The payload that clears a running timer. With it, the device can time a hold too. */
        cancel: z.string().optional(),
      })
      .optional(),
    state: level.optional(),
  }),
  input: level,
  sensor: z.strictObject({ ...source, ...scaling }),
  position: z.strictObject({
    ...source,
    open: texts.default(['open']),
    closed: texts.default(['closed']),
    opening: texts.default(['opening']),
    closing: texts.default(['closing']),
    stopped: texts.default(['stopped']),
  }),
};
