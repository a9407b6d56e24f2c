import { hash } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { pageOf, recordVersion, type Page } from '../../domain/fields';
import type { Principal } from '../principal';
import { Refusal } from '../refusal';
import type { TurnsByKey } from '../services/oneAtATime';

declare module 'fastify' {
  interface FastifyInstance {
    /** By record id. A route that edits records under another URL takes their turns too. */
    editTurns: TurnsByKey;
  }
}

interface EditableRecord<Entity> {
  entity: z.ZodObject;
  /** What a PUT may change. The version follows these fields alone. */
  fields: z.ZodObject;
  /** The record as this principal reads it. `id` is the route's parameter. */
  current(id: string, principal: Principal): Entity | Promise<Entity>;
  /** Takes out whatever changes by itself inside those fields. */
  withoutLiveFacts?: ((record: Entity) => object) | undefined;
}

const version = { version: recordVersion };

/**
 * Gives a `version` to the records that this plugin's routes answer with, and makes their PUT refuse a stale one.
 * It is a digest of the editable fields, so nothing is stored and no way of editing can forget to raise it.
 */
export function keepVersions<Entity extends object>(
  app: FastifyInstance,
  { entity, fields, current, withoutLiveFacts }: EditableRecord<Entity>,
): void {
  const editable = Object.keys(fields.shape);

  function stamped(record: Entity): Entity & { version: string } {
    const steady = withoutLiveFacts?.(record) ?? record;
    const values = editable.map((key): unknown => Reflect.get(steady, key));
    const digest = hash('sha256', JSON.stringify(values));
    return { ...record, version: digest.slice(0, 16) };
  }

  function isRecord(schema: unknown): schema is z.ZodObject {
    return (
      schema instanceof z.ZodObject &&
      Object.keys(entity.shape).every(key => key in schema.shape)
    );
  }

  async function refuseIfStale(
    request: FastifyRequest,
    id: string,
  ): Promise<void> {
    const { version: given, ...changes } = request.body as {
      version?: string | null;
    };
    request.body = changes;
    if (!given) return;
    const record = stamped(await current(id, request.principal));
    if (record.version === given) return;
    throw new Refusal(
      409,
      'edited_meanwhile',
      'Someone else has changed this since you read it',
      { current: entity.extend(version).encode(record) },
    );
  }

  app.addHook('onRoute', route => {
    const answers = (route.schema?.response ?? {}) as Record<number, unknown>;
    const status = 201 in answers ? 201 : 200;
    const answer = answers[status];
    const items: unknown = answer instanceof z.ZodObject && answer.shape.items;
    const isPage = items instanceof z.ZodArray && isRecord(items.element);
    const shown = isPage ? items.element : answer;
    if (!isRecord(shown)) return;

    const one = shown.extend(version);
    route.schema = {
      ...route.schema,
      response: { ...answers, [status]: isPage ? pageOf(one) : one },
    };
    route.preSerialization = async (_request, _reply, payload) => {
      if (!isPage) return stamped(payload as Entity);
      const page = payload as Page<Entity>;
      return { ...page, items: page.items.map(stamped) };
    };

    const { body } = route.schema;
    if (route.method !== 'PUT' || !(body instanceof z.ZodObject)) return;
    route.schema.body = body.safeExtend({ version: recordVersion.nullish() });
    const { handler } = route;
    route.handler = (request, reply) => {
      const { id = route.url } = request.params as { id?: string };
      return app.editTurns.take([id], async () => {
        await refuseIfStale(request, id);
        return handler.call(app, request, reply);
      });
    };
  });
}
