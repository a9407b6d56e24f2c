import type { FastifyReply } from 'fastify';

// The socket counts too: an answer that waits behind another on its connection never closes by itself.

/** The answer is out, or its caller has hung up. */
export function hasEnded({ raw, request }: FastifyReply): boolean {
  return raw.closed || request.socket.destroyed;
}

export function whenEnded(reply: FastifyReply, run: () => void): void {
  if (hasEnded(reply)) return run();
  const sources = [reply.raw, reply.request.socket];
  function end(): void {
    // An event that is being emitted still reaches a listener that was just removed.
    const listening = sources.splice(0);
    for (const source of listening) source.off('close', end);
    if (listening.length > 0) run();
  }
  for (const source of sources) source.on('close', end);
}
