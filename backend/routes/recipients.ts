import { idParams } from '../../domain/fields';
import {
  recipient,
  recipientChanges,
  recipientInput,
} from '../../domain/recipient';
import type { Routes } from './routes';
import { addEditableRoutes } from './editable';
import { keepVersions } from '../http/versions';

export const recipientRoutes: Routes = async (
  app,
  { services: { recipients } },
) => {
  await addEditableRoutes(app, {
    path: '/recipients',
    input: recipientChanges,
    newInput: recipientInput,
    entity: recipient,
    readWith: 'administer',
    service: recipients,
  });

  // Only for the route below. The five above keep their own, and a PUT with both would wait for itself.
  keepVersions(app, {
    entity: recipient,
    fields: recipientChanges,
    current: id => recipients.get(id),
  });
  app.post(
    '/recipients/:id/test',
    {
      config: { access: 'administer', costly: true },
      schema: {
        tags: ['recipients'],
        summary: 'Send a test message; the result is in lastDelivery',
        params: idParams,
        response: { 200: recipient },
      },
    },
    ({ params }) => recipients.sendTest(params.id),
  );
};
