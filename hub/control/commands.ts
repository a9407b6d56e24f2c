import type { CommandAction } from '../../domain/command';
import type { ToHubOf } from '../../domain/hubMessages';
import { fromIso, toIso } from '../../domain/time';
import type { Link } from '../link/link';
import type { Outbox } from '../link/outbox';
import type { Channel } from './channel';

const MOVING: readonly CommandAction[] = [
  'open',
  'close',
  'convoy_on',
  'emergency_passage',
];

/** Hands each command to its channel once, unless it has expired, and acknowledges it. */
export class Commands {
  /** When each command that was received expires. A repeat within that time is dropped. */
  private readonly taken = new Map<string, number>();

  constructor(
    private readonly link: Link,
    private readonly outbox: Outbox,
  ) {}

  /** `now` is the backend's time. */
  async obey(
    command: ToHubOf<'command'>,
    channel: Channel | undefined,
    now: number,
  ): Promise<void> {
    const expiresAt = fromIso(command.expiresAt);
    const key = `${command.id}/${command.channel}`;
    for (const [old, expiry] of this.taken) {
      if (expiry > now) break;
      this.taken.delete(old);
    }
    if (now >= expiresAt || this.taken.has(key)) return;
    this.taken.set(key, expiresAt);

    const { id, action } = command;
    const moves = MOVING.includes(action);
    const subject = { id, channel: command.channel };
    if (moves) this.outbox.expect(subject);
    const { reason, verified } = (await channel?.obey(
      command,
      expiresAt - now,
    )) ?? { reason: 'unknown_channel' };
    const ack = {
      type: 'ack',
      ...subject,
      ok: !reason,
      reason,
      verified,
      at: toIso(this.link.now()),
    } as const;
    if (ack.ok && moves) return this.outbox.add(ack, action === 'close');
    this.outbox.abandon(subject);
    this.link.send(ack);
  }
}
