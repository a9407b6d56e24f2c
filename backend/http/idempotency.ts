import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { DAY, MINUTE } from '../../domain/time';
import type { Context } from '../context';
import { afterwards, put, type Change } from '../database/change';
import {
  deleteIdempotencyKeysBefore,
  readIdempotencyKey,
} from '../database/queries/idempotency';
import type { IdempotencyKeyRow } from '../database/tables/accounts';
import { Refusal } from '../refusal';
import { TurnsByKey } from '../services/oneAtATime';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The field of a 201 answer that no GET gives again, such as a new key. */
    shownOnce?: string | undefined;
  }
}

const KEYS_KEPT_MS = DAY;
const SHOWN_ONCE_KEPT_MS = 15 * MINUTE;

const headers = z.looseObject({
  'idempotency-key': z.string().min(1).max(255).optional(),
});

interface Attempt extends Pick<
  IdempotencyKeyRow,
  'keyDigest' | 'requestDigest'
> {
  isRepeat?: true;
  /** The record that the key has been stored with. */
  recordId?: string;
  endTurn(): void;
}

/**
 * Lets every POST that answers 201 take an `Idempotency-Key`. Only digests and the new record's id are stored:
 * a repeat reads the record anew from `GET /<root>/:id`, so no copy of it outlives a deletion or an erasure.
 */
export function createOnlyOnce(
  app: FastifyInstance,
  { db, clock, secrets, log }: Context,
): void {
  const turns = new TurnsByKey();
  const attempts = new WeakMap<FastifyRequest, Attempt>();
  const shownOnce = new Map<string, { fields: object; at: number }>();

  const stopForgetting = clock.every(MINUTE, () => {
    for (const [keyDigest, { at }] of shownOnce)
      if (clock.monotonic() - at >= SHOWN_ONCE_KEPT_MS)
        shownOnce.delete(keyDigest);
  });
  app.addHook('onClose', async () => stopForgetting());

  function takeTurn(keyDigest: string): Promise<() => void> {
    return new Promise(entered => {
      void turns.take(
        [keyDigest],
        () => new Promise<void>(end => entered(end)),
      );
    });
  }

  async function answerAgain(
    request: FastifyRequest,
    { keyDigest, recordId }: IdempotencyKeyRow,
  ): Promise<object> {
    const { url = '', config } = request.routeOptions;
    const answer = await app.inject({
      url: `/${url.split('/')[1]}/${recordId}`,
      headers: { authorization: request.headers.authorization ?? '' },
    });
    const secret = config.shownOnce ? shownOnce.get(keyDigest)?.fields : {};
    if (answer.statusCode === 200 && secret)
      return { ...answer.json<object>(), ...secret };
    throw new Refusal(
      409,
      'already_created',
      `This request has already created ${recordId}, but its answer cannot be given again`,
    );
  }

  function keyChanges(attempt: Attempt, recordId: string): Change[] {
    const { keyDigest, requestDigest } = attempt;
    const at = clock.now();
    return [
      deleteIdempotencyKeysBefore(at - KEYS_KEPT_MS),
      put('idempotencyKeys', ['keyDigest'], {
        keyDigest,
        requestDigest,
        recordId,
        at,
      }),
      afterwards(() => (attempt.recordId = recordId)),
    ];
  }

  async function begin(
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<FastifyReply | undefined> {
    const key = request.headers['idempotency-key'];
    if (!key) return undefined;
    const keyDigest = secrets.digest(
      JSON.stringify([request.principal.id, key]),
    );
    const attempt: Attempt = {
      keyDigest,
      // With the key, which is not stored, so that the digest cannot be used to guess a PIN or a password.
      requestDigest: secrets.digest(
        JSON.stringify([key, request.url, request.body]),
      ),
      endTurn: await takeTurn(keyDigest),
    };
    attempts.set(request, attempt);
    const earlier = await readIdempotencyKey(db.read, keyDigest);
    request.principal.confirm();
    if (!earlier) {
      request.principal = {
        ...request.principal,
        withCreationOf: id => keyChanges(attempt, id),
      };
      return undefined;
    }

    attempt.isRepeat = true;
    if (earlier.requestDigest !== attempt.requestDigest)
      throw new Refusal(
        409,
        'idempotency_key_reused',
        `This Idempotency-Key has created ${earlier.recordId} from another request`,
      );
    const answer = await answerAgain(request, earlier);
    return reply.code(201).header('idempotent-replayed', 'true').send(answer);
  }

  async function remember(
    attempt: Attempt,
    created: { id: string },
    secretField: string | undefined,
  ): Promise<void> {
    if (secretField) {
      const secret: unknown = Reflect.get(created, secretField);
      shownOnce.set(attempt.keyDigest, {
        fields: { [secretField]: secret },
        at: clock.monotonic(),
      });
    }
    // For a service that did not commit the key together with its record.
    if (attempt.recordId !== created.id)
      await db.commit(keyChanges(attempt, created.id));
  }

  async function finish(
    request: FastifyRequest,
    reply: FastifyReply,
    payload: unknown,
  ): Promise<unknown> {
    const attempt = attempts.get(request);
    try {
      if (attempt && !attempt.isRepeat && reply.statusCode === 201)
        await remember(
          attempt,
          JSON.parse(payload as string) as { id: string },
          request.routeOptions.config.shownOnce,
        );
    } catch (error) {
      // The record exists, and an error would make the caller create it again.
      log.warn({ err: error }, 'An idempotency key could not be stored');
    }
    attempt?.endTurn();
    return payload;
  }

  app.addHook('onRoute', route => {
    const answers = route.schema?.response ?? {};
    if (route.method !== 'POST' || !Object.hasOwn(answers, 201)) return;
    route.schema = { ...route.schema, headers };
    route.preHandler = [route.preHandler ?? [], begin].flat();
    route.onSend = [route.onSend ?? [], finish].flat();
  });
}
