import { join } from 'node:path';
import { parseConfig, readEnvironment, type Config } from '../backend/config';
import { caFile } from '../backend/tls/certificates';
import { runSite, type RunningSite, type RunOptions } from './runSite';
import { DEMO_PASSWORD, DEMO_USERS, emailOf } from './seed';
import { logisticsPark } from './sites/logisticsPark';
import { waterworks } from './sites/waterworks';

/** Only these settings reach the demo: its passwords are public, so it must never touch a real database, mail server or network. */
function demoConfig(): Config {
  const {
    PORT,
    DATA_DIR,
    GOOGLE_MAPS_API_KEY,
    LOG_LEVEL = 'error',
  } = readEnvironment();
  const config = parseConfig({
    PORT,
    DATA_DIR,
    GOOGLE_MAPS_API_KEY,
    LOG_LEVEL,
    ADMIN_EMAIL: emailOf('admin'),
    ADMIN_PASSWORD: DEMO_PASSWORD,
    MAIL_FROM: 'alerts@example.org',
  });
  const dataDir = join(config.dataDir, 'demo');
  return { ...config, dataDir, tlsDir: join(dataDir, 'tls') };
}

function welcome(sites: RunningSite[], config: Config): string {
  const addresses = sites.map(
    ({ site, url }) => `  ${site.name} (${site.kind})
    Console    ${url}/app/
    Simulator  ${url}/simulator/`,
  );
  return `
The demo is running. Its barriers are simulated; all else is the real product.

${addresses.join('\n')}

Open a console, choose "Add instance" and sign in. Both sites have these users:

${Object.keys(DEMO_USERS)
  .map(role => `  ${emailOf(role)}`)
  .join('\n')}
  Password: ${DEMO_PASSWORD}

Your browser will warn about the certificate. Accept it once at each site's address,
or import this authority, which can vouch only for this computer:

  ${caFile(config)}

Press Ctrl+C to stop.`;
}

export async function demo(options: Omit<RunOptions, 'config'>): Promise<void> {
  const config = demoConfig();
  const sites: RunningSite[] = [];
  for (const [index, site] of [logisticsPark, waterworks].entries()) {
    console.log(`Starting ${site.name}.`);
    const dataDir = join(config.dataDir, site.folder);
    const port = config.port === 0 ? 0 : config.port + index;
    sites.push(
      await runSite(site, {
        config: { ...config, dataDir, port },
        ...options,
      }),
    );
  }

  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => {
      void Promise.all(sites.map(site => site.stop())).then(() =>
        process.exit(0),
      );
    });
  }
  console.log(welcome(sites, config));
}
