import type { Clock } from '../../domain/clock';
import type { Device } from '../drivers/device';
import { MqttDevice } from '../drivers/mqtt';
import type { Log } from '../log';
import type { Signal } from '../signal';
import { Frigate } from './frigate';
import { Hook } from './hook';
import { Intake, type Presenter } from './intake';
import { LineReader } from './lineReader';
import { sightingsIn } from './message';
import { callsIn } from './phone';
import type { HookSettings, ReaderSettings } from './settings';
import { Unreadable, type Sighting } from './sighting';
import { decodeTag } from './tagFormat';

export interface ReadersOptions {
  readers: Record<string, ReaderSettings>;
  hook: HookSettings | undefined;
  devices: ReadonlyMap<string, Device>;
  presenter: Presenter;
  clock: Clock;
  log: Log;
}

/** Joins each reader in the hub file to its source and to the intake. */
export class Readers {
  readonly hook: Hook | undefined;
  readonly lines: LineReader[] = [];
  /** Each reader's connection, by the channel that it serves. */
  readonly troubles: { channel: string; trouble: Signal<string> }[] = [];
  private readonly intake: Intake;

  constructor(private readonly options: ReadersOptions) {
    const { readers, hook, presenter, clock, log } = options;
    this.intake = new Intake(presenter, clock, log);
    this.hook = hook && new Hook(hook, log);
    for (const [name, reader] of Object.entries(readers))
      this.join(name, reader);
  }

  private join(name: string, reader: ReaderSettings): void {
    const { clock, log } = this.options;
    const through =
      <Raw>(parse: (raw: Raw) => Sighting[]) =>
      (raw: Raw): boolean => {
        try {
          for (const sighting of parse(raw))
            void this.intake.take(name, reader, sighting);
          return true;
        } catch (error) {
          log.warn(
            `Skipped a reading from ${name}: ${error instanceof Unreadable ? error.message : 'it cannot be read'}`,
          );
          return false;
        }
      };

    if (reader.source === 'http') {
      this.hook?.on(
        reader.path,
        through(message => sightingsIn(message, reader)),
      );
    } else if (reader.source === 'phone') {
      this.hook?.on(
        reader.path,
        through(message => callsIn(message, reader)),
      );
    } else if (reader.source === 'mqtt') {
      this.broker(reader).onLive(
        reader.topic,
        through(text => sightingsIn({ fields: {}, texts: [text] }, reader)),
      );
    } else if (reader.source === 'frigate') {
      const frigate = new Frigate(reader);
      const broker = this.broker(reader);
      broker.onLive(
        `${reader.prefix}/events`,
        through(text => frigate.event(text)),
      );
      broker.onLive(
        `${reader.prefix}/tracked_object_update`,
        through(text => frigate.update(text)),
      );
    } else {
      const line = new LineReader(
        reader,
        { name, clock, log },
        through(text => [
          { method: reader.method, value: decodeTag(text, reader) },
        ]),
      );
      this.lines.push(line);
      this.troubles.push({ channel: reader.channel, trouble: line.trouble });
    }
  }

  private broker({
    device,
    channel,
  }: {
    device: string;
    channel: string;
  }): MqttDevice {
    const broker = this.options.devices.get(device);
    if (!(broker instanceof MqttDevice))
      throw new Error(`${device} is no MQTT device`);
    this.troubles.push({ channel, trouble: broker.trouble });
    return broker;
  }
}
