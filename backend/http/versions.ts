import { hash } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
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

export interface EditableRecord<Entity> {
  entity: z.ZodObject;
  /** What a PUT may change. The version follows these fields alone. */
  fields: z.ZodObject;
  /** The record as this principal reads it. `id` is the route's parameter. */
  current(id: string, principal: Principal): Entity | Promise<Entity>;
  /** Takes out whatever changes by itself inside those fields. */
  withoutLiveFacts?: ((record: Entity) => object) | undefined;
}

const version = { version: recordVersion };

/** The version is a digest of the editable fields, so nothing is stored and no way of editing can forget to raise it. */
function stamped<Entity extends object>(
  { fields, withoutLiveFacts }: EditableRecord<Entity>,
  record: Entity,
): Entity & { version: string } {
  const steady = withoutLiveFacts?.(record) ?? record;
  const values = Object.keys(fields.shape).map((key): unknown =>
    Reflect.get(steady, key),
  );
  const digest = hash('sha256', JSON.stringify(values));
  return { ...record, version: digest.slice(0, 16) };
}

/** To be called in the record's turn, together with the edit. */
export async function refuseIfStale<Entity extends object>(
  kind: EditableRecord<Entity>,
  id: string,
  given: string,
  principal: Principal,
): Promise<void> {
  const record = stamped(kind, await kind.current(id, principal));
  if (record.version === given) return;
  throw new Refusal(
    409,
    'edited_meanwhile',
    'Someone else has changed this since you read it',
    { current: kind.entity.extend(version).encode(record) },
  );
}

/** Gives a `version` to the records that this plugin's routes answer with, and makes their PUT refuse a stale one. */
export function keepVersions<Entity extends object>(
  app: FastifyInstance,
  kind: EditableRecord<Entity>,
): void {
  const { entity } = kind;

  function isRecord(schema: unknown): schema is z.ZodObject {
    return (
      schema instanceof z.ZodObject &&
      Object.keys(entity.shape).every(key => key in schema.shape)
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
      if (!isPage) return stamped(kind, payload as Entity);
      const page = payload as Page<Entity>;
      return { ...page, items: page.items.map(item => stamped(kind, item)) };
    };

    const { body } = route.schema;
    if (route.method !== 'PUT' || !(body instanceof z.ZodObject)) return;
    route.schema.body = body.safeExtend({ version: recordVersion.nullish() });
    const { handler } = route;
    route.handler = (request, reply) => {
      const { id = route.url } = request.params as { id?: string };
      return app.editTurns.take([id], async () => {
        const { version: given, ...changes } = request.body as {
          version?: string | null;
        };
        request.body = changes;
        if (given) await refuseIfStale(kind, id, given, request.principal);
        return handler.call(app, request, reply);
      });
    };
  });
}
