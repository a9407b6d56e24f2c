import WebSocket from 'ws';
import { causeOf, withTrustHint } from '../log';

export interface Listener {
  opened(): void;
  received(frame: string): void;
  /** Also when the attempt to connect failed. */
  closed(cause: string): void;
}

export interface Connection {
  send(frame: string): void;
  close(): void;
}

/** Makes one attempt to connect. It calls the listener only after it has returned. */
export type Dial = (listener: Listener) => Connection;

export interface BackendAddress {
  /** The instance's base URL. */
  url: string;
  key: string;
  /** A private CA's certificate in PEM, trusted in place of the public ones. */
  ca?: string | Buffer;
}

export function dialBackend({ url, key, ca }: BackendAddress): Dial {
  const address = `${url.replace(/^http/i, 'ws').replace(/\/+$/, '')}/hub`;
  return listener => {
    const socket = new WebSocket(address, {
      headers: { authorization: `Bearer ${key}` },
      ca,
      perMessageDeflate: false,
      maxPayload: 8 * 1024 * 1024,
    });
    let failure: string | undefined;
    socket.on('open', () => listener.opened());
    socket.on('message', data => listener.received(String(data)));
    socket.on('error', error => (failure = explain(causeOf(error))));
    socket.on('close', (code, reason) =>
      listener.closed(
        failure ?? `closed with ${code} ${String(reason)}`.trim(),
      ),
    );
    return {
      send: frame => socket.send(frame),
      close: () => socket.terminate(),
    };
  };
}

function explain(cause: string): string {
  if (cause.endsWith(': 401')) return 'the backend does not know this key';
  return withTrustHint(cause, "the backend's tls/ca.pem");
}
