import { z } from 'zod';
import {
  CARRIER_TIMEOUT_MS,
  Refused,
  Undeliverable,
  type Carrier,
} from './carrier';

/** Enhanced status codes (RFC 3463) for a mailbox that does not exist, is disabled or has moved. */
const BAD_MAILBOX = /^5\d\d[ -]5\.(1\.[1236]|1\.10|2\.1)\b/;
/** A server that sends no enhanced code says the same in words. */
const BAD_MAILBOX_IN_WORDS =
  /^55[013][ -](?!\d\.\d|.*sender).*(no (such )?(user|mailbox|recipient)|(user|recipient) unknown|unknown (user|recipient)|mailbox (unavailable|not found)|does not exist)/i;

/**
 * SMTP calls much permanent that the owner can mend, such as a wrong password, a denied relay or a daily
 * limit. Those messages must wait, so only a refusal of the mailbox itself is final.
 */
function refusalFor(response: string): Error {
  return BAD_MAILBOX.test(response) || BAD_MAILBOX_IN_WORDS.test(response)
    ? new Undeliverable(response)
    : new Refused(response);
}

const permanent = z.object({
  command: z.enum(['RCPT TO', 'DATA']),
  response: z.string().startsWith('5'),
});
const timeout = z.object({ code: z.literal('ETIMEDOUT') });
const noTls = z.object({ command: z.literal('STARTTLS') });

/** A password is never sent in clear, unless the URL itself says `requireTLS=false`. */
function requiringTlsForSignIn(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const signsIn = url.username || url.password;
  if (signsIn && url.searchParams.get('requireTLS') !== 'false')
    url.searchParams.set('requireTLS', 'true');
  return url.href;
}

function explained(error: unknown): unknown {
  const refusal = permanent.safeParse(error);
  if (refusal.success) return refusalFor(refusal.data.response);
  if (timeout.safeParse(error).success)
    return new Error('The mail server did not answer');
  if (noTls.safeParse(error).success)
    return new Error(
      'The mail server offers no TLS, so the password was not sent. Use smtps://, or add ?requireTLS=false to SMTP_URL',
    );
  return error;
}

export async function mailCarrier(url: string, from: string): Promise<Carrier> {
  // A site that sends no mail need not wait for it at start.
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: requiringTlsForSignIn(url),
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
      throw explained(error);
    }
  };
}
