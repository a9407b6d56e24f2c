import { setTimeout as sleep } from 'node:timers/promises';
import type { ApiClient } from '../__tests__/support/apiClient';
import { serve } from '../__tests__/support/command';
import { freePort } from '../__tests__/support/freePort';
import { emptyStorage } from '../__tests__/support/storage';
import type { Page } from '../domain/fields';

export type Backend = ReturnType<typeof serve>;

/** What a fault measured, by name. A fault that finds something wrong throws. */
export type Findings = Record<string, number>;

/** A backend in its own process, which keeps its port and data when it is killed. */
export interface Rig {
  url: string;
  ca: string;
  dataDir: string;
  admin: ApiClient & { token: string };
  backend: Backend;
  killAndRestart(): Promise<void>;
  /** A controller with a turnstile for each channel. */
  addHub(
    channels: readonly string[],
  ): Promise<{ key: string; ids: Map<string, string> }>;
  permit(tag: string, barrierId: string): Promise<{ id: string }>;
  all<Item>(list: string): Promise<Item[]>;
  /** Runs when the fault is over, however it ends. */
  atEnd(undo: () => unknown): void;
}

export async function withRig(
  commandFile: string,
  fault: (rig: Rig) => Promise<Findings>,
  serverUrl?: string,
): Promise<Findings> {
  const storage = await emptyStorage(serverUrl);
  const env = { ...storage.env, PORT: String(await freePort()) };
  let backend = serve(commandFile, env);
  const undos: (() => unknown)[] = [storage.remove, () => backend.kill()];
  try {
    const { url, ca, signIn } = await backend.ready();
    const admin = await signIn();
    return await fault({
      url,
      ca,
      admin,
      dataDir: storage.dataDir,
      get backend() {
        return backend;
      },
      atEnd: undo => void undos.push(undo),
      async killAndRestart() {
        await backend.kill();
        backend = serve(commandFile, env);
        await backend.ready();
      },
      async addHub(channels) {
        const { id: controllerId, key } = await admin.ok.post('/controllers', {
          name: `Hub at ${channels[0]}`,
        });
        const ids = new Map<string, string>();
        for (const channel of channels) {
          const barrier = await admin.ok.post('/barriers', {
            controllerId,
            channel,
            // Barriers need names of their own, and a crowd of hubs all have the channel "gate".
            name: channel === 'gate' ? `gate of ${controllerId}` : channel,
            type: 'turnstile',
            lat: 53.5,
            lng: 10,
          });
          ids.set(channel, barrier.id);
        }
        return { key, ids };
      },
      permit: (value, barrierId) =>
        admin.ok.post('/permissions', {
          holderName: `Tag ${value}`,
          holderKind: 'person',
          credentials: [{ method: 'rfid', value }],
          targets: [barrierId],
          validFrom: '2020-01-01T00:00:00Z',
        }),
      async all<Item>(list: string) {
        const items: Item[] = [];
        for (let cursor: string | null = ''; cursor !== null;) {
          const page: Page<Item> = await admin.ok.get(
            `${list}?limit=500${cursor && `&cursor=${encodeURIComponent(cursor)}`}`,
          );
          items.push(...page.items);
          cursor = page.next;
        }
        return items;
      },
    });
  } finally {
    for (const undo of undos.reverse()) await undo();
  }
}

export async function until(
  what: string,
  holds: () => unknown,
  timeoutMs = 60_000,
): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  while (!(await holds())) {
    if (performance.now() > deadline)
      throw new Error(`Waited in vain until ${what}`);
    await sleep(25);
  }
}
