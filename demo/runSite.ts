import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { startBackend, type Backend } from '../backend';
import type { Config } from '../backend/config';
import { lockFolder } from '../backend/database/drivers/sqlite';
import { writePrivateFile } from '../backend/files';
import type { Clock } from '../domain/clock';
import { Hardware } from './hardware';
import { addVisitors } from './holders';
import { startInbox } from './inbox';
import type { HubKeys } from './layOut';
import { LiveLink } from './liveLink';
import { sampleCredentials } from './samples';
import { seed } from './seed';
import { simulator, type Simulation } from './simulator';
import type { SampleSite } from './sites/sampleSite';
import { Traffic } from './traffic';

export interface RunOptions {
  clock: Clock;
  config: Config;
  consoleDir: string;
  simulatorDir: string;
  /** Start again from the sample data. */
  reset?: boolean;
}

export interface RunningSite {
  site: SampleSite;
  url: string;
  stop(): Promise<void>;
}

/** Throws if a demo is running on the folder. */
function discard(dataDir: string): void {
  if (!existsSync(dataDir)) return;
  lockFolder(dataDir).close();
  rmSync(dataDir, { recursive: true });
}

/** One sample site: its backend, its hubs, its traffic and its simulator. */
export async function runSite(
  site: SampleSite,
  { config, clock, consoleDir, simulatorDir, reset }: RunOptions,
): Promise<RunningSite> {
  // Written last, so a folder without it holds a seeding that was cut short.
  const keysFile = join(config.dataDir, 'hub-keys.json');
  const seeded = !reset && existsSync(keysFile);
  if (!seeded) discard(config.dataDir);

  const inbox = await startInbox();
  const hardware = new Hardware(clock);
  const traffic = new Traffic(site, hardware);
  const simulation: Simulation = {
    siteName: site.name,
    hardware,
    traffic,
    liveLink: new LiveLink(),
    messages: inbox.messages,
    samples: () => sampleCredentials(backend.services.permissions, site),
  };
  const backend: Backend = await startBackend({
    config: { ...config, smtpUrl: inbox.smtpUrl, smsUrl: inbox.smsUrl },
    clock,
    consoleDir,
    extend(app) {
      simulation.liveLink.watch(app);
      app.register(simulator, { simulation, pageDir: simulatorDir });
    },
  });

  if (seeded) await addVisitors(backend, site);
  else writePrivateFile(keysFile, JSON.stringify(await seed(backend, site)));
  hardware.connect(
    site,
    JSON.parse(readFileSync(keysFile, 'utf8')) as HubKeys,
    backend,
  );
  traffic.start();

  return {
    site,
    url: backend.url,
    async stop() {
      traffic.stop();
      await hardware.stop();
      await backend.stop();
      await inbox.stop();
    },
  };
}
