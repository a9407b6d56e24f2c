import { z } from 'zod';
import { Refusal } from '../refusal';
import type { Routes } from './routes';

const HEALTHY = { product: 'barrier-access', status: 'ok', database: 'ok' };
const health = z.object({
  product: z.string(),
  status: z.string(),
  database: z.string(),
});

export const healthRoutes: Routes = async (app, { services }) => {
  app.get(
    '/health',
    { config: { access: 'public' }, schema: { response: { 200: health } } },
    async () => {
      if (await services.health.databaseWorks()) return HEALTHY;
      throw new Refusal(
        503,
        'database_unavailable',
        'The database cannot be written',
      );
    },
  );
};
