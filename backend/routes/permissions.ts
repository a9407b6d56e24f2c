import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { idParams, pageOf } from '../../domain/fields';
import { accessAnswer, accessQuestion } from '../../domain/movement';
import {
  permission,
  permissionInput,
  permissionPatch,
  permissionQuery,
} from '../../domain/permission';
import { keepVersions } from '../http/versions';
import type { Services } from '../services';

export const permissionRoutes: FastifyPluginAsyncZod<{
  services: Services;
}> = async (app, { services: { permissions, access } }) => {
  const reading = { access: 'readPermissions' } as const;
  const editing = { access: 'managePermissions' } as const;

  keepVersions(app, {
    entity: permission,
    fields: permissionPatch,
    current: (id, principal) => permissions.get(principal.role, id),
  });

  app.get(
    '/permissions',
    {
      config: reading,
      schema: {
        summary: 'List permissions, by holder',
        querystring: permissionQuery,
        response: { 200: pageOf(permission) },
      },
    },
    ({ principal, query }) => permissions.list(principal.role, query),
  );

  app.get(
    '/permissions/:id',
    {
      config: reading,
      schema: {
        summary: 'Read a permission',
        params: idParams,
        response: { 200: permission },
      },
    },
    ({ principal, params }) => permissions.get(principal.role, params.id),
  );

  app.post(
    '/permissions/check',
    {
      config: reading,
      schema: {
        summary: 'Ask whether a credential would get in, recording no movement',
        body: accessQuestion,
        response: { 200: accessAnswer },
      },
    },
    ({ body }) => access.tryOut(body),
  );

  app.post(
    '/permissions',
    {
      config: editing,
      schema: {
        summary: 'Create a permission',
        // One for a whole class of vehicles has none to list.
        body: z
          .object({
            ...permissionInput.shape,
            credentials: permissionInput.shape.credentials.default([]),
          })
          .pipe(permissionInput),
        response: { 201: permission },
      },
    },
    async ({ principal, body }, reply) =>
      reply.code(201).send(await permissions.create(principal, body)),
  );

  app.put(
    '/permissions/:id',
    {
      config: editing,
      schema: {
        summary: 'Change or revoke a permission',
        params: idParams,
        body: permissionPatch,
        response: { 200: permission },
      },
    },
    ({ principal, params, body }) =>
      permissions.update(principal, params.id, body),
  );

  app.delete(
    '/permissions/:id',
    {
      config: editing,
      schema: {
        summary: 'Delete a permission; its movements stay',
        params: idParams,
      },
    },
    async ({ principal, params }, reply) => {
      await permissions.remove(principal, params.id);
      return reply.code(204).send();
    },
  );
};
