import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { keepNewest } from './keepNewest';

const REALM = 'hub';
const REMEMBERED_NONCES = 1000;

/** `missing` includes a digest that needs a new challenge: devices ask once without a secret to get one. */
export type SignIn = 'accepted' | 'missing' | 'wrong';

function md5(...parts: (string | undefined)[]): string {
  return createHash('md5').update(parts.join(':')).digest('hex');
}

function isSame(given: string, expected: string): boolean {
  const hash = (text: string): Buffer =>
    createHash('sha256').update(text).digest();
  return timingSafeEqual(hash(given), hash(expected));
}

/** Devices differ in what they can send: a bearer or token header, a basic or digest password, or only a URL. */
export class HookAuth {
  /** The highest count used with each nonce, so that an overheard digest cannot be sent again. */
  private readonly nonces = new Map<string, number>();

  constructor(private readonly secret: string) {}

  challenges(): { basic: string; digest: string } {
    const nonce = randomBytes(16).toString('hex');
    this.nonces.set(nonce, 0);
    keepNewest(this.nonces, REMEMBERED_NONCES);
    return {
      basic: `Basic realm="${REALM}"`,
      digest: `Digest realm="${REALM}", qop="auth", nonce="${nonce}"`,
    };
  }

  check(request: IncomingMessage, query: URLSearchParams): SignIn {
    const [, scheme = '', token = ''] =
      /^(\w+) +(.+)$/.exec(request.headers.authorization ?? '') ?? [];
    const header = /^basic$/i.test(scheme)
      ? Buffer.from(token, 'base64')
          .toString()
          .replace(/^[^:]*:/, '')
      : token;
    const given = [header, query.get('secret') ?? ''].filter(Boolean);
    if (given.some(each => isSame(each, this.secret))) return 'accepted';
    if (/^digest$/i.test(scheme)) return this.checkDigest(token, request);
    return given.length > 0 ? 'wrong' : 'missing';
  }

  /** RFC 7616 with MD5, which is what cameras speak. Any user name will do. */
  private checkDigest(header: string, request: IncomingMessage): SignIn {
    const {
      username,
      nonce = '',
      uri = '',
      qop,
      nc,
      cnonce,
      response = '',
    }: Partial<Record<string, string>> = Object.fromEntries(
      [...header.matchAll(/\b(\w{1,16})=(?:"([^"]*)"|([^\s,]*))/g)].map(
        ([, name = '', quoted, bare]) => [name, quoted ?? bare],
      ),
    );
    const count = qop ? parseInt(nc ?? '', 16) : 1;
    if (!(count > (this.nonces.get(nonce) ?? Infinity))) return 'missing';
    const expected = md5(
      md5(username, REALM, this.secret),
      nonce,
      ...(qop ? [nc, cnonce, qop] : []),
      md5(request.method, uri),
    );
    // Some devices sign the path without its query.
    const signed = [request.url, request.url?.split('?')[0]].includes(uri);
    if (!signed || !isSame(response.toLowerCase(), expected)) return 'wrong';
    this.nonces.set(nonce, count);
    return 'accepted';
  }
}
