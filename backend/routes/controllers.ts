import {
  controller,
  controllerInput,
  controllerWithKey,
} from '../../domain/controller';
import { idParams } from '../../domain/fields';
import { addEditableRoutes } from './editable';
import type { Routes } from './routes';

export const controllerRoutes: Routes = async (app, { services }) => {
  await addEditableRoutes(app, {
    path: '/controllers',
    input: controllerInput,
    entity: controller,
    created: { answer: controllerWithKey, shownOnce: 'key' },
    service: services.controllers,
  });

  app.post(
    '/controllers/:id/key',
    {
      config: { access: 'administer' },
      schema: {
        tags: ['controllers'],
        summary: 'Replace the key, and cut off the hub that uses the old one',
        params: idParams,
        response: { 200: controllerWithKey },
      },
    },
    ({ params, principal }) =>
      services.controllers.replaceKey(params.id, principal),
  );
};
