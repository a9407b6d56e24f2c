import {
  personExport,
  personPreview,
  personQuery,
  retentionImpact,
  retentionQuery,
} from '../../domain/privacy';
import type { Routes } from './routes';

const config = { access: 'administer', costly: true } as const;

export const privacyRoutes: Routes = async (
  app,
  { services: { people, retention } },
) => {
  app.get(
    '/privacy/retention',
    {
      config,
      schema: {
        summary: 'Count what a retention period would delete',
        querystring: retentionQuery,
        response: { 200: retentionImpact },
      },
    },
    ({ query }) => retention.impact(query.days),
  );

  app.post(
    '/privacy/preview',
    {
      config,
      schema: {
        summary: 'Count what is held about a holder or a credential',
        body: personQuery,
        response: { 200: personPreview },
      },
    },
    ({ body }) => people.preview(body),
  );

  app.post(
    '/privacy/export',
    {
      config,
      schema: {
        summary: 'Export what is held about a holder or a credential',
        body: personQuery,
        response: { 200: personExport },
      },
    },
    ({ principal, body }) => people.export(principal, body),
  );

  app.post(
    '/privacy/erase',
    {
      config,
      schema: {
        summary: 'Erase a holder or a credential, leaving anonymous movements',
        body: personQuery,
        response: { 200: personPreview },
      },
    },
    ({ principal, body }) => people.erase(principal, body),
  );
};
