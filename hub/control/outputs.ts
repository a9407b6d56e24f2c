import type { CommandReason } from '../../domain/command';
import { MANUAL_EXIT, NIGHT } from '../../domain/outputs';
import { Contact } from './contact';
import type { Parts } from './parts';

/** A shorter pulse can come and go between two of a device's reports. */
const SHORTEST_SEEN_MS = 500;

/** `reason` is null where the command was carried out. */
export interface CommandAnswer {
  reason: CommandReason | null;
  /** The device reported that the relay of a pulse switched. */
  verified?: boolean;
}

/** The night relay and the named outputs: kept as the policy says, and pulsed on command. */
export class Outputs {
  private readonly contacts = new Map<string, Contact>();

  constructor(private readonly parts: Parts) {
    for (const [name, relay] of parts.wiring.outputs) {
      this.contacts.set(name, new Contact(relay, parts.scheduler));
    }
  }

  /** An output that cannot be read is left out, not guessed. */
  get states(): Record<string, boolean> {
    return Object.fromEntries(
      [...this.contacts].flatMap(([name, { on }]) =>
        on === null ? [] : [[name, on]],
      ),
    );
  }

  review(): void {
    const { policy } = this.parts;
    if (!policy.known) return;
    for (const [name, contact] of this.contacts) {
      const on = policy.outputOn(name);
      if (on !== null) contact.keep(on);
    }
  }

  /** Cuts short the pulses that the lock forbids. */
  lockAsked(): void {
    for (const [name, contact] of this.contacts) {
      if (this.parts.policy.forbids(name)) contact.cutPulse();
    }
  }

  /** Why an output cannot be switched; the switching itself arrives as policy. Night and manual exit need no relay. */
  refusal(name: string, on: boolean): CommandReason | null {
    if (name === NIGHT || name === MANUAL_EXIT) return null;
    const contact = this.contacts.get(name);
    if (!contact) return 'unknown_output';
    if (!contact.reachable) return 'device_fault';
    return on && !contact.latches ? 'not_supported' : null;
  }

  async pulse(name: string, ms: number): Promise<CommandAnswer> {
    const contact = this.contacts.get(name);
    if (!contact) return { reason: 'unknown_output' };
    if (contact.busy) return { reason: 'busy' };
    const seen = contact.reports && contact.seenSwitching();
    if (!(await contact.pulse(ms))) return { reason: 'device_fault' };
    if (await seen) return { reason: null, verified: true };
    const failed = contact.reports && (ms >= SHORTEST_SEEN_MS || contact.on);
    return { reason: failed ? 'relay_did_not_switch' : null };
  }

  async rested(): Promise<void> {
    await Promise.all(
      [...this.contacts.values()].map(contact => contact.rested),
    );
  }
}
