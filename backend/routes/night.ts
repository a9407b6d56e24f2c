import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { groupNightInput, nightPart, partsOfNight } from '../../domain/night';
import { found } from '../refusal';
import type { Services } from '../services';

export const nightRoutes: FastifyPluginAsyncZod<{
  services: Services;
}> = async (app, { services: { layout, barriers } }) => {
  app.put(
    '/night',
    {
      config: { access: 'administer' },
      schema: {
        summary: 'Give every member of a group one night set-up',
        body: groupNightInput,
        response: { 200: groupNightInput },
      },
    },
    async ({ body, principal }) => {
      const { barrierIds } = found(layout.group(body.groupId), 'group');
      const changes = partsOfNight(body.night, body.only ?? nightPart.options);
      await app.editTurns.take(barrierIds, () =>
        barriers.changeNight(barrierIds, changes, principal),
      );
      return body;
    },
  );
};
