import { z } from 'zod';
import { idParams } from '../../domain/fields';
import {
  MAX_PLAN_BYTES,
  plan,
  PLAN_LIMITS,
  planInput,
  planLook,
} from '../../domain/plan';
import { takeFilesAsBodies } from '../http/fileBodies';
import { addEditableRoutes } from './editable';
import type { Routes } from './routes';

const imageRoutes: Routes = async (app, { services: { plans } }) => {
  takeFilesAsBodies(app);

  app.put(
    '/plans/:id/image',
    {
      bodyLimit: MAX_PLAN_BYTES,
      config: { access: 'administer', costly: true },
      schema: {
        tags: ['plans'],
        summary: "Replaces a plan's picture",
        description: `The body is a PNG, JPEG, WebP or SVG file of at most ${PLAN_LIMITS.megabytes} MB and ${PLAN_LIMITS.megapixels} million pixels.`,
        params: idParams,
        response: { 200: plan },
      },
    },
    ({ params, body, principal }) =>
      plans.setImage(
        params.id,
        Buffer.isBuffer(body) ? body : Buffer.alloc(0),
        principal,
      ),
  );

  app.get(
    '/plans/:id/image',
    {
      config: { access: 'readSite' },
      schema: {
        tags: ['plans'],
        summary: "A plan's picture, as WebP",
        params: idParams,
        querystring: z.object({ look: planLook.default('original') }),
      },
    },
    async ({ params, query }, reply) => {
      const bytes = await plans.image(params.id, query.look);
      return reply.type('image/webp').send(bytes);
    },
  );
};

export const planRoutes: Routes = async (app, { services }) => {
  await addEditableRoutes(app, {
    path: '/plans',
    input: planInput,
    whole: true,
    entity: plan,
    service: services.plans,
  });
  await app.register(imageRoutes, { services });
};
