import {
  alert,
  alertFor,
  alertQuery,
  alertSummary,
  breakIn,
} from '../../domain/alert';
import { idParams, pageOf } from '../../domain/fields';
import type { Routes } from './routes';

const config = { access: 'handleAlerts' } as const;

export const alertRoutes: Routes = async (app, { services: { alerts } }) => {
  app.get(
    '/alerts',
    {
      config,
      schema: {
        summary:
          'List alerts: newest first, or with archived=false worst first',
        querystring: alertQuery,
        response: { 200: pageOf(alert) },
      },
    },
    async ({ principal, query }) => {
      const { items, next } = await alerts.list.page(query);
      return { items: items.map(each => alertFor(principal, each)), next };
    },
  );

  app.get(
    '/alerts/summary',
    {
      config,
      schema: {
        summary: 'Count the alerts that nobody has acknowledged',
        response: { 200: alertSummary },
      },
    },
    () => alerts.list.summary(),
  );

  app.get(
    '/break-ins',
    {
      config: { access: 'readSite' },
      schema: {
        summary: 'List the forced openings that nobody has acknowledged',
        response: { 200: pageOf(breakIn) },
      },
    },
    () => ({ items: alerts.list.breakIns(), next: null }),
  );

  app.post(
    '/alerts/:id/ack',
    {
      config,
      schema: {
        summary: 'Acknowledge an alert',
        params: idParams,
        response: { 200: alert },
      },
    },
    async ({ principal, params }) =>
      alertFor(principal, await alerts.acknowledge(principal, params.id)),
  );
};
