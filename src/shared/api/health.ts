import { z } from 'zod';
import { SECOND } from '../../../domain/time';
import { createClient } from './client';
import { ApiError, hasCode } from './errors';

const ourBackend = z.object({ product: z.literal('barrier-access') });

/** Fails with `unexpected_answer` where something else answers: a portal, or a wrong path. */
export async function checkHealth(
  baseUrl: string,
  signal?: AbortSignal,
): Promise<void> {
  const answer = await createClient({ baseUrl, signal, timeoutMs: 5 * SECOND })
    .get('/health')
    .catch((error: unknown) => {
      if (!hasCode(error, 'not_found')) throw error;
    });
  if (!ourBackend.safeParse(answer).success)
    throw new ApiError(200, {
      code: 'unexpected_answer',
      message: 'Not a backend',
    });
}
