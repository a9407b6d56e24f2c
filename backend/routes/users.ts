import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { idParams, pageOf } from '../../domain/fields';
import { user, userChanges, userInput } from '../../domain/user';
import { keepVersions } from '../http/versions';
import type { Services } from '../services';
import { pageFrom, shortListQuery } from './paging';

export const userRoutes: FastifyPluginAsyncZod<{ services: Services }> = async (
  app,
  { services: { users } },
) => {
  const config = { access: 'manageAccounts' } as const;
  const removal = {
    config,
    schema: { params: idParams, response: { 204: z.undefined() } },
  };

  keepVersions(app, {
    entity: user,
    fields: userChanges,
    current: id => users.get(id),
  });

  app.get(
    '/users',
    {
      config,
      schema: { querystring: shortListQuery, response: { 200: pageOf(user) } },
    },
    async ({ query }) => pageFrom(await users.list(), query),
  );

  app.get(
    '/users/:id',
    { config, schema: { params: idParams, response: { 200: user } } },
    ({ params }) => users.get(params.id),
  );

  app.post(
    '/users',
    { config, schema: { body: userInput, response: { 201: user } } },
    ({ principal, body }, reply) => {
      reply.code(201);
      return users.create(principal, body);
    },
  );

  app.put(
    '/users/:id',
    {
      config,
      schema: { params: idParams, body: userChanges, response: { 200: user } },
    },
    ({ principal, params, body }) => users.update(principal, params.id, body),
  );

  app.delete('/users/:id', removal, async ({ principal, params }, reply) => {
    await users.remove(principal, params.id);
    reply.code(204);
  });

  app.delete(
    '/users/:id/codes',
    removal,
    async ({ principal, params }, reply) => {
      await users.resetCodes(principal, params.id);
      reply.code(204);
    },
  );
};
