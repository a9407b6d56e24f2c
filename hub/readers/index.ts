import type { Clock } from '../../domain/clock';
import type { ReaderProblem } from '../../domain/channelHealth';
import type { Device } from '../drivers/device';
import { MqttDevice } from '../drivers/mqtt';
import type { Log } from '../log';
import type { Signal } from '../signal';
import { DAHUA, DAHUA_HEARTBEAT_PATHS } from './dahua';
import { Frigate } from './frigate';
import { ReaderHealth } from './health';
import { Hook, type Receiver } from './hook';
import { Intake, type Presenter } from './intake';
import { LineReader } from './lineReader';
import { sightingsIn, valueOf, type Message } from './message';
import { callsIn } from './phone';
import { pictureIn } from './picture';
import type { HookSettings, ReaderOf, ReaderSettings } from './settings';
import { isByCamera, Unreadable, type Sighting } from './sighting';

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
  /** What is wrong with each reader's messages, by the channel that it serves. */
  readonly problems: { channel: string; problem: Signal<ReaderProblem> }[] = [];
  private readonly intake: Intake;

  constructor(private readonly options: ReadersOptions) {
    const { readers, hook, presenter, clock, log } = options;
    this.intake = new Intake(presenter, clock);
    this.hook = hook && new Hook(hook, log);
    for (const [name, reader] of Object.entries(readers))
      this.join(name, reader);
  }

  private join(name: string, reader: ReaderSettings): void {
    const { clock, log } = this.options;
    const health = new ReaderHealth(name, log);
    this.problems.push({ channel: reader.channel, problem: health.problem });
    const skipped: Receiver['skipped'] = (cause, detail) =>
      health.skipped(cause, detail);
    const garbled = (detail: string): void => skipped('unreadable', detail);
    const through =
      <Raw>(parse: (raw: Raw) => Sighting[]) =>
      (raw: Raw): boolean => {
        try {
          for (const sighting of parse(raw))
            void this.intake.take(name, reader, sighting, health);
          return true;
        } catch (error) {
          garbled(
            error instanceof Unreadable ? error.message : 'it cannot be read',
          );
          return false;
        }
      };

    switch (reader.source) {
      case 'http':
      case 'dahua':
        this.hook?.on(reader.path, {
          take: through(message => this.withPicture(message, reader)),
          skipped,
          pictures: isByCamera(reader.method),
          ...(reader.source === 'dahua' && DAHUA),
        });
        if (reader.source === 'dahua') this.answerDahuaHeartbeats(health);
        break;
      case 'phone':
        this.hook?.on(reader.path, {
          take: through(message => callsIn(message, reader)),
          skipped,
        });
        break;
      case 'mqtt':
        this.broker(reader).onLive(
          reader.topic,
          through(text =>
            this.withPicture({ fields: {}, texts: [text] }, reader),
          ),
          garbled,
        );
        break;
      case 'frigate': {
        const frigate = new Frigate(reader);
        const broker = this.broker(reader);
        broker.onLive(
          `${reader.prefix}/events`,
          through(text => frigate.event(text)),
          garbled,
        );
        broker.onLive(
          `${reader.prefix}/tracked_object_update`,
          through(text => frigate.update(text)),
          garbled,
        );
        break;
      }
      case 'tcp':
      case 'serial': {
        const line = new LineReader(
          reader,
          { name, clock, log },
          through(text => [
            { method: reader.method, value: valueOf(text, reader) },
          ]),
          garbled,
        );
        this.lines.push(line);
        this.troubles.push({ channel: reader.channel, trouble: line.trouble });
      }
    }
  }

  /** The picture is decoded only once the reads have gone out. */
  private withPicture(
    message: Message,
    reader: ReaderOf<'http' | 'dahua' | 'mqtt'>,
  ): Sighting[] {
    const sightings = sightingsIn(message, reader);
    if (sightings.length > 0 && isByCamera(reader.method)) {
      setImmediate(() => {
        const picture = pictureIn(message, reader.fields.picture);
        if (!picture) return;
        for (const { value } of sightings)
          this.options.presenter.attach(reader.channel, value, picture);
      });
    }
    return sightings;
  }

  /** A camera that cannot sign in may send nothing else. Where there are several, the path does not say which. */
  private answerDahuaHeartbeats(health: ReaderHealth): void {
    const { readers, log } = this.options;
    const alone =
      Object.values(readers).filter(({ source }) => source === 'dahua')
        .length === 1;
    for (const path of DAHUA_HEARTBEAT_PATHS) {
      this.hook?.on(path, {
        ...DAHUA,
        take: () => true,
        skipped: (cause, detail) =>
          alone && cause === 'unauthorised'
            ? health.skipped(cause, detail)
            : log.warn(`Skipped a Dahua heartbeat: ${detail}`),
      });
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
