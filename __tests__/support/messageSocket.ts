import { once } from 'node:events';
import WebSocket from 'ws';

/** Either link as an outside program sees it: JSON messages in, JSON messages out. */
export class MessageSocket {
  readonly messages: any[] = [];
  /** Resolves with the close code. */
  readonly closed: Promise<number>;
  onMessage?: (message: any) => void;
  private readonly taken = new WeakSet<object>();
  private readonly waiting = new Set<() => void>();

  constructor(readonly socket: WebSocket) {
    this.closed = new Promise(resolve => socket.once('close', resolve));
    socket.on('error', () => {});
    socket.on('message', (data: Buffer) => {
      for (const message of [JSON.parse(data.toString())].flat()) {
        this.messages.push(message);
        this.onMessage?.(message);
      }
      this.waiting.forEach(look => look());
    });
  }

  static dial(
    backend: { url: string; ca?: string },
    path: string,
    key?: string,
  ) {
    const headers = key ? { authorization: `Bearer ${key}` } : {};
    return new WebSocket(backend.url.replace('https', 'wss') + path, {
      ca: backend.ca,
      headers,
    });
  }

  async opened() {
    await once(this.socket, 'open');
    return this;
  }

  send(message: unknown) {
    this.socket.send(JSON.stringify(message));
  }

  all(type: string) {
    return this.messages.filter(message => message.type === type);
  }

  /** The first matching message that no earlier call has returned. */
  next(
    type: string,
    matches: (message: any) => unknown = () => true,
    timeoutMs = 8000,
  ) {
    return new Promise<any>((resolve, reject) => {
      const timer = setTimeout(
        () =>
          reject(new Error(`No "${type}" message came: ${String(matches)}`)),
        timeoutMs,
      );
      const look = () => {
        const found = this.messages.find(
          message =>
            message.type === type &&
            !this.taken.has(message) &&
            matches(message),
        );
        if (!found) return;
        this.taken.add(found);
        this.waiting.delete(look);
        clearTimeout(timer);
        resolve(found);
      };
      this.waiting.add(look);
      look();
    });
  }

  async close() {
    this.socket.terminate();
    await this.closed;
  }
}
