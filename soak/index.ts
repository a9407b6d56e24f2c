// npm run soak -- [--kills 200] [--hubs 1000] [--seed 1] [--only kills]
import { parseArgs } from 'node:util';
import { bundle } from '../__tests__/support/command';
import { deafClient, noisyHub, reconnectStorm } from './crowd';
import { fullDisk } from './fullDisk';
import { killUnderTraffic } from './kills';
import { outages } from './outages';
import { withRig, type Findings } from './rig';
import { stalledLink } from './stalledLink';

const { values } = parseArgs({
  options: {
    kills: { type: 'string', default: '200' },
    hubs: { type: 'string', default: '1000' },
    seed: { type: 'string', default: '1' },
    only: { type: 'string' },
  },
});

function whole(option: 'kills' | 'hubs' | 'seed'): number {
  if (/^\d+$/.test(values[option])) return Number(values[option]);
  console.error(`--${option} takes a whole number`);
  return process.exit(1);
}

async function main(): Promise<void> {
  const [kills, hubs, seed] = [whole('kills'), whole('hubs'), whole('seed')];
  const [command, hub] = [bundle(), bundle('soak/hubProcess.ts')];
  const killing = { hubFile: hub.file, kills, seed };
  const faults: Record<string, () => Promise<Findings>> = {
    kills: () => withRig(command.file, rig => killUnderTraffic(rig, killing)),
    outages: () => withRig(command.file, rig => outages(rig, killing)),
    // Always on SQLite, where it is the backend that writes the disk.
    'full-disk': () => withRig(command.file, fullDisk, ''),
    'stalled-link': () => withRig(command.file, stalledLink),
    'deaf-client': () => withRig(command.file, deafClient),
    'noisy-hub': () => withRig(command.file, noisyHub),
    reconnect: () => withRig(command.file, rig => reconnectStorm(rig, hubs)),
  };

  for (const name of values.only?.split(',') ?? Object.keys(faults)) {
    try {
      const fault = faults[name];
      if (!fault)
        throw new Error(`--only takes ${Object.keys(faults).join(', ')}`);
      const findings = Object.entries(await fault());
      console.log(`passed  ${name}`);
      for (const [measure, value] of findings)
        console.log(`          ${measure}: ${value}`);
    } catch (error) {
      console.error(`FAILED  ${name}\n`, error);
      process.exitCode = 1;
    }
  }
  command.remove();
  hub.remove();
}

void main();
