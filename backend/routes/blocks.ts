import { block, blockInput } from '../../domain/block';
import { id, idParams, pageOf, pageQuery } from '../../domain/fields';
import type { Routes } from './routes';

export const blockRoutes: Routes = async (app, { services: { blocks } }) => {
  const reading = { access: 'readPermissions' } as const;
  const blocking = { access: 'block' } as const;

  app.get(
    '/blocks',
    {
      config: reading,
      schema: {
        summary: 'List the blocks in force, newest first',
        querystring: pageQuery.extend({ cursor: id.optional() }),
        response: { 200: pageOf(block) },
      },
    },
    async ({ principal, query: { limit, cursor } }) => {
      const rest = blocks.inForce().filter(row => !cursor || row.id < cursor);
      const items = await blocks.describe(principal, rest.slice(0, limit));
      const last = rest.length > limit ? items.at(-1) : undefined;
      return { items, next: last?.id ?? null };
    },
  );

  app.get(
    '/blocks/:id',
    {
      config: reading,
      schema: {
        summary: 'Read a block',
        params: idParams,
        response: { 200: block },
      },
    },
    ({ principal, params }) => blocks.get(principal, params.id),
  );

  app.post(
    '/blocks',
    {
      config: blocking,
      schema: {
        summary: 'Deny a credential at every barrier',
        body: blockInput,
        response: { 201: block },
      },
    },
    async ({ principal, body }, reply) =>
      reply.code(201).send(await blocks.create(principal, body)),
  );

  app.delete(
    '/blocks/:id',
    { config: blocking, schema: { summary: 'Lift a block', params: idParams } },
    async ({ principal, params }, reply) => {
      await blocks.remove(principal, params.id);
      return reply.code(204).send();
    },
  );
};
