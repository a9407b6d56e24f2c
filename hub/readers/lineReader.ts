import { once } from 'node:events';
import { connect } from 'node:net';
import type { Readable } from 'node:stream';
import type { Cancel } from '../../domain/clock';
import { inTime, RECONNECT_MS, type DeviceContext } from '../drivers/device';
import { causeOf } from '../log';
import { Signal } from '../signal';
import { Lines } from './lines';
import type { ReaderOf } from './settings';

/** A converter hands over what it gathered while nobody was connected. Those people have gone. */
const BACKLOG_MS = 500;

/** A reader that sends a line for each read, over TCP or a serial port. */
export class LineReader {
  readonly trouble: Signal<string>;
  private readonly silence: string;
  private close: (() => void) | undefined;
  private cancelRetry: Cancel | undefined;
  private complained = false;
  private stopped = false;

  constructor(
    private readonly settings: ReaderOf<'tcp' | 'serial'>,
    private readonly context: DeviceContext,
    private readonly onLine: (line: string) => void,
    private readonly onGarbled: (cause: string) => void,
  ) {
    this.silence = `Reader ${context.name} does not answer`;
    this.trouble = new Signal(this.silence);
  }

  async start(): Promise<void> {
    const { clock, log } = this.context;
    let cause = 'connection closed';
    try {
      await this.listen(await this.open());
    } catch (error) {
      cause = causeOf(error);
    }
    this.close?.();
    if (this.stopped) return;
    if (!this.complained) log.warn(`${this.silence}: ${cause}`);
    this.complained = true;
    this.trouble.set(this.silence);
    this.cancelRetry = clock.after(RECONNECT_MS, () => void this.start());
  }

  stop(): void {
    this.stopped = true;
    this.cancelRetry?.();
    this.close?.();
  }

  private async open(): Promise<Readable> {
    const { settings } = this;
    if (settings.source === 'tcp') {
      const socket = connect({
        host: settings.host,
        port: settings.port,
        keepAlive: true,
        keepAliveInitialDelay: 5000,
      });
      this.close = () => socket.destroy();
      await inTime(once(socket, 'connect'), this.context.clock);
      return socket;
    }
    // A native module that only sites with a serial reader should have to load.
    const { SerialPort } = await import('serialport');
    const port = new SerialPort({
      path: settings.path,
      baudRate: settings.baud,
    });
    this.close = () => port.isOpen && port.close();
    await once(port, 'open');
    return port;
  }

  private async listen(stream: Readable): Promise<void> {
    if (this.stopped) return;
    const { name, clock, log } = this.context;
    const lines = new Lines(this.onGarbled);
    const cancel = clock.after(BACKLOG_MS, () => this.trouble.set(null));
    this.complained = false;
    stream.setEncoding('utf8').on('data', (chunk: string) => {
      for (const line of lines.push(chunk, clock.monotonic())) {
        if (this.trouble.value)
          log.warn(
            `Skipped a reading from ${name}: it was made before the hub connected`,
          );
        else this.onLine(line);
      }
    });
    await once(stream, 'close').finally(cancel);
  }
}
