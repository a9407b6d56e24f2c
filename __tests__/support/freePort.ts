import { randomInt } from 'node:crypto';
import { createServer, type Server } from 'node:net';

/** Below the ports that the system hands out by itself, to outgoing connections and to `PORT=0`. */
const FIRST_PORT = 21_000;
const PORTS = 10_000;

function occupy(port: number) {
  return new Promise<Server | null>((resolve, reject) => {
    const server = createServer()
      .once('error', (error: NodeJS.ErrnoException) =>
        error.code === 'EADDRINUSE' ? resolve(null) : reject(error),
      )
      .listen(port, '127.0.0.1', () => resolve(server.unref()));
  });
}

/**
 * A port that stays this process's own, also while the server on it restarts.
 * The process holds a second port, `PORTS` lower, which tells the tests that run beside it to pass this one by.
 */
export async function freePort() {
  for (;;) {
    const port = FIRST_PORT + randomInt(PORTS);
    const trial = (await occupy(port - PORTS)) && (await occupy(port));
    if (!trial) continue;
    await new Promise(resolve => trial.close(resolve));
    return port;
  }
}
