import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { group, groupInput } from '../../domain/group';
import type { Services } from '../services';
import { editableRoutes } from './editable';

export const groupRoutes: FastifyPluginAsyncZod<{
  services: Services;
}> = async (app, { services }) => {
  await app.register(
    editableRoutes({
      path: '/groups',
      input: groupInput,
      newInput: groupInput.extend({
        barrierIds: groupInput.shape.barrierIds.default([]),
      }),
      whole: true,
      entity: group,
      service: services.groups,
    }),
  );
};
