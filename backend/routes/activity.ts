import { activityEntry, activityQuery } from '../../domain/activity';
import { pageOf } from '../../domain/fields';
import type { Routes } from './routes';

export const activityRoutes: Routes = async (
  app,
  { services: { activityLog } },
) => {
  app.get(
    '/activity',
    {
      config: { access: 'readHistory' },
      schema: {
        summary: 'List the activity that the role may read, newest first',
        querystring: activityQuery,
        response: { 200: pageOf(activityEntry) },
      },
    },
    ({ principal, query }) => activityLog.list(principal, query),
  );
};
