import type {} from '@fastify/websocket';
import type { FastifyPluginAsync } from 'fastify';
import type { Context } from '../context';
import type { Services } from '../services';
import { controllerOf } from './controllerOf';
import { HubSession } from './hubSession';
import { LiveClients } from './liveClients';

/** Both links check their own credentials: a controller key, or a token in the first message. */
export const links: FastifyPluginAsync<{
  context: Context;
  services: Services;
}> = async (app, { context, services }) => {
  const options = {
    websocket: true,
    config: { access: 'public' },
    schema: { hide: true },
  } as const;

  const liveClients = new LiveClients(context, services);
  app.addHook('onClose', async () => liveClients.stop());
  app.get('/events', options, socket => liveClients.accept(socket));

  // A message that has arrived is stored before the database closes.
  const hubSessions = new Set<Promise<unknown>>();
  app.addHook('onClose', () => Promise.all(hubSessions));

  const { connections } = services;
  app.get(
    '/hub',
    {
      ...options,
      onRequest: async request => void controllerOf(request, connections),
    },
    (socket, request) => {
      const session = new HubSession(
        context,
        services,
        controllerOf(request, connections),
        socket,
      );
      socket.on('message', (data: Buffer) => session.receive(data.toString()));
      const ended: Promise<unknown> = new Promise(resolve =>
        socket.on('close', () => resolve(session.closed())),
      ).then(() => hubSessions.delete(ended));
      hubSessions.add(ended);
    },
  );
};
