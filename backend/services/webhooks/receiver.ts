import { lookup } from 'node:dns/promises';
import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import type { LookupFunction } from 'node:net';
import { finished } from 'node:stream/promises';
import { Webhook as Signer } from 'standardwebhooks';
import type { Clock } from '../../../domain/clock';
import { SECOND, toIso } from '../../../domain/time';
import type { WebhookResult } from '../../../domain/webhook';
import { invalid } from '../../refusal';
import { addressIn, mayConnect } from './addresses';

const ANSWER_WITHIN_MS = 10 * SECOND;

class AddressNotAllowed extends Error {}

/** Tells the admin at once what could never be sent. A name for HTTPS is checked only when it is used. */
export async function refuseUnusable(text: string): Promise<void> {
  const url = new URL(text);
  if (url.username || url.password)
    throw invalid('url', 'Leave the user name and password out of the address');
  const literal = addressIn(url);
  if (!literal && url.protocol === 'https:') return;
  const addresses = await lookup(literal ?? url.hostname, { all: true }).catch(
    () => {
      throw invalid('url', 'The server cannot find this host');
    },
  );
  if (!addresses.some(({ address }) => mayConnect(url.protocol, address)))
    throw invalid(
      'url',
      'Use HTTPS, or HTTP to a private address. Link-local addresses are not allowed',
    );
}

/** The socket gets the very addresses that were checked, so a name cannot change in between. */
function checkedLookup(protocol: string): LookupFunction {
  return (hostname, _options, done) =>
    void lookup(hostname, { all: true }).then(
      found => {
        const allowed = found.filter(each =>
          mayConnect(protocol, each.address),
        );
        done(allowed.length > 0 ? null : new AddressNotAllowed(), allowed);
      },
      (error: Error) => done(error, []),
    );
}

/** The other end of one webhook. It follows no redirect, and keeps nothing of an answer but its status. */
export class Receiver {
  private readonly url: URL;
  private readonly signer: Signer;
  private readonly transport: typeof http | typeof https;
  private readonly agent: http.Agent;

  constructor(
    private readonly clock: Clock,
    url: string,
    secret: string,
  ) {
    this.url = new URL(url);
    this.signer = new Signer(secret);
    this.transport = this.url.protocol === 'https:' ? https : http;
    this.agent = new this.transport.Agent({
      keepAlive: true,
      autoSelectFamily: true,
      lookup: checkedLookup(this.url.protocol),
    });
  }

  async post(id: string, event: object): Promise<WebhookResult> {
    const deadline = new AbortController();
    const cancel = this.clock.after(ANSWER_WITHIN_MS, () => deadline.abort());
    const result = {
      at: toIso(this.clock.now()),
      status: null,
      errorCode: null,
    };
    try {
      const status = await this.send(
        id,
        JSON.stringify(event),
        deadline.signal,
      );
      const outcome = status >= 200 && status < 300 ? 'delivered' : 'refused';
      return { ...result, outcome, status };
    } catch (error) {
      if (deadline.signal.aborted) return { ...result, outcome: 'timeout' };
      if (error instanceof AddressNotAllowed)
        return { ...result, outcome: 'address_not_allowed' };
      const errorCode = (error as NodeJS.ErrnoException).code ?? null;
      return { ...result, outcome: 'unreachable', errorCode };
    } finally {
      cancel();
    }
  }

  /** Also ends a request that is under way. */
  close(): void {
    this.agent.destroy();
  }

  private async send(
    id: string,
    body: string,
    signal: AbortSignal,
  ): Promise<number> {
    const literal = addressIn(this.url);
    if (literal && !mayConnect(this.url.protocol, literal))
      throw new AddressNotAllowed();
    const now = this.clock.now();
    const request = this.transport.request(this.url, {
      method: 'POST',
      agent: this.agent,
      signal,
      headers: {
        'content-type': 'application/json',
        'user-agent': 'barrier-access',
        'webhook-id': id,
        'webhook-timestamp': Math.floor(now / SECOND),
        'webhook-signature': this.signer.sign(id, new Date(now), body),
      },
    });
    // Once there is a status it decides, whatever then happens to the connection.
    request.on('error', () => {}).end(body);
    const [answer] = (await once(request, 'response')) as [IncomingMessage];
    await finished(answer.resume()).catch(() => {});
    return answer.statusCode ?? 0;
  }
}
