import { idParams } from '../../domain/fields';
import {
  movementChoices,
  movementDetail,
  movementExportQuery,
  movementPage,
  movementQuery,
} from '../../domain/movement';
import { sendFile } from '../export/download';
import type { Routes } from './routes';

export const movementRoutes: Routes = async (
  app,
  { services: { movements, movementExport } },
) => {
  const config = { access: 'readHistory' } as const;

  app.get(
    '/movements',
    {
      config,
      schema: {
        summary: 'List movements, newest first',
        querystring: movementQuery,
        response: { 200: movementPage },
      },
    },
    ({ principal, query }) => movements.list(principal, query),
  );

  app.get(
    '/movements/choices',
    {
      config,
      schema: {
        summary:
          'List the deleted barriers and the companies that movements can be filtered by',
        response: { 200: movementChoices },
      },
    },
    () => movements.choices(),
  );

  app.get(
    '/movements/export',
    {
      config: { ...config, costly: true },
      schema: {
        summary: 'Export movements as CSV or PDF',
        querystring: movementExportQuery,
      },
    },
    async ({ principal, query }, reply) => {
      const { name, body } = await movementExport.create(principal, query);
      return sendFile(reply, name, query.format, body);
    },
  );

  app.get(
    '/movements/:id',
    {
      config,
      schema: {
        summary: 'Read a movement, with every check of its decision',
        params: idParams,
        response: { 200: movementDetail },
      },
    },
    ({ principal, params }) => movements.get(principal, params.id),
  );
};
