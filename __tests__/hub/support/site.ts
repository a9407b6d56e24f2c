import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { parse, stringify } from 'yaml';
import { systemClock } from '../../../cli/systemClock';
import { memoryStore } from '../../../hub';
import { parseHubFile } from '../../../hub/config/load';
import { runHub } from '../../../hub/run';
import { startTestBackend } from '../../support/backend';

export const SECRET = 'a-secret-for-the-tests';
export const EXAMPLES = join(__dirname, '../../../examples');

export const soon = <Value>(look: () => Value) =>
  expect.poll(look, { interval: 20, timeout: 10_000 });

export function example(name: string) {
  return parse(readFileSync(join(EXAMPLES, name), 'utf8'));
}

/** The real backend with a barrier for each channel of a hub file, and that file as text. */
export async function backendFor(
  content: any,
  setups: Record<string, object> = {},
) {
  const backend = await startTestBackend();
  const { admin, operator } = backend;
  const controller = await admin.ok.post('/controllers', { name: 'Hub 1' });
  const ids: Record<string, string> = {};
  for (const [channel, { type = 'barrier' }] of Object.entries<any>(
    content.channels,
  )) {
    const setup = {
      controllerId: controller.id,
      channel,
      name: channel,
      type,
      lat: 53.5,
      lng: 10,
      ...setups[channel],
    };
    ids[channel] = (await admin.ok.post('/barriers', setup)).id;
  }
  const hook = content.hook && {
    ...content.hook,
    host: '127.0.0.1',
    port: 0,
    secret: SECRET,
  };
  const text = stringify({
    ...content,
    backend: backend.url,
    key: controller.key,
    caFile: backend.caFile,
    hook,
  });
  expect(text, 'tests reach loopback only').not.toContain('192.0.2.');
  onTestFinished(() => backend.stop());

  const movements = async () =>
    (await admin.ok.get('/movements')).items.reverse();
  return {
    backend,
    text,
    ids,
    movements,
    rows: async () =>
      (await movements()).map((row: any) => `${row.method} ${row.reasonCode}`),
    barrier: (channel: string) => admin.ok.get(`/barriers/${ids[channel]}`),
    permit: (credentials: Record<string, string | undefined>, extra = {}) =>
      admin.ok.post('/permissions', {
        holderName: 'Delivery van 4',
        holderKind: 'vehicle',
        credentials: Object.entries(credentials).map(([method, value]) => ({
          method,
          value,
        })),
        targets: Object.values(ids),
        validFrom: '2020-01-01T00:00:00Z',
        ...extra,
      }),
    /** `done`, or the reason. */
    async command(channel: string, action: string, extra = {}) {
      const { id } = await operator.ok.post('/commands', {
        action,
        barrierId: ids[channel],
        ...extra,
      });
      const look = () => operator.ok.get(`/commands/${id}`);
      await soon(async () => (await look()).status).not.toBe('pending');
      const { status, reason } = await look();
      return reason ?? status;
    },
  };
}

/** The same, with the hub running on that file in this process. */
export async function siteFrom(
  content: any,
  setups: Record<string, object> = {},
) {
  const site = await backendFor(content, setups);
  const logs: string[] = [];
  const running = await runHub(parseHubFile(site.text, 'site.yaml'), {
    identity: { model: 'Test hub', serial: '1', firmware: '1' },
    store: memoryStore(),
    clock: systemClock,
    log: { info: line => logs.push(line), warn: line => logs.push(line) },
  });
  onTestFinished(() => running.stop());
  await soon(() => running.hub.connected).toBe(true);
  const hookUrl = `http://127.0.0.1:${running.hookPort}`;
  return {
    ...site,
    running,
    logs,
    hookUrl,
    async post(path: string, body?: string | FormData | URLSearchParams) {
      const headers = { authorization: `Token ${SECRET}` };
      return (
        await fetch(hookUrl + path, {
          method: body ? 'POST' : 'GET',
          body,
          headers,
        })
      ).status;
    },
  };
}
