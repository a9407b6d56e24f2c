import { z } from 'zod';
import { barrierType } from '../../domain/barrier';
import { hubName } from '../../domain/fields';
import { deviceSettings } from '../drivers';
import { cameraSettings } from '../pictures/settings';
import { hookSettings, readerSettings } from '../readers/settings';
import { INPUT_NAMES, RELAY_NAMES, SENSOR_NAMES } from '../wiring';
import { anyCase, decimal, flag, section, text, whole } from './values';

/** The rest of a point belongs to its device's driver, which `rules.ts` asks. */
const point = z
  .looseObject({ device: text })
  .transform(({ device, ...address }) => ({ device, address }));
export type Point = z.infer<typeof point>;

const inputPoint = z
  .looseObject({
    device: text,
    invert: flag.default(false),
    debounceMs: whole(0, 10_000).default(40),
  })
  .transform(({ device, invert, debounceMs, ...address }) => ({
    device,
    invert,
    debounceMs,
    address,
  }));

function named<Name extends string, Item extends z.ZodType>(
  names: readonly Name[],
  item: Item,
): z.ZodType<Partial<Record<Name, z.output<Item>>>> {
  const shape = Object.fromEntries(names.map(name => [name, item.optional()]));
  return section(z.strictObject(shape)) as z.ZodType<
    Partial<Record<Name, z.output<Item>>>
  >;
}

const channel = z.strictObject({
  type: anyCase(barrierType).default('barrier'),
  simulated: flag.default(false),
  travelSeconds: decimal(0.1, 600).optional(),
  pulseMs: whole(100, 30_000).default(500),
  selfProtecting: flag.default(false),
  sensorSeconds: whole(1, 86_400).default(60),
  relays: named(RELAY_NAMES, point),
  outputs: section(z.record(hubName, point)),
  inputs: named(INPUT_NAMES, inputPoint),
  position: point.optional(),
  sensors: named(SENSOR_NAMES, point),
  camera: cameraSettings.optional(),
});
export type ChannelSettings = z.infer<typeof channel>;

export const hubFile = z.strictObject({
  backend: z
    .url({ protocol: /^https$/, error: 'Use the https address of the backend' })
    .transform(url => url.replace(/\/app(\/.*)?$/, '')),
  key: text.regex(/^[!-~]+$/, 'Paste the key as it was shown, with no spaces'),
  caFile: text.optional(),
  dataDir: text.optional(),
  batteryClock: flag.default(false),
  hook: hookSettings.optional(),
  devices: section(z.record(hubName, deviceSettings)),
  channels: section(z.record(hubName, section(channel))),
  readers: section(z.record(hubName, readerSettings)),
});
export type HubFile = z.infer<typeof hubFile>;
