import type { AddressInfo, Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { SECOND } from '../../domain/time';
import type { Config } from '../config';
import { messageOf, StartupError } from '../startupError';

/** After a restart every hub dials at once. */
const BACKLOG = 4096;
const CLOSE_GRACE_MS = 2 * SECOND;

export interface Listening {
  port: number;
  /** Lets requests under way finish, then drops whoever still holds a connection. */
  close(): Promise<void>;
}

function explain(error: unknown, { host, port }: Config): unknown {
  switch ((error as NodeJS.ErrnoException).code) {
    case 'EADDRINUSE':
      return new StartupError(
        `PORT: ${port} is in use on ${host}. Stop the other program, or choose another port`,
      );
    case 'EACCES':
      return new StartupError(
        `PORT: This user may not listen on ${port}. Choose a port above 1023`,
      );
    default:
      return new StartupError(
        `HOST: Cannot listen on ${host}: ${messageOf(error)}`,
      );
  }
}

export async function listen(
  app: FastifyInstance,
  config: Config,
): Promise<Listening> {
  const sockets = new Set<Socket>();
  app.server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  await app.ready();
  try {
    await app.listen({
      host: config.host,
      port: config.port,
      backlog: BACKLOG,
    });
  } catch (error) {
    throw explain(error, config);
  }

  return {
    port: (app.server.address() as AddressInfo).port,
    async close() {
      const deadline = setTimeout(
        () => sockets.forEach(socket => socket.destroy()),
        CLOSE_GRACE_MS,
      );
      await app.close();
      clearTimeout(deadline);
    },
  };
}
