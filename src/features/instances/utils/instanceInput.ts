import { z } from 'zod';
import { name } from '../../../../domain/fields';

function parseAddress(typed: string): URL | null {
  try {
    return new URL(typed.includes('://') ? typed : `https://${typed}`);
  } catch {
    return null;
  }
}

/** People paste what their browser shows, which is a page of the console. */
const baseUrl = z
  .string()
  .trim()
  .transform((typed, context) => {
    const url = /\s/.test(typed) ? null : parseAddress(typed);
    if (url?.protocol === 'https:' && !url.username) {
      return url.origin + url.pathname.replace(/\/app(\/.*)?$|\/+$/, '');
    }
    context.addIssue(
      url?.protocol === 'http:'
        ? 'The address must start with https://'
        : 'Enter an address like https://gates.example.org',
    );
    return z.NEVER;
  });

export const instanceInput = z.object({
  name,
  baseUrl,
  kind: z.enum(['cloud', 'onprem']),
});
