import { idParams } from '../../domain/fields';
import { LARGEST_PICTURE } from '../../domain/hubMessages';
import { takeFilesAsBodies } from '../http/fileBodies';
import { controllerOf } from '../links/controllerOf';
import { found } from '../refusal';
import type { Routes } from './routes';

export const pictureRoutes: Routes = async (
  app,
  { services: { pictures, movements, connections } },
) => {
  const config = { access: 'seePictures' } as const;
  takeFilesAsBodies(app);

  app.get(
    '/movements/:id/picture',
    {
      config,
      schema: {
        summary: "Read a movement's picture as JPEG",
        params: idParams,
      },
    },
    async ({ principal, params }, reply) => {
      const { id } = await movements.get(principal, params.id);
      const jpeg = found(await pictures.ofMovement(id), 'picture');
      return reply.type('image/jpeg').send(jpeg);
    },
  );

  app.get(
    '/barriers/:id/picture',
    {
      config,
      schema: {
        tags: ['barriers'],
        summary: "Take a still from the barrier's camera, as JPEG",
        params: idParams,
      },
    },
    async ({ principal, params }, reply) => {
      const jpeg = await pictures.still(params.id);
      principal.confirm();
      return reply.type('image/jpeg').send(jpeg);
    },
  );

  app.put(
    '/hub/pictures/:id',
    {
      config: { access: 'public' },
      schema: { hide: true, params: idParams },
      bodyLimit: LARGEST_PICTURE,
      // Before the body is read.
      onRequest: async request =>
        pictures.requireAwaited(
          controllerOf(request, connections).row.id,
          request.params.id,
        ),
    },
    async ({ params, body }, reply) => {
      await pictures.receive(params.id, body as Buffer | undefined);
      return reply.code(204).send();
    },
  );
};
