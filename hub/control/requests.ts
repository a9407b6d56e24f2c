import { MINUTE } from '../../domain/time';
import type { ReasonCode } from '../../domain/vocabulary';
import type { Presented } from '../wiring';
import type { Motion } from './motion';
import type { Parts } from './parts';
import type { PassageKind } from './passage';
import type { Reporter } from './reporter';

/** How long a press of the exit button counts as someone waiting, since nothing reports that they left. */
const BUTTON_WAITS_MS = 5 * MINUTE;
const EXIT: Presented = { method: 'loop', direction: 'out' };
/** Neither a fire nor a vehicle at an open barrier has a direction. */
const UNDIRECTED: Presented = { method: 'loop', direction: 'none' };

/** What the hub decides by itself from its wired inputs, link or no link. */
export class Requests {
  private loopOccupied: boolean;
  /** The vehicle on the exit loop has been neither let out nor seen leaving. */
  private vehicleWaits: boolean;
  /** The vehicle was already on the exit loop at start-up. Start-up opens nothing, so it is not let out. */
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
    const { policy, scheduler } = this.parts;
    return (
      policy.exit === 'manual' &&
      (this.vehicleWaits || !scheduler.passed(this.buttonWaitsUntil))
    );
  }

  exitLoop(occupied: boolean): void {
    this.loopOccupied = occupied;
    this.foundWaiting = false;
    this.vehicleWaits = occupied && !this.exit();
  }

  exitButton(): void {
    const { policy, scheduler } = this.parts;
    if (!this.exit() && policy.exit === 'manual')
      this.buttonWaitsUntil = scheduler.now + BUTTON_WAITS_MS;
  }

  keySwitch(): void {
    const { current, lockReason } = this.parts.policy;
    const turned: Presented = { method: 'keyswitch', direction: 'none' };
    if (lockReason)
      this.reporter.ended(this.reporter.attempt(turned), 'denied', lockReason);
    else if (current) void this.admit(turned, 'ordinary', 'key_switch');
  }

  fire(burning: boolean): void {
    if (burning) this.motion.fireBegan(this.granted('fire_input'));
    else this.motion.fireEnded();
  }

  vehicleOnLoop(): void {
    const reason = this.motion.vehicleCame();
    if (reason) this.reporter.outcome(this.granted(reason), 'passed');
  }

  review(): void {
    if (this.motion.wantsOpen) {
      this.vehicleWaits = false;
      this.buttonWaitsUntil = 0;
    } else if (this.parts.policy.exit === 'manual') {
      // The opening may have been for the vehicle ahead, or for one coming in.
      this.vehicleWaits = this.loopOccupied;
    } else if (this.vehicleWaits && !this.foundWaiting && this.exitIsFree) {
      // A loop does not trigger again for a driver who has been standing on it since the lock or the night.
      this.exitLoop(true);
    }
  }

  private get exitIsFree(): boolean {
    const { exit, lock } = this.parts.policy;
    return lock === 'none' && exit === 'free';
  }

  /** Whether the exit is being opened. */
  private exit(): boolean {
    const { current, exit, lockReason } = this.parts.policy;
    if (this.exitIsFree || current?.escapeRoute) {
      const kind = current?.escapeRoute ? 'escape' : 'ordinary';
      void this.admit(
        EXIT,
        kind,
        this.exitIsFree ? 'free_exit' : 'escape_route',
      );
      return true;
    }
    const denial =
      lockReason ?? (exit === 'credential' ? 'exit_needs_credential' : null);
    if (denial && !this.motion.wantsOpen)
      this.reporter.ended(this.reporter.attempt(EXIT), 'denied', denial);
    return false;
  }

  private async admit(
    request: Presented,
    kind: PassageKind,
    reason: ReasonCode,
  ): Promise<void> {
    const attempt = this.reporter.opening(request);
    const { id, direction } = attempt;
    const refusal = await this.motion.admit({ id, kind, direction });
    if (!refusal) this.reporter.ended(attempt, 'granted', reason);
    else
      this.reporter.ended(
        attempt,
        'denied',
        refusal === this.parts.policy.lockReason ? refusal : 'device_fault',
      );
  }

  /** Returns the movement's id. */
  private granted(reason: ReasonCode): string {
    const attempt = this.reporter.attempt(UNDIRECTED);
    this.reporter.ended(attempt, 'granted', reason);
    return attempt.id;
  }
}
