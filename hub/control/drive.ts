import type { Direction } from '../../domain/vocabulary';
import { isPassive, RELAY_NAMES, type RelayName, type Wiring } from '../wiring';
import { Contact } from './contact';
import type { ReviewScheduler } from './reviewScheduler';
import type { Travel } from './travel';

/** `withdrawn`: no longer wanted when its turn came. `later`: a step contact must wait for the gate to stop. */
export type DriveResult =
  'done' | 'withdrawn' | 'later' | 'device_fault' | 'position_unknown';

export interface Opening {
  direction: Direction;
  /** It lasts longer than an operator's own auto-close would allow. */
  lasting: boolean;
  wanted(): boolean;
}

/** Works the gate operator's contacts, one action at a time, so that open and close are never made together. */
export class Drive {
  readonly contacts: Partial<Record<RelayName, Contact>> = {};
  /** What keeps the barrier open: the hold relay, or else an open contact that stands alone. */
  private readonly holder: Contact | undefined;
  private readonly pulsed: Contact[];
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly wiring: Wiring,
    private readonly travel: Travel,
    private readonly scheduler: ReviewScheduler,
  ) {
    for (const name of RELAY_NAMES) {
      const relay = wiring.relays[name];
      if (relay) this.contacts[name] = new Contact(relay, scheduler);
    }
    const { open, openOut, close, step, hold } = this.contacts;
    this.holder = hold ?? (open?.latches && !close && !step ? open : undefined);
    this.pulsed = [open, openOut, close, step].filter(
      each => each !== undefined,
    );
    // A crash in the middle of a pulse may have left one of them made.
    for (const contact of this.pulsed)
      if (contact !== this.holder) contact.keep(false);
  }

  /** The hub closes only with a loop, or an operator that protects itself, to keep it off vehicles. */
  get canShut(): boolean {
    const { inputs, selfProtecting } = this.wiring;
    return Boolean(
      (this.contacts.close ?? this.contacts.step) &&
      (inputs.loop || selfProtecting),
    );
  }

  get reachable(): boolean {
    return [...this.pulsed, this.holder].every(
      contact => contact?.reachable ?? true,
    );
  }

  /** Whether a relay that opens the barrier is on. One that its device does not report is taken to have switched. */
  get releases(): boolean {
    const { open, openOut, step, hold } = this.contacts;
    return [open, openOut, step, hold].some(
      contact => contact && (!contact.reports || contact.on),
    );
  }

  get fault(): string | null {
    const stuck = RELAY_NAMES.find(name => this.contacts[name]?.stuckOn);
    return stuck ? `The ${stuck} relay is stuck on` : null;
  }

  get holding(): boolean {
    return Boolean(this.holder?.latched || this.holder?.on);
  }

  review({
    wantsOpen,
    locked,
    blocked,
  }: Record<'wantsOpen' | 'locked' | 'blocked', boolean>): void {
    // Withdraw a write that the relay has not taken yet: later it would open unasked, or close on a vehicle.
    if (this.holder?.latched ? !wantsOpen : blocked) this.holder?.leave();
    this.contacts.inhibit?.keep(locked && !wantsOpen);
    for (const contact of [...this.pulsed, this.holder]) contact?.review();
  }

  release(): void {
    if (this.holding && !this.canShut) this.travel.abandon();
    this.holder?.keep(false);
  }

  open({ direction, lasting, wanted }: Opening): Promise<DriveResult> {
    return this.inTurn(async () => {
      const { open, openOut, close, step, hold, inhibit } = this.contacts;
      if (!wanted()) return 'withdrawn';
      if (close && !(await close.set(false))) return 'device_fault';
      await inhibit?.set(false);
      if (!wanted()) return 'withdrawn';

      const counts = this.wiring.type === 'turnstile';
      const trigger = (direction === 'out' && openOut) || open || step;
      const latch =
        lasting || !trigger || (hold && !counts) ? this.holder : undefined;
      const pulse =
        trigger && !trigger.latched && trigger !== latch && !(counts && latch);
      if (pulse) {
        const result = await (trigger === step
          ? this.step('open')
          : this.pulseOpen(trigger));
        if (result !== 'done') return result;
      }
      if (latch && wanted() && !(await latch.set(true)))
        return pulse ? 'done' : 'device_fault';
      if (!pulse) this.travel.drove('open');
      return 'done';
    });
  }

  shut(wanted: () => boolean): Promise<DriveResult> {
    return this.inTurn(async () => {
      const { open, openOut, close } = this.contacts;
      if (!wanted()) return 'withdrawn';
      this.release();
      for (const contact of [this.holder, open, openOut]) {
        if (contact && !(await contact.set(false))) return 'device_fault';
      }
      if (!wanted()) return 'withdrawn';
      if (!this.canShut) {
        if (!this.travel.sensed && (this.holder || !close))
          this.travel.drove('closed');
        return 'done';
      }
      if (!close) return this.step('closed');
      if (!(await close.pulse(this.wiring.pulseMs))) return 'device_fault';
      this.travel.drove('closed');
      return 'done';
    });
  }

  async rested(): Promise<void> {
    await Promise.all(this.pulsed.map(contact => contact.rested));
  }

  private async pulseOpen(contact: Contact): Promise<DriveResult> {
    const { position, heading, sensed } = this.travel;
    // On an operator with no auto-close, a second open pulse can close the gate.
    const staysOpen =
      Boolean(this.contacts.close ?? this.contacts.step) &&
      !isPassive(this.wiring.type);
    const underWay =
      (position === 'open' || position === 'opening') && heading !== 'closed';
    if (sensed && staysOpen && underWay)
      return contact.reachable ? 'done' : 'device_fault';
    if (!(await contact.pulse(this.wiring.pulseMs))) return 'device_fault';
    this.travel.drove('open');
    return 'done';
  }

  /** A step pulse reverses or stops a moving gate, so it is given only to one at rest at the other end. */
  private async step(end: 'open' | 'closed'): Promise<DriveResult> {
    const { step } = this.contacts;
    const { position, heading } = this.travel;
    if (!step?.reachable) return 'device_fault';
    if (position === 'unknown') return 'position_unknown';
    const bound =
      heading ??
      (position === 'opening'
        ? 'open'
        : position === 'closing'
          ? 'closed'
          : null);
    if (bound) return bound === end ? 'done' : 'later';
    if (position === end) return 'done';
    const made = await step.pulse(this.wiring.pulseMs);
    // An unconfirmed pulse may have been given all the same.
    this.travel.drove(end);
    return made ? 'done' : 'device_fault';
  }

  private inTurn(action: () => Promise<DriveResult>): Promise<DriveResult> {
    const turn = this.queue.then(async () => {
      await this.rested();
      return this.scheduler.stopped ? 'withdrawn' : action();
    });
    this.queue = turn;
    return turn;
  }
}
