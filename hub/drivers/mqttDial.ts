import { readFileSync } from 'node:fs';
import { connect, isIP, type Socket } from 'node:net';
import { connect as secure } from 'node:tls';
import { MqttClient } from 'mqtt';
import { RECONNECT_MS, sever } from './device';
import type { MqttSettings } from './mqttSettings';

export interface BrokerLine {
  client: MqttClient;
  /** Ends the present connection, and discards what it has not sent. The client then dials again. */
  cut(): void;
}

/** The sockets are made here, since only the TCP socket under TLS can be reset, and the client would hide it. */
export function dialBroker({
  url,
  username,
  password,
  caFile,
}: MqttSettings): BrokerLine {
  const address = new URL(url);
  const host = address.hostname.replace(/^\[|\]$/g, '');
  const isTls = address.protocol === 'mqtts:';
  const port = Number(address.port) || (isTls ? 8883 : 1883);
  const ca = caFile && readFileSync(caFile);
  let tcp: Socket | undefined;

  function open(): Socket {
    tcp = connect({ host, port, noDelay: true });
    return isTls
      ? secure({
          socket: tcp,
          host,
          servername: isIP(host) ? undefined : host,
          ca,
        })
      : tcp;
  }

  const client = new MqttClient(open, {
    ...(username && { username, password }),
    clean: true,
    queueQoSZero: false,
    resubscribe: false,
    keepalive: 5,
    connectTimeout: 5000,
    reconnectPeriod: RECONNECT_MS,
    reconnectOnConnackError: true,
    // The cache of packet ids costs megabytes.
    writeCache: false,
  });
  return { client, cut: () => sever(tcp) };
}
