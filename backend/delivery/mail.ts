import { z } from 'zod';
import { CARRIER_TIMEOUT_MS, Undeliverable, type Carrier } from './carrier';

const SIGN_IN_REQUIRED = 530;

/** A wrong password is permanent to SMTP too, but the owner can mend it and the message should wait. */
const finalRefusal = z.object({
  command: z.enum(['RCPT TO', 'DATA']),
  responseCode: z
    .number()
    .refine(code => code >= 500 && code !== SIGN_IN_REQUIRED),
  response: z.string(),
});

export async function mailCarrier(url: string, from: string): Promise<Carrier> {
  // A site that sends no mail need not wait for it at start.
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url,
    dnsTimeout: CARRIER_TIMEOUT_MS,
    connectionTimeout: CARRIER_TIMEOUT_MS,
    greetingTimeout: CARRIER_TIMEOUT_MS,
    socketTimeout: 2 * CARRIER_TIMEOUT_MS,
  });
  return async (to, { subject, text }) => {
    try {
      await transport.sendMail({
        from,
        to,
        subject,
        text,
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    } catch (error) {
      const refusal = finalRefusal.safeParse(error);
      throw refusal.success ? new Undeliverable(refusal.data.response) : error;
    }
  };
}
