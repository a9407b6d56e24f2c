import { z } from 'zod';
import { text } from '../config/values';

export const cameraSettings = z.strictObject({
  url: z
    .url({ protocol: /^https?$/, error: 'Use the http address of a still' })
    .refine(
      url => !/^\w+:\/\/[^/?#]*@/.test(url),
      'Give the sign-in as username and password, not in the address',
    ),
  username: text.optional(),
  password: text.optional(),
});
export type CameraSettings = z.infer<typeof cameraSettings>;
