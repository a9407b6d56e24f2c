import { createHash, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { causeOf, type Log } from '../log';
import { readMessage, TooLarge } from './hookBody';
import type { Message } from './message';
import type { HookSettings } from './settings';

/** Returns false if it could not read the message. */
type Handler = (message: Message) => boolean;

function digest(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** The hub's one HTTP port, for cameras, readers and phone gateways. The answer never tells the decision. */
export class Hook {
  private readonly handlers = new Map<string, Handler[]>();
  private readonly server: Server;

  constructor(
    private readonly settings: HookSettings,
    private readonly log: Log,
  ) {
    this.server = createServer(
      { requestTimeout: 10_000, connectionsCheckingInterval: 2000 },
      (request, response) =>
        void this.answer(request).then(status => {
          if (status === 401)
            response.setHeader('www-authenticate', 'Basic realm="hub"');
          if (status !== 200) response.setHeader('connection', 'close');
          request.resume();
          response.writeHead(status, { 'content-length': 0 }).end();
        }),
    );
    this.server.maxConnections = 64;
  }

  get port(): number {
    return (this.server.address() as AddressInfo).port;
  }

  on(path: string, handler: Handler): void {
    this.handlers.set(`/${path}`, [
      ...(this.handlers.get(`/${path}`) ?? []),
      handler,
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

  private async answer(request: IncomingMessage): Promise<number> {
    const skipped = (status: number, cause: string): number => {
      this.log.warn(
        `Skipped a request from ${request.socket.remoteAddress}: ${cause}`,
      );
      return status;
    };
    try {
      const { pathname, searchParams } = new URL(
        request.url ?? '',
        'http://hub',
      );
      if (!this.authorised(request, searchParams))
        return skipped(401, 'its secret is missing or wrong');
      const handlers = this.handlers.get(pathname.replace(/\/$/, ''));
      if (!handlers) return skipped(404, 'no reader has its path');
      if (!['GET', 'POST', 'PUT'].includes(request.method ?? '')) return 405;
      const message = await readMessage(request, searchParams);
      return handlers.map(handle => handle(message)).includes(false)
        ? 400
        : 200;
    } catch (error) {
      return error instanceof TooLarge
        ? skipped(413, 'it is too large')
        : skipped(400, 'it is cut short or malformed');
    }
  }

  /** Devices differ in what they can send: a bearer or token header, a basic password, or only a URL. */
  private authorised(
    request: IncomingMessage,
    query: URLSearchParams,
  ): boolean {
    const [, scheme = '', token = ''] =
      /^(\w+) +(.+)$/.exec(request.headers.authorization ?? '') ?? [];
    const header = /^basic$/i.test(scheme)
      ? Buffer.from(token, 'base64')
          .toString()
          .replace(/^[^:]*:/, '')
      : token;
    const secret = digest(this.settings.secret);
    return [header, query.get('secret') ?? ''].some(given =>
      timingSafeEqual(digest(given), secret),
    );
  }
}
