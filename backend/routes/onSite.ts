import { idParams } from '../../domain/fields';
import { onSiteCount, onSitePage, onSiteQuery } from '../../domain/onSite';
import type { Routes } from './routes';

export const onSiteRoutes: Routes = async (app, { services: { onSite } }) => {
  const config = { access: 'accountForPeople' } as const;

  app.get(
    '/on-site',
    {
      config,
      schema: {
        summary: 'Who is on site, by company and name. Each look is logged',
        querystring: onSiteQuery,
        response: { 200: onSitePage },
      },
    },
    ({ principal, query }) => onSite.list(principal, query),
  );

  app.get(
    '/on-site/count',
    {
      config,
      schema: {
        summary: 'How many are on site',
        response: { 200: onSiteCount },
      },
    },
    () => onSite.count(),
  );

  app.delete(
    '/on-site/:id',
    {
      config,
      schema: { summary: 'Say that somebody has left', params: idParams },
    },
    async ({ principal, params }, reply) => {
      await onSite.markLeft(principal, params.id);
      return reply.code(204).send();
    },
  );
};
