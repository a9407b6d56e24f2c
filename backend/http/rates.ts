import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Clock } from '../../domain/clock';
import { SECOND } from '../../domain/time';
import { Refusal } from '../refusal';
import { TurnsByKey } from '../services/oneAtATime';
import { RATES, WAITING_GUESSES } from './limits';
import { Quota, tooBusy } from './quota';

type Window = { endsAt: number; count: number };

function tooMany(
  reply: FastifyReply,
  code: string,
  what: string,
  waitSeconds: number,
): Refusal {
  reply.header('retry-after', waitSeconds);
  return new Refusal(
    429,
    code,
    `Too many ${what}. Try again in ${waitSeconds} s`,
  );
}

function isEmergencyLock(request: FastifyRequest): boolean {
  const body = request.body as { action?: unknown } | undefined;
  return (
    body?.action === 'emergency_lock' &&
    request.routeOptions.url === '/commands'
  );
}

/**
 * Rates are counted for each user, so one runaway script stops nobody else. The plugin that throttles guesses
 * is not used here, since it awaits three promises for each request.
 */
export function limitRates(app: FastifyInstance, clock: Clock): void {
  const windows: Record<'requests' | 'costly', Map<string, Window>> = {
    requests: new Map(),
    costly: new Map(),
  };

  app.addHook('preHandler', (request, reply, done) => {
    if (!request.principal || isEmergencyLock(request)) return done();
    const kind = request.routeOptions.config.costly ? 'costly' : 'requests';
    const now = clock.monotonic();
    let window = windows[kind].get(request.principal.id);
    if (!window || now >= window.endsAt) {
      window = { endsAt: now + RATES[kind].timeWindow, count: 0 };
      windows[kind].set(request.principal.id, window);
    }
    if (++window.count <= RATES[kind].max) return done();
    const seconds = Math.ceil((window.endsAt - now) / SECOND);
    done(tooMany(reply, 'rate_limited', 'requests', seconds));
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
      const limit = await limiter(reply.request, { increment: false });
      if (!limit.isAllowed && limit.isExceeded)
        throw tooMany(
          reply,
          'too_many_attempts',
          'wrong attempts',
          limit.ttlInSeconds,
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
