import { readFileSync } from 'node:fs';
import type { Clock } from '../domain/clock';
import type { HubFile } from './config/schema';
import { Hub, type Identity } from './hub';
import { dialBackend } from './link/dial';
import type { Log } from './log';
import { uploadToBackend } from './pictures/upload';
import type { Presenter } from './readers/intake';
import { Site } from './site';
import type { Store } from './store';
import { thisMachine } from './time/machine';

export interface RunOptions {
  identity: Identity;
  store: Store;
  clock: Clock;
  log: Log;
}

export interface RunningHub {
  hub: Hub;
  /** Where the hook listens, if the file has one. */
  hookPort: number | undefined;
  stop(): Promise<void>;
}

/** Runs a hub file: its devices, its readers, and the hub between them and the backend. */
export async function runHub(
  file: HubFile,
  { identity, store, clock, log }: RunOptions,
): Promise<RunningHub> {
  const backend = {
    url: file.backend,
    key: file.key,
    ca: file.caFile && readFileSync(file.caFile),
  };
  let hub: Hub | undefined;
  const presenter: Presenter = {
    now: () => hub?.now() ?? null,
    timezone: () => hub?.timezone() ?? null,
    present: async (channel, read) =>
      (await hub?.present(channel, read)) ?? false,
    attach: (channel, value, picture) =>
      hub?.pictures.attach(channel, value, picture),
  };
  const site = new Site(file, presenter, clock, log);
  const stop = async (): Promise<void> => {
    await hub?.stop();
    site.stop();
    store.close();
  };
  try {
    await site.readers.hook?.start();
    await site.start();
    hub = new Hub({
      identity,
      wirings: site.wirings,
      machine: thisMachine(file.batteryClock),
      clock,
      store,
      dial: dialBackend(backend),
      upload: uploadToBackend(backend),
      log,
    });
    site.renewHolds();
    return { hub, hookPort: site.readers.hook?.port, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
