import { z } from 'zod';
import { idParams } from '../../domain/fields';
import { user, userChanges, userInput } from '../../domain/user';
import { addEditableRoutes } from './editable';
import type { Routes } from './routes';

export const userRoutes: Routes = async (app, { services: { users } }) => {
  const access = 'manageAccounts';

  await addEditableRoutes(app, {
    path: '/users',
    input: userChanges,
    newInput: userInput,
    entity: user,
    readWith: access,
    editWith: access,
    service: users,
  });

  app.delete(
    '/users/:id/codes',
    {
      config: { access },
      schema: {
        tags: ['users'],
        params: idParams,
        response: { 204: z.undefined() },
      },
    },
    async ({ principal, params }, reply) => {
      await users.resetCodes(params.id, principal);
      reply.code(204);
    },
  );
};
