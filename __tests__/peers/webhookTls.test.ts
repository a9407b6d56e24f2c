import { Webhook } from 'standardwebhooks';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '../hub/support/folder';
import { bundle, serve } from '../support/command';
import { webhookReceiver } from '../support/webhookReceiver';
import { certificateFor } from './support/privateCa';

// Node reads NODE_EXTRA_CA_CERTS only as it starts, so the backend runs in a process of its own.
const command = bundle();
afterAll(command.remove);

test("events reach an HTTPS receiver under the customer's own CA, but only by the name in its certificate", async () => {
  const tls = certificateFor('localhost');
  const receiver = await webhookReceiver(tls);
  onTestFinished(receiver.close);
  const backend = serve(command.file, {
    DATA_DIR: scratchFolder(),
    NODE_EXTRA_CA_CERTS: tls.ca,
  });
  onTestFinished(async () => void (await backend.kill()));
  const { ok } = await (await backend.ready()).signIn();
  const { id, secret } = await ok.post('/webhooks', {
    name: 'Security log',
    url: receiver.url,
    events: ['barrier'],
  });

  expect(await ok.post(`/webhooks/${id}/test`)).toMatchObject({
    outcome: 'unreachable',
    errorCode: 'ERR_TLS_CERT_ALTNAME_INVALID',
  });
  expect(receiver.requests).toEqual([]);

  const url = receiver.url.replace('127.0.0.1', 'localhost');
  await ok.put(`/webhooks/${id}`, { url });
  const controller = await ok.post('/controllers', { name: 'Hub 1' });
  const barrier = await ok.post('/barriers', {
    controllerId: controller.id,
    channel: 'north',
    name: 'North gate',
    type: 'barrier',
    lat: 53.54,
    lng: 9.98,
  });
  await expect
    .poll(() => ok.get(`/webhooks/${id}`), { timeout: 30_000 })
    .toMatchObject({ waiting: 0, lastResult: { outcome: 'delivered' } });
  const { body, headers } = receiver.requests[0]!;
  expect(new Webhook(secret).verify(body, headers)).toMatchObject({
    type: 'barrier.changed',
    data: { id: barrier.id, state: 'offline' },
  });
}, 120_000);
