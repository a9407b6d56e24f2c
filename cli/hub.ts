import { hostname } from 'node:os';
import { loadHubFile } from '../hub/config/load';
import type { Log } from '../hub/log';
import { runHub } from '../hub/run';
import { diskStore } from '../hub/store';
import { watchSite } from '../hub/watch';
import { version } from '../package.json';
import { systemClock } from './systemClock';

const log: Log = {
  info: line => console.log(`${new Date().toISOString()} ${line}`),
  warn: line => console.error(`${new Date().toISOString()} ${line}`),
};

export async function hub(
  path: string,
  { check = false }: { check?: boolean } = {},
): Promise<void> {
  const file = loadHubFile(path);
  if (check)
    console.log(
      `${path} is valid. Its inputs and reads follow until Ctrl+C; nothing is switched.`,
    );
  const running = check
    ? await watchSite(file, systemClock, log)
    : await runHub(file, {
        identity: {
          model: 'Barrier Access hub',
          serial: hostname().slice(0, 100),
          firmware: version,
        },
        store: diskStore(
          file.dataDir ?? process.env.STATE_DIRECTORY ?? `${path}.data`,
        ),
        clock: systemClock,
        log,
      });
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, async () => {
      await running.stop();
      process.exit(0);
    });
  }
}
