import { z } from 'zod';
import { id, instant, line, name } from './fields';

export const webhookTopic = z.enum([
  'movement',
  'alert',
  'emergency',
  'barrier',
]);
export type WebhookTopic = z.infer<typeof webhookTopic>;

export const webhookInput = z.object({
  name,
  url: line(2000).pipe(
    z.url({
      protocol: /^https?$/,
      error: 'Enter an address that begins with https:// or http://',
    }),
  ),
  events: z.array(webhookTopic).min(1, 'Choose at least one event').max(20),
  /** Names, plates and notes. */
  includePersonalData: z.boolean().optional(),
  /** While it is off, events wait. A restore switches every webhook off. */
  active: z.boolean().optional(),
});
export type WebhookInput = z.infer<typeof webhookInput>;

export const webhookResult = z.object({
  at: instant,
  outcome: z.enum([
    'delivered',
    /** Any status but 2xx, so also a redirect. */
    'refused',
    'timeout',
    'unreachable',
    'address_not_allowed',
  ]),
  status: z.number().nullable(),
  /** The system's code for an unreachable receiver, such as `ECONNREFUSED`. */
  errorCode: z.string().nullable(),
});
export type WebhookResult = z.infer<typeof webhookResult>;

export const webhook = z.object({
  id,
  name: z.string(),
  url: z.string(),
  events: z.array(webhookTopic),
  includePersonalData: z.boolean(),
  active: z.boolean(),
  lastResult: webhookResult.nullable(),
  waiting: z.number(),
  /** How many events were ever given up because too many waited. */
  dropped: z.number(),
});
export type Webhook = z.infer<typeof webhook>;

export const newWebhook = webhook.extend({ secret: z.string() });
export type NewWebhook = z.infer<typeof newWebhook>;
