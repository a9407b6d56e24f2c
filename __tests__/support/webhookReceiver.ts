import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { freePort } from './freePort';

/** Notes each request, and answers with `status`. With null it never answers. */
export async function webhookReceiver() {
  const port = await freePort();
  const receiver = {
    url: `http://127.0.0.1:${port}/hook/long-random-path`,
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
  const server = createServer(async (request, response) => {
    const body = await text(request);
    const { status } = receiver;
    const { url: path, headers } = request;
    const event = JSON.parse(body);
    receiver.requests.push({ path, headers, body, event, status });
    if (status)
      response.writeHead(status, { location: '/moved' }).end('inner page');
  }).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return receiver;
}
