import { settings, settingsInput } from '../../domain/settings';
import { keepVersions } from '../http/versions';
import type { Routes } from './routes';

export const settingsRoutes: Routes = async (app, { services }) => {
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
