import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { idParams, pageOf } from '../../domain/fields';
import {
  recipient,
  recipientChanges,
  recipientInput,
} from '../../domain/recipient';
import { keepVersions } from '../http/versions';
import type { Services } from '../services';
import { pageFrom, shortListQuery } from './paging';

const config = { access: 'administer' } as const;

export const recipientRoutes: FastifyPluginAsyncZod<{
  services: Services;
}> = async (app, { services: { recipients } }) => {
  keepVersions(app, {
    entity: recipient,
    fields: recipientChanges,
    current: id => recipients.get(id),
  });

  app.get(
    '/recipients',
    {
      config,
      schema: {
        summary: 'List alert recipients',
        querystring: shortListQuery,
        response: { 200: pageOf(recipient) },
      },
    },
    ({ query }) => pageFrom(recipients.list(), query),
  );

  app.get(
    '/recipients/:id',
    {
      config,
      schema: {
        summary: 'Read a recipient',
        params: idParams,
        response: { 200: recipient },
      },
    },
    ({ params }) => recipients.get(params.id),
  );

  app.post(
    '/recipients',
    {
      config,
      schema: {
        summary: 'Add a recipient',
        body: recipientInput,
        response: { 201: recipient },
      },
    },
    async ({ principal, body }, reply) =>
      reply.code(201).send(await recipients.create(principal, body)),
  );

  app.put(
    '/recipients/:id',
    {
      config,
      schema: {
        summary: 'Change a recipient',
        params: idParams,
        body: recipientChanges,
        response: { 200: recipient },
      },
    },
    ({ principal, params, body }) =>
      recipients.update(principal, params.id, body),
  );

  app.delete(
    '/recipients/:id',
    {
      config,
      schema: {
        summary: 'Remove a recipient and the messages that wait for it',
        params: idParams,
      },
    },
    async ({ principal, params }, reply) => {
      await recipients.remove(principal, params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/recipients/:id/test',
    {
      config: { ...config, costly: true },
      schema: {
        summary: 'Send a test message; the result is in lastDelivery',
        params: idParams,
        response: { 200: recipient },
      },
    },
    ({ params }) => recipients.sendTest(params.id),
  );
};
