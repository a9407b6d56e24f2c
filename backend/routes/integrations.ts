import { z } from 'zod';
import { apiKey, apiKeyInput, newApiKey } from '../../domain/apiKey';
import { idParams } from '../../domain/fields';
import {
  newWebhook,
  webhook,
  webhookInput,
  webhookResult,
} from '../../domain/webhook';
import { addEditableRoutes } from './editable';
import type { Routes } from './routes';

export const integrationRoutes: Routes = async (
  app,
  { services: { apiKeys, webhooks, metrics } },
) => {
  const access = 'manageAccounts';

  await addEditableRoutes(app, {
    path: '/api-keys',
    input: apiKeyInput,
    entity: apiKey,
    created: { answer: newApiKey, shownOnce: 'key' },
    readWith: access,
    editWith: access,
    service: apiKeys,
  });

  await addEditableRoutes(app, {
    path: '/webhooks',
    input: webhookInput,
    entity: webhook,
    created: { answer: newWebhook, shownOnce: 'secret' },
    readWith: access,
    editWith: access,
    service: webhooks,
  });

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
