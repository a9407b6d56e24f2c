import { DEFAULT_HOLD_SECONDS } from '../../domain/barrier';
import type { CommandReason } from '../../domain/command';
import { SECOND, SILENT_AFTER_MS } from '../../domain/time';
import type { Direction } from '../../domain/vocabulary';
import type { BreakInDetector } from './breakIn';
import type { Closer } from './closer';
import { RETRY_MS } from './contact';
import type { DriveResult } from './drive';
import type { Outcomes } from './outcomes';
import type { Parts } from './parts';
import { Passage, type Admission } from './passage';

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
    private readonly outcomes: Outcomes,
    private readonly breakIns: BreakInDetector,
  ) {
    // Start-up moves nothing: what was open stays so until a policy has had time to arrive.
    closer.restUntil(
      parts.scheduler.now + Math.max(SILENT_AFTER_MS, this.holdMs),
    );
  }

  get wantsOpen(): boolean {
    const { policy } = this.parts;
    return (
      this.fire ||
      policy.held ||
      this.passages.some(passage => this.stands(passage))
    );
  }

  /** Null once the contact is made; otherwise why not. */
  async admit({
    id,
    kind,
    direction,
    deadline = Infinity,
  }: Admission): Promise<CommandReason | null> {
    const { wiring, scheduler, policy, travel, loop } = this.parts;
    const passage = new Passage(kind, direction);
    if (!this.stands(passage)) return policy.lockReason;
    if (wiring.inputs.fault?.value && !passage.outranksLock)
      return 'device_fault';
    if (loop.hasVehicle && (this.passages.length === 0 || kind === 'convoy'))
      passage.vehicleCame();
    this.passages.push(passage);
    this.outcomes.watch({
      id,
      lasts: () => this.passages.includes(passage),
      awaitsVehicle: () => kind !== 'convoy' && !passage.replaced,
      hasVehicle: () => !passage.awaitsVehicle,
      vehicleCame: () => passage.vehicleCame(),
    });
    const result = await this.open(
      direction,
      () =>
        this.passages.includes(passage) &&
        this.stands(passage) &&
        scheduler.now < deadline,
    );
    const turns = wiring.type === 'turnstile' && !travel.sensed;
    passage.begin(scheduler.now + (turns ? TURN_MS : this.holdMs));
    if (result === 'later') this.openAt = 0;
    if (result === 'done' || result === 'later') return null;
    this.passages = this.passages.filter(other => other !== passage);
    this.outcomes.cancel(id);
    return result === 'withdrawn' ? (policy.lockReason ?? 'expired') : result;
  }

  async close(): Promise<CommandReason | null> {
    const { wiring, policy, travel, loop, drive, scheduler } = this.parts;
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
    const result = await policy.duringClose(() =>
      this.closer.closeNow(() => !this.wantsOpen),
    );
    scheduler.changed();
    if (result === 'withdrawn')
      return loop.occupied ? 'loop_occupied' : 'superseded';
    return result === 'done' || result === 'later' ? null : result;
  }

  /** `id` is that of the movement which records the fire. */
  fireBegan(id: string): void {
    this.fire = true;
    this.openAt = 0;
    this.outcomes.watch({
      id,
      lasts: () => this.fire,
      awaitsVehicle: () => false,
      hasVehicle: () => false,
      vehicleCame: () => undefined,
    });
  }

  fireEnded(): void {
    this.fire = false;
  }

  /** An operator's timed hold replaces the passage that its Open began. */
  holdArrived(): void {
    for (const passage of this.passages)
      passage.replaced = passage.kind === 'operator';
    this.passages = this.passages.filter(passage => !passage.replaced);
  }

  /** A vehicle drove onto the loop. Returns why it may pass, if no movement accounts for it yet. */
  vehicleCame(): 'convoy' | 'held_open' | null {
    const { policy, travel } = this.parts;
    const admitted = this.passages.find(
      passage => passage.awaitsVehicle && passage.kind !== 'convoy',
    );
    for (const passage of this.passages) {
      if (passage === admitted || passage.kind === 'convoy')
        passage.vehicleCame();
    }
    if (admitted || travel.position === 'closed') return null;
    if (policy.held) return 'held_open';
    if (policy.convoy) return 'convoy';
    this.outcomes.lateVehicle();
    return null;
  }

  review(): void {
    const { policy, travel, loop, drive, scheduler } = this.parts;
    this.passages = this.passages.filter(
      passage =>
        this.stands(passage) &&
        !passage.isOver(travel.position, loop, policy.convoy, scheduler),
    );
    if (policy.held && !this.held) this.openAt = 0;
    this.held = policy.held;

    const { wantsOpen } = this;
    drive.review({
      wantsOpen,
      locked: policy.lock !== 'none',
      blocked: loop.occupied && travel.position !== 'closed',
    });
    if (!wantsOpen) {
      this.openAt = null;
      this.closer.review(() => !this.wantsOpen);
    } else if (this.openAt !== null && scheduler.passed(this.openAt)) {
      this.openAt = null;
      void this.open(
        this.passages.at(-1)?.direction ?? 'none',
        () => this.wantsOpen,
      ).then(result => {
        if (result !== 'done')
          this.openAt ??=
            scheduler.now + (result === 'later' ? SECOND : RETRY_MS);
      });
    }
  }

  private get holdMs(): number {
    return (
      (this.parts.policy.current?.holdSeconds ?? DEFAULT_HOLD_SECONDS) * SECOND
    );
  }

  private stands(passage: Passage): boolean {
    return passage.outranksLock || this.parts.policy.lock === 'none';
  }

  private async open(
    direction: Direction,
    wanted: () => boolean,
  ): Promise<DriveResult> {
    const { policy, drive, scheduler } = this.parts;
    const lasting =
      this.fire ||
      policy.held ||
      policy.convoy ||
      this.passages.some(({ kind }) => kind === 'convoy');
    const result = await drive.open({ direction, lasting, wanted });
    // After an unconfirmed write the barrier may be opening all the same.
    if (
      result === 'done' ||
      (result === 'device_fault' && this.parts.travel.sensed)
    )
      this.closer.opened();
    if (result === 'device_fault') this.breakIns.unconfirmedOpening();
    queueMicrotask(scheduler.changed);
    return result;
  }
}
