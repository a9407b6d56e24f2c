import {
  stats,
  statsExportQuery,
  statsFileName,
  statsQuery,
} from '../../domain/stats';
import { sendFile } from '../export/download';
import type { Routes } from './routes';

const config = { access: 'readHistory' } as const;

export const statsRoutes: Routes = async (app, { services }) => {
  app.get(
    '/stats',
    {
      config,
      schema: {
        summary: 'Count movements and faults by day or hour',
        querystring: statsQuery,
        response: { 200: stats },
      },
    },
    ({ query }) => services.stats.read(query),
  );

  app.get(
    '/stats/export',
    {
      config: { ...config, costly: true },
      schema: {
        summary: 'Export the statistics as CSV or PDF',
        querystring: statsExportQuery,
      },
    },
    async ({ principal, query }, reply) => {
      const file = await services.stats.export(principal, query);
      return sendFile(reply, statsFileName(query), query.format, file);
    },
  );
};
