import http from 'node:http';
import https from 'node:https';
import { escape } from 'node:querystring';
import { text as readText } from 'node:stream/consumers';
import { CARRIER_TIMEOUT_MS, Refused, type Carrier } from './carrier';

/** These can mean a text that is too long, and just as well a wrong sender in `SMS_URL`. */
const MESSAGE_REFUSED = [400, 413, 414, 422];

/** Teltonika routers report a failure in the body. */
const FAILED_BODY = /^(ERROR|TIMEOUT|WRONG_NUMBER)\b/;

export function smsCarrier(template: string): Carrier {
  return async (to, { text }) => {
    // Through UTF-8, since a lone surrogate in a name cannot be percent-encoded.
    const encodedText = escape(Buffer.from(text).toString());
    const url = new URL(
      template.replaceAll('{to}', escape(to)).replaceAll('{text}', encodedText),
    );
    const response = await request(url);
    const status = response.statusCode ?? 0;
    const body = (await readText(response)).trim();
    if (status >= 200 && status < 300 && !FAILED_BODY.test(body)) return;

    // An error page may quote the URL, and with it the gateway's password.
    const quotable = /^[\w .,:-]{1,80}$/.test(body);
    const answer = `The SMS gateway answered ${status} ${quotable ? body : response.statusMessage}`;
    throw MESSAGE_REFUSED.includes(status)
      ? new Refused(answer)
      : new Error(answer);
  };
}

/** Not `fetch`, which refuses a URL with a user name and password in it. */
function request(url: URL): Promise<http.IncomingMessage> {
  const client = url.protocol === 'https:' ? https : http;
  return new Promise((resolve, reject) => {
    const call = client.get(
      url,
      { agent: false, timeout: CARRIER_TIMEOUT_MS },
      resolve,
    );
    call.on('timeout', () =>
      call.destroy(new Error('The SMS gateway did not answer')),
    );
    call.on('error', reject);
  });
}
