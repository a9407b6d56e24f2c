// The real hub with its store on disk, on simulated turnstiles, in a process that can be killed.
// It takes tags to present on standard input, and reports on standard output, which a kill cannot swallow.
import { writeSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { systemClock } from '../cli/systemClock';
import {
  dialBackend,
  diskStore,
  SimulatedHub,
  type BackendAddress,
} from '../hub';

const { address, folder, channels } = JSON.parse(process.env.SETUP ?? '') as {
  address: BackendAddress;
  folder: string;
  channels: string[];
};

function report(...words: unknown[]): void {
  writeSync(1, `${words.join(' ')}\n`);
}

const hub = new SimulatedHub({
  clock: systemClock,
  dial: dialBackend(address),
  store: diskStore(folder),
  channels: Object.fromEntries(
    channels.map(channel => [
      channel,
      { type: 'turnstile', travelMs: 0 } as const,
    ]),
  ),
});

for (const [channel, barrier] of hub.barriers) {
  barrier.onWrite = (relay, action) => {
    if (action !== 'off' && relay !== 'night') report('moved', channel);
  };
}

createInterface({ input: process.stdin })
  .on('line', line => {
    const [channel = '', value] = line.split(' ');
    if (channel === 'drained?') {
      if (hub.connected && hub.unreported === 0) report('drained');
      return;
    }
    // The hub writes its disk at the end of the tick.
    void hub
      .present(channel, { method: 'rfid', direction: 'in', value })
      .then(opened => setImmediate(report, 'read', value, opened));
  })
  .on('close', () => process.exit());
report('started');
