import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { command, commandInput } from '../../domain/command';
import { idParams } from '../../domain/fields';
import { SMALL_BYTES } from '../http/limits';
import type { Services } from '../services';

export const commandRoutes: FastifyPluginAsyncZod<{
  services: Services;
}> = async (app, { services }) => {
  const tags = ['commands'];

  app.post(
    '/commands',
    {
      config: { access: 'command' },
      bodyLimit: SMALL_BYTES,
      // The live link sends this same object unchecked, so a second pass through its schema only costs time.
      serializerCompiler: () => JSON.stringify,
      schema: { tags, body: commandInput, response: { 202: command } },
    },
    async ({ body, principal }, reply) =>
      reply.code(202).send(await services.commands.send(body, principal)),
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
