import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { profile, profileInput } from '../../domain/profile';
import type { Services } from '../services';
import { editableRoutes } from './editable';

export const profileRoutes: FastifyPluginAsyncZod<{
  services: Services;
}> = async (app, { services }) => {
  await app.register(
    editableRoutes({
      path: '/profiles',
      input: profileInput,
      entity: profile,
      service: services.profiles,
      readWith: 'readPermissions',
      editWith: 'managePermissions',
    }),
  );
};
