import type { CommandReason } from '../../domain/command';
import { MANUAL_EXIT, NIGHT } from '../../domain/outputs';
import { Contact } from './contact';
import type { Parts } from './parts';

/** The night relay and the named outputs: kept as the policy says, and pulsed on command. */
export class Outputs {
  private readonly contacts = new Map<string, Contact>();

  constructor(private readonly parts: Parts) {
    for (const [name, relay] of parts.wiring.outputs) {
      this.contacts.set(name, new Contact(relay, parts.pacer));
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
    const { orders } = this.parts;
    if (!orders.known) return;
    for (const [name, contact] of this.contacts) {
      const on = orders.outputOn(name);
      if (on !== null) contact.keep(on);
    }
  }

  /** A policy names a pulse only while a lock forces it off. */
  lockAsked(): void {
    for (const [name, contact] of this.contacts) {
      if (this.parts.orders.policy?.outputs[name]?.on === false)
        contact.cutPulse();
    }
  }

  /** Switching itself arrives as policy. Night is a mode first, and works without its relay. */
  refusal(name: string, on: boolean): CommandReason | null {
    if (name === NIGHT || name === MANUAL_EXIT) return null;
    const contact = this.contacts.get(name);
    if (!contact) return 'unknown_output';
    if (!contact.reachable) return 'device_fault';
    return on && !contact.latches ? 'not_supported' : null;
  }

  async pulse(name: string, ms: number): Promise<CommandReason | null> {
    const contact = this.contacts.get(name);
    if (!contact) return 'unknown_output';
    if (contact.busy) return 'busy';
    return (await contact.pulse(ms)) ? null : 'device_fault';
  }

  async rested(): Promise<void> {
    await Promise.all(
      [...this.contacts.values()].map(contact => contact.rested),
    );
  }
}
