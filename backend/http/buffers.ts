import { Transform } from 'node:stream';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { hasEnded, whenEnded } from './answerEnd';
import { BUFFERED_BYTES, SMALL_BYTES, TIMEOUTS } from './limits';
import { Quota, tooBusy } from './quota';

function mayBeLarge({ headers, routeOptions }: FastifyRequest): boolean {
  const declared = headers['transfer-encoding']
    ? Infinity
    : Number(headers['content-length'] ?? 0);
  return declared > SMALL_BYTES && routeOptions.bodyLimit > SMALL_BYTES;
}

/**
 * Bounds the memory held by bodies that are still arriving and by answers that nobody reads.
 * Small ones are not counted, so a command is never refused for another request's sake.
 */
export function limitBuffers(app: FastifyInstance): void {
  const quota = new Quota(BUFFERED_BYTES);

  /** Returns a function that counts bytes against the caller until the answer is out, or says that there is no room. */
  function accountFor(reply: FastifyReply): (bytes: number) => boolean {
    const owner = reply.request.principal.id;
    let held = 0;
    whenEnded(reply, () => quota.giveBack(owner, held));
    return bytes => {
      if (hasEnded(reply)) return true;
      if (!quota.take(owner, bytes)) return false;
      held += bytes;
      return true;
    };
  }

  app.addHook('onRoute', route => {
    if (route.config?.access === 'public') route.bodyLimit ??= SMALL_BYTES;
  });

  app.addHook('preParsing', (request, reply, payload, done) => {
    if (!request.principal || !mayBeLarge(request)) return done(null, payload);
    const hold = accountFor(reply);
    const counted = new Transform({
      transform: (chunk: Buffer, _encoding, next) =>
        hold(chunk.length) ? next(null, chunk) : next(tooBusy(reply)),
    });
    // Fastify stops listening once it has refused a body for its size.
    counted.on('error', () => payload.resume());
    done(null, payload.pipe(counted));
  });

  app.addHook('onSend', (request, reply, payload, done) => {
    const bytes =
      typeof payload === 'string' || Buffer.isBuffer(payload)
        ? payload.length
        : null;
    if (!request.principal || !payload || (bytes ?? Infinity) <= SMALL_BYTES)
      return done(null, payload);
    reply.raw.setTimeout(TIMEOUTS.unreadAnswer);
    // A write has happened by now, so its answer must go out whatever it costs.
    if (!bytes || accountFor(reply)(bytes) || request.method !== 'GET')
      return done(null, payload);
    reply.removeHeader('content-disposition');
    done(tooBusy(reply));
  });
}
