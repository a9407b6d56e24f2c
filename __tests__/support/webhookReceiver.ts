import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { createServer as createSecureServer } from 'node:https';
import { text } from 'node:stream/consumers';
import { freePort } from './freePort';

/** Notes each request, and answers with `status`. With null it never answers. Given a certificate, it serves HTTPS. */
export async function webhookReceiver(tls?: { cert: string; key: string }) {
  const port = await freePort();
  const receiver = {
    url: `${tls ? 'https' : 'http'}://127.0.0.1:${port}/hook/long-random-path`,
    status: 204 as number | null,
    requests: [] as {
      path?: string;
      headers: any;
      body: string;
      event: any;
      status: number | null;
    }[],
    taken: () =>
      receiver.requests
        .filter(({ status }) => status === 204)
        .map(({ event }) => event),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  const server = tls
    ? createSecureServer({
        cert: readFileSync(tls.cert),
        key: readFileSync(tls.key),
      })
    : createServer();
  server.on('request', async (request, response) => {
    const body = await text(request);
    const { status } = receiver;
    const { url: path, headers } = request;
    const event = JSON.parse(body);
    receiver.requests.push({ path, headers, body, event, status });
    if (status)
      response.writeHead(status, { location: '/moved' }).end('inner page');
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return receiver;
}
