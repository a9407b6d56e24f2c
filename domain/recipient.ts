import { z } from 'zod';
import { id, instant, line } from './fields';
import { email } from './user';
import { language, severity } from './vocabulary';

export const channel = z.enum(['email', 'sms']);
export type Channel = z.infer<typeof channel>;

/** The backend's setting that each channel needs. */
export const CHANNEL_SETTING: Record<Channel, string> = {
  email: 'SMTP_URL',
  sms: 'SMS_URL',
};

const ADDRESS_BY_CHANNEL: Record<Channel, z.ZodType<string, string>> = {
  email,
  sms: z
    .string()
    // "+49 (0) 171": the zero is dialled only within the country.
    .overwrite(typed => typed.replace(/\(0\)|[\s()/-]/g, ''))
    .regex(/^\+[1-9]\d{6,14}$/, 'Use a number like +491701234567'),
};

const MINUTES_RULE = 'Use 1 to 1440 minutes';

const recipientFields = z.object({
  channel,
  address: line(254),
  severities: z
    .array(severity)
    .min(1, 'Choose at least one severity')
    .overwrite(chosen => [...new Set(chosen)]),
  isServiceProvider: z.boolean().optional(),
  language: language.optional(),
  /** Gets an alert only if nobody has acknowledged it by then. With null, at once. */
  afterMinutes: z
    .int(MINUTES_RULE)
    .min(1, MINUTES_RULE)
    .max(1440, MINUTES_RULE)
    .nullish(),
});

export const recipientInput = recipientFields.transform((input, context) => {
  const address = ADDRESS_BY_CHANNEL[input.channel].safeParse(input.address);
  for (const { message } of address.error?.issues ?? []) {
    context.addIssue({ code: 'custom', path: ['address'], message });
  }
  return { ...input, address: address.data ?? input.address };
});
export type RecipientInput = z.infer<typeof recipientInput>;

/** The address is checked once the changes are merged, since it depends on the channel. */
export const recipientChanges = recipientFields.partial();
export type RecipientChanges = z.infer<typeof recipientChanges>;

/** `sent` means that the mail server or gateway took the message. */
const delivery = z.object({
  status: z.enum(['sent', 'retrying', 'failed']),
  at: instant,
  error: z.string().nullable(),
});
export type Delivery = z.infer<typeof delivery>;

export const recipient = z.object({
  id,
  channel,
  address: z.string(),
  severities: z.array(severity),
  isServiceProvider: z.boolean(),
  language,
  afterMinutes: z.number().nullable(),
  /** False when the backend has no server for this channel. */
  configured: z.boolean(),
  /** Messages still in the outbox. */
  waiting: z.number(),
  lastDelivery: delivery.nullable(),
});
export type Recipient = z.infer<typeof recipient>;
