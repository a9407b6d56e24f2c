import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { schedule, scheduleInput } from '../../domain/schedule';
import type { Services } from '../services';
import { editableRoutes } from './editable';

export const scheduleRoutes: FastifyPluginAsyncZod<{
  services: Services;
}> = async (app, { services }) => {
  await app.register(
    editableRoutes({
      path: '/schedules',
      input: scheduleInput,
      entity: schedule,
      service: services.schedules,
    }),
  );
};
