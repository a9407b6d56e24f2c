import type { IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import type {} from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { LiveLinkState } from './controls';

/** Breaks the consoles' live links, and leaves requests and hubs alone. */
export class LiveLink {
  state: LiveLinkState = 'up';
  private readonly sockets = new Set<Socket>();

  watch(app: FastifyInstance): void {
    app.websocketServer.on(
      'connection',
      (_, { url, socket }: IncomingMessage) => {
        if (url === '/events') {
          this.sockets.add(socket);
          socket.on('close', () => this.sockets.delete(socket));
          this.impair(socket);
        }
      },
    );
  }

  set(state: LiveLinkState): void {
    if (this.state === 'silent') {
      this.sockets.forEach(socket => socket.uncork());
    }
    this.state = state;
    this.sockets.forEach(socket => this.impair(socket));
  }

  private impair(socket: Socket): void {
    if (this.state === 'dropped') {
      socket.destroy();
    } else if (this.state === 'silent') {
      socket.cork();
    }
  }
}
