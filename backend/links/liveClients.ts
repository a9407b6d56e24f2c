import type { WebSocket } from 'ws';
import type { Cancel } from '../../domain/clock';
import { readFrame } from '../../domain/frames';
import { LIVE_UNAUTHORIZED, liveAuth } from '../../domain/liveMessages';
import { can } from '../../domain/roles';
import { PING_EVERY_MS, SECOND, toIso } from '../../domain/time';
import type { Context } from '../context';
import type { Services } from '../services';
import { frameFor, type Listener } from './feed';

const AUTH_WITHIN_MS = 10 * SECOND;
const MAX_BYTES_BEFORE_AUTH = 4096;
const MAX_COMPLAINTS = 3;
/** Frames are shared between clients, so this bounds the memory for all stalled clients of a role. */
const MAX_UNSENT_BYTES = 16 * 1024 * 1024;

interface Client extends Listener {
  token: string;
}

/** The consoles on `/events`. */
export class LiveClients {
  private readonly clients = new Map<WebSocket, Client>();
  readonly stop: Cancel;

  constructor(
    private readonly context: Context,
    private readonly services: Services,
  ) {
    services.tokens.onEnded(() => this.dropUnauthorized());
    this.stop = context.clock.every(PING_EVERY_MS, () => {
      this.dropUnauthorized();
      context.feed.publish({
        type: 'ping',
        now: toIso(context.clock.now()),
      });
    });
  }

  accept(socket: WebSocket): void {
    const cancelDeadline = this.context.clock.after(AUTH_WITHIN_MS, () =>
      socket.terminate(),
    );
    let [bytes, complaints] = [0, 0];
    const onMessage = (data: Buffer): void => {
      bytes += data.length + 1;
      if (bytes > MAX_BYTES_BEFORE_AUTH) return socket.terminate();
      const [auth] = readFrame(data.toString(), liveAuth, skipped => {
        complaints += 1;
        if (complaints <= MAX_COMPLAINTS)
          this.context.log.warn(skipped, 'live message skipped');
      });
      if (!auth) return;
      socket.off('message', onMessage);
      cancelDeadline();
      this.admit(socket, auth.token);
    };
    socket.on('message', onMessage);
    socket.on('close', () => {
      cancelDeadline();
      this.forget(socket);
    });
  }

  private admit(socket: WebSocket, token: string): void {
    const { tokens, states, emergencyRecords } = this.services;
    const principal = tokens.authenticate(token);
    if (!principal || !can(principal, 'readSite'))
      return socket.close(LIVE_UNAUTHORIZED);
    const client: Client = {
      token,
      caller: principal,
      send: frame =>
        socket.bufferedAmount > MAX_UNSENT_BYTES
          ? socket.terminate()
          : socket.send(frame, { binary: false }),
    };
    const snapshot = frameFor(principal, [
      {
        type: 'snapshot',
        now: toIso(this.context.clock.now()),
        barriers: states.all(),
        emergencies: emergencyRecords.active(),
      },
    ]);
    if (snapshot) client.send(snapshot);
    this.clients.set(socket, client);
    this.context.feed.listeners.add(client);
  }

  /** Checking a token also counts as using it, so a connected console is never signed out. */
  private dropUnauthorized(): void {
    for (const [socket, { token, caller }] of this.clients) {
      const present = this.services.tokens.authenticate(token);
      if (present?.abilities.join() === caller.abilities.join()) continue;
      this.forget(socket);
      socket.close(LIVE_UNAUTHORIZED);
    }
  }

  private forget(socket: WebSocket): void {
    const client = this.clients.get(socket);
    if (client) this.context.feed.listeners.delete(client);
    this.clients.delete(socket);
  }
}
