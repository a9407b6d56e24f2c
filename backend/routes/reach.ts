import { missedChanges } from '../../domain/copy/missed';
import { reach } from '../../domain/copy/status';
import { idParams } from '../../domain/fields';
import type { Routes } from './routes';

export const reachRoutes: Routes = async (app, { services: { copies } }) => {
  for (const subject of ['permission', 'block'])
    app.get(
      `/${subject}s/:id/reach`,
      {
        config: { access: 'readPermissions' },
        schema: {
          summary: `Tell which hubs have the latest change to a ${subject}, or its deletion`,
          params: idParams,
          response: { 200: reach },
        },
      },
      ({ params }) => copies.knowledge.reachOf(params.id),
    );

  app.get(
    '/controllers/:id/missed',
    {
      config: { access: 'readPermissions' },
      schema: {
        summary:
          'List the changes to permissions and blocks that have not reached a hub',
        params: idParams,
        response: { 200: missedChanges },
      },
    },
    ({ principal, params }) => copies.knowledge.missedBy(principal, params.id),
  );
};
