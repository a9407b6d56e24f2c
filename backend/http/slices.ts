import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import type {
  FastifyInstance,
  FastifyRequest,
  onSendHookHandler,
  preValidationHookHandler,
} from 'fastify';
import { READS } from './limits';
import { Quota, tooBusy } from './quota';

/**
 * Reads that arrive together would all be answered before the next socket is looked at, and a lock
 * would wait for the lot. So they run in short slices, taking turns by caller, with I/O in between.
 */
export function readInSlices(app: FastifyInstance): void {
  const quota = new Quota(READS.underWay);
  const queues = new Map<string, (() => void)[]>();
  const counted = new WeakSet<FastifyRequest>();
  let draining = false;

  async function drain(): Promise<void> {
    draining = true;
    let sliceEnd = 0;
    // A caller who is put back during the loop comes up again after the others.
    for (const [owner, queue] of queues) {
      if (performance.now() >= sliceEnd) {
        await nextLoopTurn();
        sliceEnd = performance.now() + READS.sliceMs;
      }
      const proceed = queue.shift();
      queues.delete(owner);
      if (queue.length > 0) queues.set(owner, queue);
      proceed?.();
      // A handler does its work in promise callbacks, which must count towards the slice.
      await new Promise(resolve => process.nextTick(resolve));
    }
    draining = false;
  }

  const wait: preValidationHookHandler = (request, reply, done) => {
    const { id } = request.principal;
    if (!quota.take(id)) return done(tooBusy(reply));
    counted.add(request);
    const queue = queues.get(id) ?? [];
    queue.push(done);
    queues.set(id, queue);
    if (!draining) void drain();
  };

  // On sending and not sooner, since a read may go on to wait for the database.
  const leave: onSendHookHandler = (request, _reply, payload, done) => {
    if (counted.delete(request)) quota.giveBack(request.principal.id);
    done(null, payload);
  };

  app.addHook('onRoute', route => {
    const isRead = [route.method]
      .flat()
      .some(method => method === 'GET' || method === 'HEAD');
    if (!isRead || route.config?.access === 'public') return;
    route.preValidation = [route.preValidation ?? [], wait].flat();
    route.onSend = [route.onSend ?? [], leave].flat();
  });
}
