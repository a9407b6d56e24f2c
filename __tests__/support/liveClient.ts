import { MessageSocket } from './messageSocket';

/** A console on `/events`, once its snapshot has come. */
export async function liveClient(
  backend: { url: string; ca?: string },
  token: string,
) {
  const client = await new MessageSocket(
    MessageSocket.dial(backend, '/events'),
  ).opened();
  client.send({ type: 'auth', token });
  return Object.assign(client, { snapshot: await client.next('snapshot') });
}
