import { DEFAULT_HOLD_SECONDS } from '../../domain/barrier';
import type { CommandReason } from '../../domain/command';
import { SECOND, SILENT_AFTER_MS } from '../../domain/time';
import type { Direction } from '../../domain/vocabulary';
import type { Closer } from './closer';
import { RETRY_MS } from './contact';
import type { Outcome } from './drive';
import type { Parts } from './parts';
import { Passage, type PassageKind } from './passage';

/** How long a turnstile with no switch is assumed to stand released. */
const TURN_MS = 5 * SECOND;

/** Decides whether the barrier should be open: for a fire, a hold or a passage. */
export class Motion {
  fire = false;
  private passages: Passage[] = [];
  private held = false;
  /** When to try an opening that is wanted and has not been given yet. */
  private openAt: number | null = null;

  constructor(
    private readonly parts: Parts,
    private readonly closer: Closer,
  ) {
    // Start-up moves nothing: what was open stays so until a policy has had time to arrive.
    closer.restUntil(parts.pacer.now + Math.max(SILENT_AFTER_MS, this.holdMs));
  }

  get wantsOpen(): boolean {
    const { orders } = this.parts;
    return (
      this.fire ||
      orders.held ||
      this.passages.some(passage => this.stands(passage))
    );
  }

  /** Null once the contact is made; otherwise why not. */
  async admit(
    kind: PassageKind,
    direction: Direction,
    deadline = Infinity,
  ): Promise<CommandReason | null> {
    const { wiring, pacer, orders, travel, loop } = this.parts;
    const turns = wiring.type === 'turnstile' && !travel.sensed;
    const passage = new Passage(
      kind,
      direction,
      pacer.now + (turns ? TURN_MS : this.holdMs),
    );
    if (!this.stands(passage)) return orders.lockReason;
    if (wiring.inputs.fault?.value && !passage.outranksLock)
      return 'device_fault';
    if (loop.hasVehicle && (this.passages.length === 0 || kind === 'convoy'))
      passage.vehicleCame();
    this.passages.push(passage);
    const outcome = await this.open(
      direction,
      () =>
        this.passages.includes(passage) &&
        this.stands(passage) &&
        pacer.now < deadline,
    );
    if (outcome === 'later') this.openAt = 0;
    if (outcome === 'done' || outcome === 'later') return null;
    this.passages = this.passages.filter(other => other !== passage);
    return outcome === 'withdrawn' ? (orders.lockReason ?? 'expired') : outcome;
  }

  async close(): Promise<CommandReason | null> {
    const { wiring, orders, travel, loop, drive, pacer } = this.parts;
    const shut = travel.position === 'closed' && travel.heading === null;
    if (this.fire) return 'fire_input';
    if (this.passages.some(passage => passage.kind === 'escape'))
      return 'refused';
    if (!drive.reachable || (wiring.inputs.fault?.value && !shut))
      return 'device_fault';
    if (loop.occupied && !(shut && travel.sensed)) return 'loop_occupied';
    if (drive.canShut && !drive.contacts.close && travel.position === 'unknown')
      return 'position_unknown';
    if (!drive.canShut && !shut && !this.wantsOpen && !drive.holding)
      return 'not_supported';

    this.passages = [];
    const outcome = await orders.duringClose(() =>
      this.closer.closeNow(() => !this.wantsOpen),
    );
    pacer.changed();
    if (outcome === 'withdrawn')
      return loop.occupied ? 'loop_occupied' : 'superseded';
    return outcome === 'done' || outcome === 'later' ? null : outcome;
  }

  setFire(burning: boolean): void {
    if (burning && !this.fire) this.openAt = 0;
    this.fire = burning;
  }

  /** An operator's timed hold replaces the passage that its Open began. */
  holdArrived(): void {
    this.passages = this.passages.filter(
      passage => passage.kind !== 'operator',
    );
  }

  /** A vehicle drove onto the loop. Returns why it may pass, if no movement accounts for it yet. */
  vehicleCame(): 'convoy' | 'held_open' | null {
    const { orders, travel } = this.parts;
    const admitted = this.passages.find(
      passage => passage.awaitsVehicle && passage.kind !== 'convoy',
    );
    for (const passage of this.passages) {
      if (passage === admitted || passage.kind === 'convoy')
        passage.vehicleCame();
    }
    if (admitted || travel.position === 'closed') return null;
    if (orders.held) return 'held_open';
    return orders.convoy ? 'convoy' : null;
  }

  review(): void {
    const { orders, travel, loop, drive, pacer } = this.parts;
    this.passages = this.passages.filter(
      passage =>
        this.stands(passage) &&
        !passage.isOver(travel.position, loop, orders.convoy, pacer),
    );
    if (orders.held && !this.held) this.openAt = 0;
    this.held = orders.held;

    const { wantsOpen } = this;
    drive.review({
      wantsOpen,
      locked: orders.lock !== 'none',
      blocked: loop.occupied && travel.position !== 'closed',
    });
    if (!wantsOpen) {
      this.openAt = null;
      this.closer.review(() => !this.wantsOpen);
    } else if (this.openAt !== null && pacer.passed(this.openAt)) {
      this.openAt = null;
      void this.open(
        this.passages.at(-1)?.direction ?? 'none',
        () => this.wantsOpen,
      ).then(outcome => {
        if (outcome !== 'done')
          this.openAt ??= pacer.now + (outcome === 'later' ? SECOND : RETRY_MS);
      });
    }
  }

  private get holdMs(): number {
    return (
      (this.parts.orders.policy?.holdSeconds ?? DEFAULT_HOLD_SECONDS) * SECOND
    );
  }

  private stands(passage: Passage): boolean {
    return passage.outranksLock || this.parts.orders.lock === 'none';
  }

  private async open(
    direction: Direction,
    wanted: () => boolean,
  ): Promise<Outcome> {
    const { orders, drive, pacer } = this.parts;
    const lasting =
      this.fire ||
      orders.held ||
      orders.convoy ||
      this.passages.some(({ kind }) => kind === 'convoy');
    const outcome = await drive.open({ direction, lasting, wanted });
    // After an unconfirmed write the barrier may be opening all the same.
    if (
      outcome === 'done' ||
      (outcome === 'device_fault' && this.parts.travel.sensed)
    )
      this.closer.opened();
    queueMicrotask(pacer.changed);
    return outcome;
  }
}
