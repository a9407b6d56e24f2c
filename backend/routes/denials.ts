import { turnAwayInput, waitingDenial } from '../../domain/denial';
import { idParams, pageOf } from '../../domain/fields';
import type { Routes } from './routes';

export const denialRoutes: Routes = async (app, { services: { denials } }) => {
  app.get(
    '/denials',
    {
      config: { access: 'readHistory' },
      schema: {
        summary: 'List who was denied and still waits, the longest wait first',
        response: { 200: pageOf(waitingDenial) },
      },
    },
    async ({ principal }) => ({
      items: await denials.list(principal),
      next: null,
    }),
  );

  app.post(
    '/denials/:id/turn-away',
    {
      config: { access: 'command' },
      schema: {
        summary: 'Take a denial off the list, and record who did so and why',
        params: idParams,
        body: turnAwayInput,
      },
    },
    async ({ principal, params, body }, reply) => {
      await denials.turnAway(principal, params.id, body.note ?? undefined);
      return reply.code(204).send();
    },
  );
};
