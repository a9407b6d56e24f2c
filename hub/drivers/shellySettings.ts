import { z } from 'zod';
import { anyCase, host, port, scaling, text, whole } from '../config/values';

const component = whole(0, 299);

export const shellyDevice = z.strictObject({
  driver: z.literal('shelly'),
  host,
  port: port.default(80),
  password: text.optional(),
  pulse: anyCase(z.enum(['device', 'hub'])).default('device'),
});
export type ShellySettings = z.infer<typeof shellyDevice>;

export const shellyPoints = {
  relay: z.strictObject({ switch: component }),
  input: z.strictObject({ input: component }),
  sensor: z.strictObject({ input: component, ...scaling }),
};
