import type { MqttClient } from 'mqtt';
import type { z } from 'zod';
import type { Cancel } from '../../domain/clock';
import type { Position } from '../../domain/vocabulary';
import { scaled } from '../config/values';
import { textAt } from '../fieldPath';
import { causeOf, withTrustHint } from '../log';
import { Signal } from '../signal';
import type { Relay } from '../wiring';
import { inTime, silence, type Device, type DeviceContext } from './device';
import { dialBroker, type BrokerLine } from './mqttDial';
import { refreshRequests } from './mqttRefresh';
import { mqttPoints, type MqttSettings } from './mqttSettings';

const LARGEST_PAYLOAD = 64 * 1024;
/** Tasmota says that it is online before it listens, so a first request can be lost. */
const REFRESH = { times: 5, everyMs: 2000 };
const POSITIONS = ['open', 'closed', 'opening', 'closing'] as const;

interface Handler {
  take(payload: string, retained: boolean): void;
  skipped(cause: string, retained: boolean): void;
}

function wordIn(payload: string, path: string | undefined): string | undefined {
  return path ? textAt(JSON.parse(payload), path) : payload;
}

function isOneOf(word: string, words: readonly string[]): boolean {
  return words.some(each => each.toLowerCase() === word.toLowerCase());
}

/** Relays, whole controllers and readers behind a broker. */
export class MqttDevice implements Device {
  readonly trouble: Signal<string>;
  private readonly handlers = new Map<string, Handler[]>();
  private readonly values: { value: unknown; set(value: null): void }[] = [];
  private readonly reportedRelays: string[] = [];
  private cancelRefresh: Cancel | undefined;
  private line: BrokerLine | undefined;
  private subscribed = false;
  private present: boolean;
  private lastCause = '';

  constructor(
    private readonly settings: MqttSettings,
    private readonly context: DeviceContext,
  ) {
    this.trouble = new Signal(silence(context.name));
    const { presence } = settings;
    this.present = !presence;
    if (presence) {
      this.on(presence.topic, payload => {
        // An empty payload only clears the retained message.
        const word = payload && wordIn(payload, presence.path);
        this.present = isOneOf(word ?? '', [presence.online]);
        if (this.present) this.found();
        else this.lost('it has left the broker');
      });
    }
  }

  relay(point: unknown): Relay {
    const { topic, on, off, pulse, state } = mqttPoints.relay.parse(point);
    const relay: Relay = {
      trouble: this.trouble,
      state: state && this.level(state, false),
    };
    if (off === undefined) relay.pulse = () => this.publish(topic, on);
    else relay.set = made => this.publish(topic, made ? on : off);
    if (pulse)
      relay.pulse = ms =>
        this.publish(pulse.topic, pulse.payload.replaceAll('{ms}', String(ms)));
    const cancel = pulse?.cancel;
    if (pulse && cancel !== undefined && off !== undefined) {
      relay.endTimer = async made => {
        await this.publish(pulse.topic, cancel);
        await this.publish(topic, made ? on : off);
      };
    }
    if (state) this.reportedRelays.push(topic);
    return relay;
  }

  input(point: unknown, request: boolean): Signal<boolean> {
    return this.level(mqttPoints.input.parse(point), request);
  }

  sensor(point: unknown): Signal<number> {
    const sensor = mqttPoints.sensor.parse(point);
    return this.follow(sensor, false, word =>
      word && Number.isFinite(Number(word))
        ? scaled(Number(word), sensor)
        : null,
    );
  }

  position(point: unknown): Signal<Position> {
    const words = mqttPoints.position.parse(point);
    return this.follow<Position>(
      words,
      false,
      word =>
        POSITIONS.find(each => isOneOf(word, words[each])) ??
        (isOneOf(word, words.stopped) ? 'unknown' : null),
    );
  }

  /** For readers: a retained message is from the past, and is never a read. */
  onLive(
    topic: string,
    take: (payload: string) => void,
    skipped: (cause: string) => void,
  ): void {
    this.on(
      topic,
      (payload, retained) => retained || take(payload),
      (cause, retained) => retained || skipped(cause),
    );
  }

  start(): void {
    const line = dialBroker(this.settings);
    const { client } = line;
    this.line = line;
    let failure: string | undefined;
    client.on(
      'error',
      error =>
        (failure = withTrustHint(
          causeOf(error),
          "the broker's CA certificate",
        )),
    );
    client.on('close', () => {
      this.subscribed = false;
      this.present = !this.settings.presence;
      if (this.line) this.lost(failure ?? 'connection closed');
      failure = undefined;
    });
    client.on(
      'connect',
      () =>
        void this.subscribe(client).catch(error => {
          failure = causeOf(error);
          line.cut();
        }),
    );
    client.on('message', (topic, payload, { retain }) =>
      this.receive(topic, payload, retain),
    );
  }

  stop(): void {
    const { line } = this;
    this.line = undefined;
    this.cancelRefresh?.();
    line?.client.end(true);
  }

  private async subscribe(client: MqttClient): Promise<void> {
    if (this.handlers.size > 0)
      await client.subscribeAsync([...this.handlers.keys()], { qos: 0 });
    await this.roundTrip(client);
    this.subscribed = true;
    this.found();
  }

  /** QoS 0, because neither this client nor a broker keeps it for later, and it cannot arrive twice. */
  private async publish(topic: string, payload: string): Promise<void> {
    const { line } = this;
    if (!line?.client.connected || this.trouble.value)
      throw new Error(silence(this.context.name));
    try {
      await Promise.all([
        line.client.publishAsync(topic, payload, { qos: 0, retain: false }),
        this.roundTrip(line.client),
      ]);
    } catch (error) {
      line.cut();
      throw error;
    }
  }

  /** A broker answers in order, so the answer to this idle request shows that it has all that went before. */
  private async roundTrip(client: MqttClient): Promise<void> {
    await inTime(
      client.unsubscribeAsync('barrier-access/nothing'),
      this.context.clock,
    );
  }

  private level(
    point: z.infer<typeof mqttPoints.input>,
    liveOnly: boolean,
  ): Signal<boolean> {
    return this.follow(point, liveOnly, word => {
      if (isOneOf(word, point.on)) return true;
      return isOneOf(word, point.off) ? false : null;
    });
  }

  /** A word with no meaning here makes the value unknown: the last one no longer holds. */
  private follow<Value>(
    { topic, path }: { topic: string; path?: string },
    liveOnly: boolean,
    convert: (word: string) => Value | null,
  ): Signal<Value> {
    const signal = new Signal<Value>();
    this.values.push(signal);
    this.on(topic, (payload, retained) => {
      const word = wordIn(payload, path);
      if (word === undefined || (retained && liveOnly)) return;
      signal.set(convert(word));
      if (signal.value === null)
        this.skipped(topic, 'its value is none of those in the hub file');
    });
    return signal;
  }

  private on(
    topic: string,
    take: Handler['take'],
    skipped: Handler['skipped'] = cause => this.skipped(topic, cause),
  ): void {
    const others = this.handlers.get(topic) ?? [];
    this.handlers.set(topic, [...others, { take, skipped }]);
  }

  private receive(topic: string, payload: Buffer, retained: boolean): void {
    for (const { take, skipped } of this.handlers.get(topic) ?? []) {
      try {
        if (payload.length > LARGEST_PAYLOAD)
          skipped('it is too large', retained);
        else take(payload.toString().trim(), retained);
      } catch {
        // A parser's own message would quote the payload, which may hold a PIN.
        skipped('it cannot be read', retained);
      }
    }
  }

  private skipped(topic: string, cause: string): void {
    this.context.log.warn(`Skipped a message on ${topic}: ${cause}`);
  }

  private found(): void {
    if (!this.subscribed || !this.present) return;
    this.lastCause = '';
    this.trouble.set(null);
    this.refresh(REFRESH.times);
  }

  /** Retained values are not used for this: the gate may have moved while its device was away. */
  private refresh(timesLeft: number): void {
    this.cancelRefresh?.();
    const requests = refreshRequests(this.settings, this.reportedRelays);
    if (requests.length === 0) return;
    // A failed publish cuts the line, and the next connection asks again.
    for (const { topic, payload } of requests)
      this.publish(topic, payload).catch(() => undefined);
    this.cancelRefresh = this.context.clock.after(REFRESH.everyMs, () => {
      if (timesLeft > 1 && this.values.some(({ value }) => value === null))
        this.refresh(timesLeft - 1);
    });
  }

  private lost(cause: string): void {
    const { name, log } = this.context;
    if (cause !== this.lastCause) log.warn(`${silence(name)}: ${cause}`);
    this.lastCause = cause;
    this.trouble.set(silence(name));
    for (const value of this.values) value.set(null);
  }
}
