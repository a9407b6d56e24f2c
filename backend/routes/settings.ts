import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { settings, settingsInput } from '../../domain/settings';
import { keepVersions } from '../http/versions';
import type { Services } from '../services';

export const settingsRoutes: FastifyPluginAsyncZod<{
  services: Services;
}> = async (app, { services }) => {
  const response = { 200: settings };

  keepVersions(app, {
    entity: settings,
    fields: settingsInput,
    current: () => services.settings.current(),
  });

  app.get(
    '/settings',
    { config: { access: 'readSite' }, schema: { response } },
    async () => services.settings.current(),
  );

  app.put(
    '/settings',
    {
      config: { access: 'administer' },
      schema: { body: settingsInput.partial(), response },
    },
    ({ principal, body }) => services.settings.update(principal, body),
  );
};
