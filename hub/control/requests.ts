import { MINUTE } from '../../domain/time';
import type { ReasonCode } from '../../domain/vocabulary';
import type { Presented } from '../wiring';
import type { Motion } from './motion';
import type { Parts } from './parts';
import type { PassageKind } from './passage';
import type { Reporter } from './reporter';

/** A button cannot say when its user has left. */
const BUTTON_WAITS_MS = 5 * MINUTE;
const EXIT: Presented = { method: 'loop', direction: 'out' };

/** What the hub decides by itself from its wired inputs, link or no link. */
export class Requests {
  private loopOccupied: boolean;
  /** The vehicle on the exit loop has been neither let out nor seen leaving. */
  private vehicleWaits: boolean;
  /** It was there at start-up, which opens nothing. */
  private foundWaiting: boolean;
  private buttonWaitsUntil = 0;

  constructor(
    private readonly parts: Parts,
    private readonly motion: Motion,
    private readonly reporter: Reporter,
  ) {
    this.loopOccupied = parts.wiring.inputs.exit?.value === true;
    this.vehicleWaits = this.foundWaiting = this.loopOccupied;
  }

  get exitWaiting(): boolean {
    const { orders, pacer } = this.parts;
    return (
      orders.policy?.exit === 'manual' &&
      (this.vehicleWaits || !pacer.passed(this.buttonWaitsUntil))
    );
  }

  exitLoop(occupied: boolean): void {
    this.loopOccupied = occupied;
    this.foundWaiting = false;
    this.vehicleWaits = occupied && !this.exit();
  }

  exitButton(): void {
    const { orders, pacer } = this.parts;
    if (!this.exit() && orders.policy?.exit === 'manual')
      this.buttonWaitsUntil = pacer.now + BUTTON_WAITS_MS;
  }

  keySwitch(): void {
    const { policy, lockReason } = this.parts.orders;
    const turned: Presented = { method: 'keyswitch', direction: 'none' };
    if (lockReason)
      this.reporter.ended(this.reporter.attempt(turned), 'denied', lockReason);
    else if (policy) void this.admit(turned, 'ordinary', 'key_switch');
  }

  fire(burning: boolean): void {
    this.motion.setFire(burning);
    if (burning) this.passed('fire_input');
  }

  vehicleOnLoop(): void {
    const reason = this.motion.vehicleCame();
    if (reason) this.passed(reason);
  }

  review(): void {
    if (this.motion.wantsOpen) {
      this.vehicleWaits = false;
      this.buttonWaitsUntil = 0;
    } else if (this.parts.orders.policy?.exit === 'manual') {
      // The opening may have been for the vehicle ahead, or for one coming in.
      this.vehicleWaits = this.loopOccupied;
    } else if (this.vehicleWaits && !this.foundWaiting && this.exitIsFree) {
      // A loop does not trigger again for a driver who has been standing on it since the lock or the night.
      this.exitLoop(true);
    }
  }

  private get exitIsFree(): boolean {
    const { policy, lock } = this.parts.orders;
    return lock === 'none' && (policy?.exit ?? 'free') === 'free';
  }

  /** Whether the exit is being opened. */
  private exit(): boolean {
    const { policy, lockReason } = this.parts.orders;
    if (this.exitIsFree || policy?.escapeRoute) {
      const kind = policy?.escapeRoute ? 'escape' : 'ordinary';
      void this.admit(
        EXIT,
        kind,
        this.exitIsFree ? 'free_exit' : 'escape_route',
      );
      return true;
    }
    const denial =
      lockReason ??
      (policy?.exit === 'credential' ? 'exit_needs_credential' : null);
    if (denial && !this.motion.wantsOpen)
      this.reporter.ended(this.reporter.attempt(EXIT), 'denied', denial);
    return false;
  }

  private async admit(
    request: Presented,
    kind: PassageKind,
    reason: ReasonCode,
  ): Promise<void> {
    const attempt = this.reporter.attempt(request);
    const refusal = await this.motion.admit(kind, request.direction);
    if (!refusal) this.reporter.ended(attempt, 'granted', reason);
    else
      this.reporter.ended(
        attempt,
        'denied',
        refusal === this.parts.orders.lockReason ? refusal : 'device_fault',
      );
  }

  private passed(reason: ReasonCode): void {
    this.reporter.ended(
      this.reporter.attempt({ method: 'loop', direction: 'none' }),
      'granted',
      reason,
    );
  }
}
