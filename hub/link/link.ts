import type { Cancel, Clock } from '../../domain/clock';
import { readFrame } from '../../domain/frames';
import {
  toHub,
  type FromHub,
  type FromHubOf,
  type ToHub,
} from '../../domain/hubMessages';
import { fromIso, PING_EVERY_MS, SILENT_AFTER_MS } from '../../domain/time';
import type { Log } from '../log';
import type { Connection, Dial } from './dial';

const FIRST_REDIAL_MS = 250;
const LONGEST_REDIAL_MS = 5000;
const MESSAGES_PER_FRAME = 200;

export interface LinkOptions {
  dial: Dial;
  clock: Clock;
  log: Log;
  hello(): FromHubOf<'hello'>;
  /** Something waits to be sent: the owner calls `flush` once its disk is up to date. */
  onQueued(): void;
  onOpened(): void;
  onLost(): void;
  /** The backend answered a hello or ping that left at this monotonic time. */
  onAnswered(sentAt: number, now: number): void;
  onMessage(message: Exclude<ToHub, { now: string }>): void;
}

/** The connection to the backend, and the time that it tells. Nothing is kept for a later connection. */
export class Link {
  /** The site's, once the backend has told it. */
  timezone: string | null = null;
  private connection: Connection | null = null;
  private state: 'down' | 'greeting' | 'up' = 'down';
  private queue: FromHub[] = [];
  private unanswered: number[] = [];
  private offset: number | null = null;
  private redialMs = FIRST_REDIAL_MS;
  private lastCause = '';
  private cancelWait: Cancel | undefined;
  private cancelPings: Cancel | undefined;

  constructor(private readonly options: LinkOptions) {}

  get isUp(): boolean {
    return this.state === 'up';
  }

  /** The backend's time. Counted from when the question left, it may run ahead but never behind. */
  now(): number | null {
    return this.offset === null
      ? null
      : this.offset + this.options.clock.monotonic();
  }

  start(): void {
    const connection: Connection = this.options.dial({
      opened: () => connection === this.connection && this.greet(),
      received: frame => connection === this.connection && this.receive(frame),
      closed: cause => connection === this.connection && this.redial(cause),
    });
    this.connection = connection;
    this.awaitAnswer();
  }

  stop(): void {
    const { connection } = this;
    this.connection = null;
    this.state = 'down';
    this.queue = [];
    this.unanswered = [];
    this.cancelWait?.();
    this.cancelPings?.();
    connection?.close();
  }

  send(message: FromHub): void {
    if (this.state === 'down') return;
    this.queue.push(message);
    this.options.onQueued();
  }

  flush(): void {
    while (this.queue.length > 0) {
      const batch = this.queue.splice(0, MESSAGES_PER_FRAME);
      this.connection?.send(JSON.stringify(batch));
    }
  }

  private greet(): void {
    this.state = 'greeting';
    this.ask(this.options.hello());
    this.cancelPings = this.options.clock.every(PING_EVERY_MS, () => {
      if (this.isUp) this.ask({ type: 'ping' });
    });
    this.options.onOpened();
  }

  private ask(message: FromHub): void {
    this.unanswered.push(this.options.clock.monotonic());
    this.send(message);
  }

  private receive(frame: string): void {
    const { log, onMessage } = this.options;
    const messages = readFrame(frame, toHub, ({ type, cause }) =>
      log.warn(`Skipped a message from the backend (${type}): ${cause}`),
    );
    for (const message of messages) {
      if (message.type === 'welcome' || message.type === 'pong') {
        this.timezone = message.timezone ?? this.timezone;
        this.answered(fromIso(message.now));
      } else if (this.isUp) onMessage(message);
    }
  }

  private answered(now: number): void {
    const sentAt = this.unanswered.shift();
    if (sentAt === undefined) return;
    if (!this.isUp) this.options.log.info('Connected to the backend');
    this.state = 'up';
    this.offset = now - sentAt;
    this.redialMs = FIRST_REDIAL_MS;
    this.lastCause = '';
    this.awaitAnswer();
    this.options.onAnswered(
      sentAt,
      this.offset + this.options.clock.monotonic(),
    );
  }

  private awaitAnswer(): void {
    this.cancelWait?.();
    this.cancelWait = this.options.clock.after(SILENT_AFTER_MS, () =>
      this.redial(`no answer for ${SILENT_AFTER_MS / 1000} s`),
    );
  }

  private redial(cause: string): void {
    const wasUp = this.isUp;
    this.stop();
    if (wasUp) this.options.onLost();
    if (cause !== this.lastCause)
      this.options.log.warn(`No link to the backend: ${cause}`);
    this.lastCause = cause;
    this.cancelWait = this.options.clock.after(this.redialMs, () =>
      this.start(),
    );
    this.redialMs = Math.min(this.redialMs * 2, LONGEST_REDIAL_MS);
  }
}
