import { isSecret } from '../domain/access/credentials';
import type { Clock } from '../domain/clock';
import type { HubFile } from './config/schema';
import { causeOf, type Log } from './log';
import type { Presenter } from './readers/intake';
import type { Signal } from './signal';
import { Site } from './site';

type Shown = Pick<Signal<boolean | number | string>, 'value'> & {
  watch(watcher: () => void): unknown;
};

function wordFor(value: Shown['value']): string {
  if (typeof value === 'boolean') return value ? 'on' : 'off';
  return value === null ? 'unreadable' : String(value);
}

/** Shows a hub file's inputs and reads as they come. No control logic runs, so nothing can switch. */
export async function watchSite(
  file: HubFile,
  clock: Clock,
  log: Log,
): Promise<{ stop(): void }> {
  const presenter: Presenter = {
    now: () => clock.now(),
    timezone: () => null,
    async present(channel, { method, direction, value, vehicleClass }) {
      const shown =
        value && isSecret(method)
          ? `(${value.length} characters)`
          : value && JSON.stringify(value);
      log.info(
        [`${channel} read:`, method, direction, shown, vehicleClass]
          .filter(Boolean)
          .join(' '),
      );
      return false;
    },
    attach: (channel, _, { length }) =>
      log.info(`${channel} picture: ${Math.ceil(length / 1000)} kB`),
  };
  const site = new Site(file, presenter, clock, log);
  await site.readers.hook?.start().catch(error => log.warn(causeOf(error)));
  await site.start();

  for (const [
    channel,
    { inputs, position, sensors, relays, outputs, troubles },
  ] of site.wirings) {
    const states = [...Object.entries(relays), ...outputs].map(
      ([name, { state }]) => [`relay ${name}`, state] as const,
    );
    const signals: (readonly [string, Shown | undefined])[] = [
      ...Object.entries({ ...inputs, position, ...sensors }),
      ...states,
    ];
    for (const [name, signal] of signals) {
      const show = (): unknown =>
        signal && log.info(`${channel} ${name}: ${wordFor(signal.value)}`);
      signal?.watch(show);
      show();
    }
    for (const trouble of troubles) {
      const show = (): unknown =>
        trouble.value && log.warn(`${channel} fault: ${trouble.value}`);
      trouble.watch(show);
      show();
    }
  }
  return site;
}
