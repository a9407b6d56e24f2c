import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { schedule, scheduleInput } from '../../domain/schedule';
import type { Services } from '../services';
import { editableRoutes } from './editable';

export const scheduleRoutes: FastifyPluginAsyncZod<{
  services: Services;
}> = async (app, { services }) => {
  const { timezone, windows, exceptions } = scheduleInput.shape;
  await app.register(
    editableRoutes({
      path: '/schedules',
      input: scheduleInput,
      newInput: scheduleInput.extend({
        timezone: timezone
          .optional()
          .transform(given => given ?? services.settings.current().timezone),
        windows: windows.default([]),
        exceptions: exceptions.default([]),
      }),
      entity: schedule,
      service: services.schedules,
    }),
  );
};
