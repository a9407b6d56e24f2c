import { errorBody } from '../../domain/fields';
import {
  IMPORT_LIMITS,
  importProgress,
  importQuery,
  importResult,
  permissionExportQuery,
} from '../../domain/permissionImport';
import { sendFile } from '../export/download';
import { takeFilesAsBodies } from '../http/fileBodies';
import type { Routes } from './routes';

export const permissionFileRoutes: Routes = async (
  app,
  { services: { permissionImports, permissionExports } },
) => {
  takeFilesAsBodies(app);

  app.post(
    '/permissions/import',
    {
      config: { access: 'managePermissions', costly: true },
      bodyLimit: IMPORT_LIMITS.bytes,
      schema: {
        summary:
          'Create and change permissions from the CSV or XLSX file in the body',
        querystring: importQuery,
        response: {
          200: importResult,
          400: errorBody.extend(importResult.partial().shape),
        },
      },
    },
    async ({ principal, query, body }, reply) => {
      const file = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
      const result = await permissionImports.run(principal, file, query);
      if (result.problems.length === 0 || query.skipProblems) return result;
      return reply.code(400).send({
        code: 'import_problems',
        message: 'Nothing was saved. Mend the problems, or set skipProblems',
        ...result,
      });
    },
  );

  app.get(
    '/permissions/import/progress',
    {
      config: { access: 'managePermissions' },
      schema: {
        summary: 'Read how far your own import is',
        response: { 200: importProgress },
      },
    },
    ({ principal }) => permissionImports.progress(principal),
  );

  app.get(
    '/permissions/export',
    {
      config: { access: 'readSensitive', costly: true },
      schema: {
        summary: 'Export permissions as CSV, without PINs and QR codes',
        querystring: permissionExportQuery,
      },
    },
    async ({ principal, query }, reply) => {
      const { name, body } = await permissionExports.csv(principal, query);
      return sendFile(reply, name, 'csv', body);
    },
  );
};
