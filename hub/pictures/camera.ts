import { LARGEST_PICTURE } from '../../domain/hubMessages';
import { SECOND } from '../../domain/time';
import type { Camera } from '../wiring';
import { exchange } from './exchange';
import type { CameraSettings } from './settings';
import { answerChallenges } from './signIn';

const STILL_WITHIN_MS = 4 * SECOND;

/** A camera that serves stills over HTTP. The password goes out only in answer to a challenge. */
export function httpCamera({
  url: address,
  username,
  password = '',
}: CameraSettings): Camera {
  const url = new URL(address);
  return async () => {
    const signal = AbortSignal.timeout(STILL_WITHIN_MS);
    let answer = await exchange(url, { signal });
    if (answer.statusCode === 401 && username) {
      const authorization = answerChallenges(
        answer.headersDistinct['www-authenticate'] ?? [],
        { username, password },
        url.pathname + url.search,
      );
      answer.destroy();
      if (!authorization) throw new Error('it asks for an unknown sign-in');
      answer = await exchange(url, { signal, headers: { authorization } });
    }
    if (answer.statusCode !== 200) {
      answer.destroy();
      throw new Error(
        answer.statusCode === 401
          ? 'its username or password is missing or wrong'
          : `it answered with HTTP ${answer.statusCode}`,
      );
    }
    const chunks: Buffer[] = [];
    let bytes = 0;
    for await (const chunk of answer as AsyncIterable<Buffer>) {
      bytes += chunk.length;
      if (bytes > LARGEST_PICTURE)
        throw new Error('its answer is too large for a still');
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  };
}
