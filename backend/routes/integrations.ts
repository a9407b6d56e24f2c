import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { apiKey, apiKeyInput, newApiKey } from '../../domain/apiKey';
import { idParams } from '../../domain/fields';
import {
  newWebhook,
  webhook,
  webhookInput,
  webhookResult,
} from '../../domain/webhook';
import type { Services } from '../services';
import { editableRoutes } from './editable';

export const integrationRoutes: FastifyPluginAsyncZod<{
  services: Services;
}> = async (app, { services: { apiKeys, webhooks, metrics } }) => {
  const access = 'manageAccounts';

  await app.register(
    editableRoutes({
      path: '/api-keys',
      input: apiKeyInput,
      entity: apiKey,
      created: { answer: newApiKey, shownOnce: 'key' },
      readWith: access,
      editWith: access,
      service: apiKeys,
    }),
  );

  await app.register(
    editableRoutes({
      path: '/webhooks',
      input: webhookInput,
      entity: webhook,
      created: { answer: newWebhook, shownOnce: 'secret' },
      readWith: access,
      editWith: access,
      service: webhooks,
    }),
  );

  app.post(
    '/webhooks/:id/test',
    {
      config: { access },
      schema: {
        tags: ['webhooks'],
        summary: 'Send a test event, and say what became of it',
        params: idParams,
        response: { 200: webhookResult },
      },
    },
    ({ params }) => webhooks.test(params.id),
  );

  app.get(
    '/metrics',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: "Figures for monitoring, in Prometheus's text format",
        response: {
          200: { content: { 'text/plain': { schema: z.string() } } },
        },
      },
    },
    async (_request, reply) => {
      const { contentType, text } = await metrics();
      return reply.type(contentType).send(text);
    },
  );
};
