import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';
import { TurnsByKey } from '../services/oneAtATime';
import { RATES, WAITING_GUESSES } from './limits';
import { Quota, tooBusy } from './quota';

type Limit = Awaited<
  ReturnType<ReturnType<FastifyInstance['createRateLimit']>>
>;

function refuseIfExceeded(
  limit: Limit,
  reply: FastifyReply,
  code: string,
  what: string,
): void {
  if (limit.isAllowed || !limit.isExceeded) return;
  reply.header('retry-after', limit.ttlInSeconds);
  throw new Refusal(
    429,
    code,
    `Too many ${what}. Try again in ${limit.ttlInSeconds} s`,
  );
}

function isEmergencyLock({ routeOptions, body }: FastifyRequest): boolean {
  return (
    routeOptions.url === '/commands' &&
    (body as { action?: unknown } | undefined)?.action === 'emergency_lock'
  );
}

/** Rates are counted for each user, so one runaway script stops nobody else. */
export async function limitRates(
  app: FastifyInstance,
  rates = RATES,
): Promise<void> {
  await app.register(rateLimit, { global: false });
  const keyGenerator = (request: FastifyRequest): string =>
    request.principal.id;
  const ordinary = app.createRateLimit({ ...rates.requests, keyGenerator });
  const costly = app.createRateLimit({ ...rates.costly, keyGenerator });

  app.addHook('preHandler', async (request, reply) => {
    if (!request.principal || isEmergencyLock(request)) return;
    const limiter = request.routeOptions.config.costly ? costly : ordinary;
    refuseIfExceeded(await limiter(request), reply, 'rate_limited', 'requests');
  });
}

export type Guess = <Result>(
  reply: FastifyReply,
  check: () => Promise<Result>,
) => Promise<Result>;

/** These answers do not mean that a password or a code was wrong. */
const NOT_WRONG = new Set([
  'code_required',
  'enrolment_required',
  'codes_required',
  'unauthorized',
]);

/**
 * Throttles checks of a password or a code. Every count includes the address, so that nobody can lock
 * an operator out from elsewhere. An address's guesses take turns, so parallel ones gain nothing.
 */
export function limitGuesses(
  app: FastifyInstance,
  accountOf: (request: FastifyRequest) => string,
): Guess {
  const limiters = [
    app.createRateLimit(RATES.guessesFromAddress),
    app.createRateLimit({
      ...RATES.guessesAtAccount,
      keyGenerator: request => `${request.ip} ${accountOf(request)}`,
    }),
  ];
  const turns = new TurnsByKey();
  const waiting = new Quota(WAITING_GUESSES);

  const guess: Guess = async (reply, check) => {
    for (const limiter of limiters) {
      refuseIfExceeded(
        await limiter(reply.request, { increment: false }),
        reply,
        'too_many_attempts',
        'wrong attempts',
      );
    }
    try {
      return await check();
    } catch (error) {
      if (error instanceof Refusal && !NOT_WRONG.has(error.code)) {
        for (const limiter of limiters) await limiter(reply.request);
      }
      throw error;
    }
  };

  return async (reply, check) => {
    const { ip } = reply.request;
    if (!waiting.take(ip)) throw tooBusy(reply);
    try {
      return await turns.take([ip], () => guess(reply, check));
    } finally {
      waiting.giveBack(ip);
    }
  };
}
