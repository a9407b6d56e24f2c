import type { FastifyInstance, FastifyReply } from 'fastify';
import { hasEnded, whenEnded } from './answerEnd';
import { HEAVY_REQUESTS } from './limits';
import { Quota, tooBusy } from './quota';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** An export, a report or other long work. It has a lower rate, and waits for one of a few places. */
    costly?: boolean;
  }
}

/** Runs a few costly requests at a time, lets a few more wait, and refuses the rest at once. */
export function limitHeavyRequests(app: FastifyInstance): void {
  const admitted = new Quota(HEAVY_REQUESTS.admitted);
  const running = new Quota(HEAVY_REQUESTS.running);
  const waiting = new Set<{ owner: string; start(): void }>();

  function startWaiting(): void {
    for (const waiter of waiting) {
      if (!running.take(waiter.owner)) continue;
      waiting.delete(waiter);
      waiter.start();
    }
  }

  async function inPlace(
    reply: FastifyReply,
    work: () => unknown,
  ): Promise<unknown> {
    const { principal } = reply.request;
    const owner = principal.id;
    if (!admitted.take(owner)) throw tooBusy(reply);
    await new Promise<void>(start => {
      waiting.add({ owner, start });
      startWaiting();
    });
    try {
      // The caller gave up waiting.
      if (hasEnded(reply)) throw tooBusy(reply);
      principal.confirm();
      return await work();
    } finally {
      // A streamed file is made while it is sent, so the place is held until then.
      whenEnded(reply, () => {
        admitted.giveBack(owner);
        running.giveBack(owner);
        startWaiting();
      });
    }
  }

  app.addHook('onRoute', route => {
    if (!route.config?.costly) return;
    const { handler } = route;
    route.handler = (request, reply) =>
      inPlace(reply, () => handler.call(app, request, reply));
  });
}
