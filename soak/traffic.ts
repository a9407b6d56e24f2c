import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Command, CommandInput } from '../domain/command';
import type { Rig } from './rig';

/** What was asked, and what the backend or the hub acknowledged. */
export class Ledger {
  /** By channel: the Opens that may have reached the hub. */
  readonly asked = new Map<string, number>();
  /** By id: the last state that the backend showed. */
  readonly commands = new Map<string, Command>();
  readonly permissions = new Set<string>();
  lockChecks = 0;
}

/** Users who carry on while backend and hub die under them. A request with no answer may or may not have counted. */
export class Traffic {
  readonly ledger = new Ledger();
  private running = true;
  private serial = 0x10000000;
  private readonly users: Promise<void>[] = [];

  constructor(private readonly rig: Rig) {}

  /** An operator who opens one turnstile again and again, each time with a note of its own. */
  opens(channel: string, barrierId: string): void {
    this.repeat(async () => {
      const answered = await this.command({
        action: 'open',
        barrierId,
        note: `Open ${this.serial++}`,
      });
      const { asked } = this.ledger;
      asked.set(
        channel,
        (asked.get(channel) ?? 0) + Number(answered !== 'refused'),
      );
    });
  }

  /** An admin who permits a new tag, which is then presented once. */
  presents(barrierId: string, present: (tag: string) => void): void {
    this.repeat(async () => {
      const tag = (this.serial++).toString(16).toUpperCase();
      const permission = await this.rig
        .permit(tag, barrierId)
        .catch(() => null);
      if (permission) this.ledger.permissions.add(permission.id);
      // With the backend down, a tag that was never permitted fills the hub's outbox.
      present(permission ? tag : `${tag}FF`);
    });
  }

  /** An operator who sets and releases an emergency lock, and looks each time whether the last step still stands. */
  locks(barrierId: string, confirmName: string): void {
    let acknowledged: string | undefined;
    this.repeat(async () => {
      const barrier = await this.rig.admin.ok
        .get(`/barriers/${barrierId}`)
        .catch(() => null);
      if (!barrier) return;
      if (acknowledged) {
        assert.equal(
          barrier.lock,
          acknowledged,
          'An acknowledged lock or release was lost',
        );
        this.ledger.lockChecks += 1;
      }
      const locked = barrier.lock === 'emergency';
      const answer = await this.rig.admin
        .post('/commands', {
          action: locked ? 'emergency_release' : 'emergency_lock',
          barrierId,
          confirmName,
        })
        .catch(() => null);
      acknowledged =
        answer?.status === 202 ? (locked ? 'none' : 'emergency') : undefined;
    });
  }

  async stop(): Promise<void> {
    this.running = false;
    await Promise.all(this.users);
  }

  private repeat(step: () => Promise<void>): void {
    const user = (async (): Promise<void> => {
      while (this.running) {
        await step();
        await sleep(300);
      }
    })();
    // A failure is reported by `stop`.
    user.catch(() => {});
    this.users.push(user);
  }

  private async command(
    input: CommandInput,
  ): Promise<'refused' | 'possibly sent'> {
    const { admin } = this.rig;
    let answer;
    try {
      answer = await admin.post('/commands', input);
    } catch (error) {
      return (error as NodeJS.ErrnoException).code === 'ECONNREFUSED'
        ? 'refused'
        : 'possibly sent';
    }
    if (answer.status === 409) return 'refused';
    assert.equal(answer.status, 202);

    let command: Command = answer.body;
    while (command.status === 'pending' && this.running) {
      await sleep(50);
      const polled = await admin
        .get(`/commands/${command.id}`)
        .catch(() => null);
      assert.equal(polled?.status ?? 200, 200, 'An accepted command was lost');
      command = polled?.body ?? command;
    }
    this.ledger.commands.set(command.id, command);
    return 'possibly sent';
  }
}
