import { z } from 'zod';
import {
  command,
  commandInput,
  commandPreviewQuery,
  dismissalInput,
  outstandingCommand,
} from '../../domain/command';
import { idParams } from '../../domain/fields';
import { intent } from '../../domain/policy/intent';
import { SMALL_BYTES } from '../http/limits';
import type { Routes } from './routes';

export const commandRoutes: Routes = async (app, { services }) => {
  const tags = ['commands'];

  app.post(
    '/commands',
    {
      config: { access: 'command' },
      bodyLimit: SMALL_BYTES,
      // The live link sends this same object unchecked, so a second pass through its schema only costs time.
      serializerCompiler: () => JSON.stringify,
      schema: {
        tags,
        body: z.compile(commandInput),
        response: { 202: command },
      },
    },
    ({ body, principal }, reply) => {
      reply.code(202);
      return services.commands.send(body, principal);
    },
  );

  app.get(
    '/commands/outstanding',
    {
      config: { access: 'readHistory' },
      schema: {
        tags,
        response: { 200: z.object({ items: z.array(outstandingCommand) }) },
      },
    },
    async () => ({ items: await services.commands.outstanding() }),
  );

  app.get(
    '/commands/preview',
    {
      config: { access: 'readHistory' },
      schema: {
        tags,
        querystring: commandPreviewQuery,
        response: { 200: intent },
      },
    },
    ({ query, principal }) => services.commands.preview(query, principal),
  );

  app.post(
    '/commands/:id/dismiss',
    {
      config: { access: 'command' },
      bodyLimit: SMALL_BYTES,
      schema: {
        tags,
        params: idParams,
        body: dismissalInput.nullish(),
        response: { 204: z.undefined() },
      },
    },
    async ({ params, body, principal }, reply) => {
      await services.commands.dismiss(params.id, body?.barrierId, principal);
      reply.code(204);
    },
  );

  app.get(
    '/commands/:id',
    {
      config: { access: 'readHistory' },
      schema: { tags, params: idParams, response: { 200: command } },
    },
    ({ params }) => services.commands.get(params.id),
  );
};
