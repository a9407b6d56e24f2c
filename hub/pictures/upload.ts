import { SECOND } from '../../domain/time';
import type { BackendAddress } from '../link/dial';
import { exchange } from './exchange';

const UPLOAD_WITHIN_MS = 30 * SECOND;

/** With no picture, it tells the backend that there is none. */
export type Upload = (id: string, picture?: Uint8Array) => Promise<void>;

/** Each picture has a connection of its own, so that no decision or lock queues behind it. */
export function uploadToBackend({ url, key, ca }: BackendAddress): Upload {
  return async (id, picture) => {
    const answer = await exchange(
      new URL(`${url.replace(/\/+$/, '')}/hub/pictures/${id}`),
      {
        method: 'PUT',
        ca,
        signal: AbortSignal.timeout(UPLOAD_WITHIN_MS),
        headers: {
          authorization: `Bearer ${key}`,
          'content-type': 'application/octet-stream',
        },
      },
      picture,
    );
    answer.destroy();
    if (answer.statusCode !== 204)
      throw new Error(`the backend answered with HTTP ${answer.statusCode}`);
  };
}
