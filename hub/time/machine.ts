import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { uptime } from 'node:os';
import { SECOND } from '../../domain/time';

const BOOT_ID = '/proc/sys/kernel/random/boot_id';

/** What the hub's computer can say about time. */
export interface Machine {
  /** It changes with each boot. Null where the system has none, so that each start counts as a boot. */
  bootId: string | null;
  uptimeMs(): number;
  /** Whether the date has a good source: a battery clock, or the network. */
  hasGoodClock(): Promise<boolean>;
}

export function thisMachine(batteryClock: boolean): Machine {
  return {
    bootId: existsSync(BOOT_ID) ? readFileSync(BOOT_ID, 'utf8').trim() : null,
    uptimeMs: () => uptime() * SECOND,
    hasGoodClock: async () => batteryClock || isSynchronised(),
  };
}

function isSynchronised(): Promise<boolean> {
  return new Promise(resolve =>
    execFile(
      'timedatectl',
      ['show', '--property=NTPSynchronized', '--value'],
      { timeout: 5 * SECOND },
      (error, output) => resolve(!error && output.trim() === 'yes'),
    ),
  );
}
