import { createHash, randomBytes } from 'node:crypto';

interface Login {
  username: string;
  password: string;
}

const HASHES: Partial<Record<string, string>> = {
  MD5: 'md5',
  'SHA-256': 'sha256',
};

function quoted(text: string): string {
  return `"${text.replace(/["\\]/g, '\\$&')}"`;
}

/** RFC 7616, and the older form without `qop`. Undefined for an algorithm that it does not know. */
function digest(
  challenge: string,
  { username, password }: Login,
  uri: string,
): string | undefined {
  const given = Object.fromEntries(
    [...challenge.matchAll(/(\w+)=(?:"([^"]*)"|([^\s,]+))/g)].map(
      ([, name = '', text, word]) => [name.toLowerCase(), text ?? word],
    ),
  );
  const { realm = '', nonce = '', qop, opaque, algorithm = 'MD5' } = given;
  const hashName = HASHES[algorithm.toUpperCase()];
  if (!hashName) return undefined;
  const hash = (...parts: string[]): string =>
    createHash(hashName).update(parts.join(':')).digest('hex');
  const nc = '00000001';
  const cnonce = randomBytes(8).toString('hex');
  const response = hash(
    hash(username, realm, password),
    nonce,
    ...(qop ? [nc, cnonce, 'auth'] : []),
    hash('GET', uri),
  );
  const texts = { username, realm, nonce, uri, response, opaque };
  return `Digest ${[
    ...Object.entries(texts).flatMap(([name, text]) =>
      text === undefined ? [] : `${name}=${quoted(text)}`,
    ),
    `algorithm=${algorithm}`,
    ...(qop ? ['qop=auth', `nc=${nc}`, `cnonce=${quoted(cnonce)}`] : []),
  ].join(', ')}`;
}

/** The `Authorization` for a GET. Digest is preferred, as basic shows the password to the network. */
export function answerChallenges(
  challenges: readonly string[],
  login: Login,
  uri: string,
): string | undefined {
  const digests = challenges.filter(each => /^digest\b/i.test(each));
  if (digests.length > 0)
    return digests.map(each => digest(each, login, uri)).find(Boolean);
  const basic = Buffer.from(`${login.username}:${login.password}`);
  return `Basic ${basic.toString('base64')}`;
}
