import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import {
  createServer,
  type IncomingMessage,
  type OutgoingHttpHeaders,
  type RequestListener,
  type Server,
} from 'node:http';
import { createServer as createSecureServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { finished } from 'node:stream/promises';
import type { ReaderProblem } from '../../domain/channelHealth';
import { causeOf, type Log } from '../log';
import { HookAuth, type SignIn } from './hookAuth';
import { readMessage, TooLarge } from './hookBody';
import type { Message } from './message';
import type { HookSettings } from './settings';

/** What one reader does with the requests to its path. */
export interface Receiver {
  /** Returns false if it could not read the message. */
  take(message: Message): boolean;
  /** A request did not get as far as a message. */
  skipped(cause: ReaderProblem['cause'], detail: string): void;
  /** Cameras put whole pictures inside their JSON. */
  pictures?: boolean;
  digestOnly?: boolean;
  /** The JSON without which the device sends the message again. */
  receipt?(message: Message): object;
}

interface Answer {
  status: number;
  headers?: OutgoingHttpHeaders;
  body?: string;
}

function serverFor(
  { certFile, keyFile }: HookSettings,
  listener: RequestListener,
): Server {
  const limits = { requestTimeout: 10_000, connectionsCheckingInterval: 2000 };
  if (!certFile || !keyFile) return createServer(limits, listener);
  const [cert, key] = [readFileSync(certFile), readFileSync(keyFile)];
  return createSecureServer(
    { ...limits, handshakeTimeout: limits.requestTimeout, cert, key },
    listener,
  );
}

/** The hub's one HTTP or HTTPS port, for cameras, readers and phone gateways. The answer never tells the decision. */
export class Hook {
  private readonly receivers = new Map<string, Receiver[]>();
  /** Paths whose last request was answered with a challenge. */
  private readonly challenged = new Set<string>();
  private readonly auth: HookAuth;
  private readonly server: Server;

  constructor(
    private readonly settings: HookSettings,
    private readonly log: Log,
  ) {
    this.auth = new HookAuth(settings.secret);
    this.server = serverFor(
      settings,
      (request, response) =>
        void this.answer(request).then(({ status, headers, body = '' }) => {
          if (status !== 200 && status !== 401)
            response.setHeader('connection', 'close');
          request.resume();
          response
            .writeHead(status, {
              ...headers,
              'content-length': Buffer.byteLength(body),
            })
            .end(body);
        }),
    );
    this.server.maxConnections = 64;
  }

  get port(): number {
    return (this.server.address() as AddressInfo).port;
  }

  on(path: string, receiver: Receiver): void {
    this.receivers.set(`/${path}`, [
      ...(this.receivers.get(`/${path}`) ?? []),
      receiver,
    ]);
  }

  async start(): Promise<void> {
    const { host, port } = this.settings;
    await once(this.server.listen(port, host), 'listening').catch(error => {
      throw new Error(
        `The hook cannot listen on ${host} port ${port}: ${causeOf(error)}`,
      );
    });
  }

  stop(): void {
    this.server.close();
    this.server.closeAllConnections();
  }

  private async answer(request: IncomingMessage): Promise<Answer> {
    let receivers: Receiver[] = [];
    const skipped = (cause: ReaderProblem['cause'], detail: string): void => {
      for (const receiver of receivers) receiver.skipped(cause, detail);
      if (receivers.length === 0)
        this.log.warn(
          `Skipped a request from ${request.socket.remoteAddress}: ${detail}`,
        );
    };
    try {
      const url = new URL(request.url ?? '', 'http://hub');
      const path = url.pathname.replace(/\/$/, '');
      receivers = this.receivers.get(path) ?? [];
      const signIn = this.auth.check(request, url.searchParams);
      if (this.keepsFailing(path, signIn))
        skipped('unauthorised', 'its secret is missing or wrong');
      if (signIn !== 'accepted')
        return await this.challenge(request, receivers);
      if (receivers.length === 0) {
        skipped('unreadable', 'no reader has its path');
        return { status: 404 };
      }
      if (!['GET', 'POST', 'PUT'].includes(request.method ?? ''))
        return { status: 405 };
      const pictures = receivers.some(receiver => receiver.pictures);
      return deliver(
        await readMessage(request, url.searchParams, pictures),
        receivers,
      );
    } catch (error) {
      const large = error instanceof TooLarge;
      skipped(
        'unreadable',
        large ? 'it is too large' : 'it is cut short or malformed',
      );
      return { status: large ? 413 : 400 };
    }
  }

  /** One request with no secret is only how a device asks for a challenge. */
  private keepsFailing(path: string, signIn: SignIn): boolean {
    const again = this.challenged.delete(path);
    if (signIn === 'accepted') return false;
    if (!this.receivers.has(path)) return true;
    this.challenged.add(path);
    return again || signIn === 'wrong';
  }

  private async challenge(
    request: IncomingMessage,
    receivers: Receiver[],
  ): Promise<Answer> {
    // A camera reads the challenge only after it has sent all of its pictures.
    await finished(request.resume());
    const { basic, digest } = this.auth.challenges();
    const digestOnly = receivers.some(receiver => receiver.digestOnly);
    return {
      status: 401,
      headers: { 'www-authenticate': digestOnly ? digest : [basic, digest] },
    };
  }
}

/** A message that is unreadable gets its receipt too: sending it again would not help. */
function deliver(message: Message, receivers: Receiver[]): Answer {
  const taken = receivers.map(receiver => receiver.take(message));
  const receipt = receivers.find(each => each.receipt)?.receipt?.(message);
  if (!receipt) return { status: taken.includes(false) ? 400 : 200 };
  return {
    status: 200,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(receipt),
  };
}
