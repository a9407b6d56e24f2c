import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import {
  holiday,
  holidayInput,
  holidayRegion,
  holidayRegionInput,
} from '../../domain/holiday';
import { keepVersions } from '../http/versions';
import type { Services } from '../services';
import { addEditableRoutes } from './editable';
import type { Routes } from './routes';

export const holidayRoutes: Routes = async (
  app,
  { services: { holidays } },
) => {
  await addEditableRoutes(app, {
    path: '/holidays',
    input: holidayInput,
    entity: holiday,
    service: holidays,
  });

  await app.register(regionRoutes, { holidays });
};

const regionRoutes: FastifyPluginAsyncZod<Pick<Services, 'holidays'>> = async (
  app,
  { holidays },
) => {
  keepVersions(app, {
    entity: holidayRegion,
    fields: holidayRegionInput,
    current: () => holidays.region(),
  });

  app.get(
    '/holidays/region',
    {
      config: { access: 'readSite' },
      schema: {
        summary: "Read the calendar's region, and those that the country has",
        response: { 200: holidayRegion },
      },
    },
    () => holidays.region(),
  );

  app.put(
    '/holidays/region',
    {
      config: { access: 'administer' },
      schema: {
        summary: "Fill the calendar with a region's public holidays",
        body: holidayRegionInput,
        response: { 200: holidayRegion },
      },
    },
    ({ principal, body }) => holidays.setRegion(principal, body.region),
  );
};
