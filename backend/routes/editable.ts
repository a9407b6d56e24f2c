import type { FastifyInstance } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { idParams, pageOf } from '../../domain/fields';
import type { Ability, Caller } from '../../domain/roles';
import { keepVersions } from '../http/versions';
import type { Principal } from '../principal';
import { pageFrom, shortListQuery } from './paging';

export interface Editable<Input, Entity> {
  list(): Entity[] | Promise<Entity[]>;
  get(id: string): Entity | Promise<Entity>;
  create(input: Input, principal: Principal): Promise<Entity>;
  update(
    id: string,
    input: Partial<Input>,
    principal: Principal,
  ): Promise<Entity>;
  remove(id: string, principal: Principal): Promise<void>;
}

interface Resource<Input extends z.ZodObject, Entity> {
  path: string;
  input: Input;
  /** When a POST may leave out more than `input` allows. */
  newInput?: z.ZodType<z.infer<Input>>;
  /** Unless everyone reads it and only admins edit it. */
  readWith?: Ability;
  editWith?: Ability;
  /** Never cut into pages. */
  whole?: boolean;
  entity: z.ZodType<Entity> & z.ZodObject;
  /** When the answer to a POST holds a secret besides the entity. */
  created?: { answer: z.ZodType; shownOnce: string };
  service: Editable<z.infer<Input>, Entity>;
  seenBy?: (caller: Caller, entity: Entity) => Entity;
  /** Takes out whatever changes by itself inside the editable fields. */
  withoutLiveFacts?: (entity: Entity) => object;
}

/** The five routes that list, read, create, change and delete a kind of record. */
export async function addEditableRoutes<
  Input extends z.ZodObject,
  Entity extends { id: string },
>(parent: FastifyInstance, resource: Resource<Input, Entity>): Promise<void> {
  const { path, service, seenBy = (_caller, same) => same } = resource;
  const entity: z.ZodType = resource.entity;
  const body: z.ZodObject = resource.input;
  const [reads, edits] = [
    { access: resource.readWith ?? 'readSite' },
    { access: resource.editWith ?? 'administer' },
  ] as const;
  const tags = [path.slice(1)];
  const params = idParams;
  const current = async (id: string, caller: Caller): Promise<Entity> =>
    seenBy(caller, await service.get(id));

  // A plugin of their own, so that only these answers get a version.
  const routes: FastifyPluginAsyncZod = async app => {
    keepVersions(app, {
      entity: resource.entity,
      fields: body,
      current,
      withoutLiveFacts: resource.withoutLiveFacts,
    });
    app.get(
      path,
      {
        config: reads,
        schema: {
          tags,
          querystring: resource.whole ? z.object({}) : shortListQuery,
          response: { 200: pageOf(entity) },
        },
      },
      async ({ principal, query }) =>
        pageFrom(
          (await service.list()).map(item => seenBy(principal, item)),
          query,
        ),
    );
    app.get(
      `${path}/:id`,
      { config: reads, schema: { tags, params, response: { 200: entity } } },
      request => current(request.params.id, request.principal),
    );
    app.post(
      path,
      {
        config: { ...edits, shownOnce: resource.created?.shownOnce },
        schema: {
          tags,
          body: resource.newInput ?? body,
          response: { 201: resource.created?.answer ?? entity },
        },
      },
      async (request, reply) =>
        reply
          .code(201)
          .send(
            await service.create(
              request.body as z.infer<Input>,
              request.principal,
            ),
          ),
    );
    app.put(
      `${path}/:id`,
      {
        config: edits,
        schema: {
          tags,
          params,
          body: body.partial(),
          response: { 200: entity },
        },
      },
      request =>
        service.update(
          request.params.id,
          request.body as Partial<z.infer<Input>>,
          request.principal,
        ),
    );
    app.delete(
      `${path}/:id`,
      { config: edits, schema: { tags, params, response: { 204: z.null() } } },
      async (request, reply) => {
        await service.remove(request.params.id, request.principal);
        return reply.code(204).send(null);
      },
    );
  };
  await parent.register(routes);
}
