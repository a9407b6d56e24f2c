import { z } from 'zod';
import { dependants, id, idParams, pageOf } from '../../domain/fields';
import { accessAnswer, accessQuestion } from '../../domain/movement';
import {
  bulkEdit,
  bulkResult,
  company,
  permission,
  permissionFilter,
  permissionInput,
  permissionPatch,
  permissionQuery,
} from '../../domain/permission';
import { keepVersions } from '../http/versions';
import type { Routes } from './routes';

export const permissionRoutes: Routes = async (
  app,
  { services: { permissions, decisions } },
) => {
  const reading = { access: 'readPermissions' } as const;
  const editing = { access: 'managePermissions' } as const;

  keepVersions(app, {
    entity: permission,
    fields: permissionPatch,
    current: (permissionId, principal) =>
      permissions.get(principal, permissionId),
  });

  app.get(
    '/permissions',
    {
      config: reading,
      schema: {
        summary: 'List permissions',
        querystring: permissionQuery,
        response: { 200: pageOf(permission) },
      },
    },
    ({ principal, query }) => permissions.list(principal, query),
  );

  app.get(
    '/permissions/count',
    {
      config: reading,
      schema: {
        summary: 'Count the permissions that match a filter',
        querystring: permissionFilter,
        response: { 200: z.object({ count: z.number() }) },
      },
    },
    async ({ principal, query }) => ({
      count: await permissions.count(principal, query),
    }),
  );

  app.get(
    '/permissions/companies',
    {
      config: reading,
      schema: {
        summary: 'List the companies that permissions name',
        response: { 200: pageOf(company) },
      },
    },
    async () => ({ items: await permissions.companies(), next: null }),
  );

  app.get(
    '/permissions/dependants',
    {
      config: reading,
      schema: {
        summary:
          'Count the permissions and profiles that name a barrier or group',
        querystring: z.object({ targetId: id }),
        response: { 200: dependants },
      },
    },
    async ({ query }) => (await permissions.targeting(query.targetId)).counts,
  );

  app.post(
    '/permissions/bulk',
    {
      config: { ...editing, costly: true },
      schema: {
        summary: 'Change many permissions, all or none',
        body: bulkEdit,
        response: { 200: bulkResult },
      },
    },
    ({ principal, body }) => permissions.editAll(principal, body),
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
    ({ principal, params }) => permissions.get(principal, params.id),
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
    ({ body }) => decisions.tryOut(body),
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
