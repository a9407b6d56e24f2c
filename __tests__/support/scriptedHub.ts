import { randomUUID } from 'node:crypto';
import { MessageSocket } from './messageSocket';

interface Script {
  /** Output names by channel. */
  channels: Record<string, string[]>;
  /** Acknowledge every command and report every policy as enforced. Default: true. */
  obedient?: boolean;
}

/** A hub that says only what a test tells it to, over the real link. */
export class ScriptedHub extends MessageSocket {
  obedient = true;
  private readonly statuses = new Map<string, object>();

  static async connect(
    backend: { url: string; ca?: string },
    key: string,
    { channels, obedient = true }: Script,
  ) {
    const hub = await new ScriptedHub(
      MessageSocket.dial(backend, '/hub', key),
    ).opened();
    hub.obedient = obedient;
    hub.onMessage = message => hub.obey(message);
    hub.send({
      type: 'hello',
      protocol: 1,
      model: 'Test hub',
      serial: 'T-1',
      firmware: '1.0',
      channels: Object.entries(channels).map(([channel, outputs]) => ({
        channel,
        outputs,
      })),
    });
    for (const channel of Object.keys(channels)) hub.status(channel, {});
    await hub.settle();
    return hub;
  }

  /** Reports what differs from the channel's last status. */
  status(channel: string, changes: object) {
    const status = {
      position: 'closed',
      lock: 'none',
      ...this.statuses.get(channel),
      ...changes,
    };
    this.statuses.set(channel, status);
    this.send({ type: 'status', channel, ...status });
  }

  ack({ id, channel }: { id: string; channel: string }, more: object = {}) {
    this.send({ type: 'ack', id, channel, ok: true, ...more });
  }

  policy(channel: string) {
    return this.all('policy').findLast(message => message.channel === channel)
      ?.policy;
  }

  read(channel: string, read: object) {
    const message = {
      type: 'read',
      id: randomUUID(),
      channel,
      direction: 'in',
      ...read,
    };
    this.send(message);
    return this.next('decision', decision => decision.id === message.id);
  }

  event(channel: string, event: object) {
    const message = { type: 'event', id: randomUUID(), channel, ...event };
    this.send(message);
    return this.next('stored', stored => stored.id === message.id);
  }

  /** Two round trips: what either side had to say, and its answer, have been heard. */
  async settle() {
    for (let trip = 0; trip < 2; trip += 1) {
      this.send({ type: 'ping' });
      await this.next('pong');
    }
  }

  private obey(message: any) {
    if (!this.obedient) return;
    if (message.type === 'command') this.ack(message);
    if (message.type !== 'policy' || !message.policy) return;
    const outputs = Object.entries<{ on: boolean }>(message.policy.outputs).map(
      ([name, { on }]) => [name, on],
    );
    this.status(message.channel, {
      lock: message.policy.lock,
      outputs: Object.fromEntries(outputs),
    });
  }
}
