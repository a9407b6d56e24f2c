import { startBackend } from '../backend';
import { loadConfig } from '../backend/config';
import { caFile } from '../backend/tls/certificates';

import { systemClock } from './systemClock';

export async function serve(consoleDir: string): Promise<void> {
  const config = loadConfig();
  const backend = await startBackend({
    config,
    consoleDir,
    clock: systemClock,
    tell: console.log,
    onLost(error) {
      // No orderly stop: a standby may be about to take over, and nothing can be committed any more.
      console.error(
        `Stopped, because the connection to PostgreSQL was lost: ${error.message}`,
      );
      process.exit(1);
    },
  });

  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => void backend.stop().then(() => process.exit(0)));
  }
  console.log(`Console: ${new URL('/app/', config.publicUrl ?? backend.url)}`);
  if (backend.ca)
    console.log(`Certificate for hubs and phones to trust: ${caFile(config)}`);
}
