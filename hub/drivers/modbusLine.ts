import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import ModbusRTU from 'modbus-serial';
import type { Clock } from '../../domain/clock';
import { inTime, sever } from './device';
import type { ModbusSettings } from './modbusSettings';

/** The device answered, and said no. The connection is sound. */
export function isRefusal(error: unknown): boolean {
  return (error as { modbusCode?: number }).modbusCode !== undefined;
}

/** One connection, one request at a time. Any fault ends it, and with it every request that waits. */
export class ModbusLine {
  private readonly client = new ModbusRTU();
  private readonly socket: Socket;
  private readonly broken: AbortController = new AbortController();
  private queue: Promise<unknown>;

  constructor(
    settings: ModbusSettings,
    private readonly clock: Clock,
  ) {
    this.socket = connect({
      host: settings.host,
      port: settings.port,
      noDelay: true,
    });
    this.socket.on('error', error => this.end(error));
    this.socket.on('close', () => this.end());
    this.client.on('error', error => this.end(error));
    this.client.setID(settings.unit);
    this.queue = inTime(once(this.socket, 'connect'), clock)
      .then(() =>
        this.client[settings.framing === 'rtu' ? 'linkTelnet' : 'linkTCP'](
          this.socket,
          { port: settings.port },
        ),
      )
      .catch(error => this.end(error));
  }

  ask<Result>(
    request: (client: ModbusRTU) => Promise<Result>,
  ): Promise<Result> {
    const answer = this.queue.then(() => {
      this.broken.signal.throwIfAborted();
      return inTime(request(this.client), this.clock);
    });
    this.queue = answer.catch(error => isRefusal(error) || this.end(error));
    return answer;
  }

  end(cause: unknown = new Error('connection closed')): void {
    this.broken.abort(cause);
    sever(this.socket);
  }
}
