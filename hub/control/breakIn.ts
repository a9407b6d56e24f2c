import { SECOND } from '../../domain/time';
import { isPassive } from '../wiring';
import type { Parts } from './parts';

/** A door rebounds off its frame, and a boom turns back at its switch, within this time. */
const REBOUND_MS = SECOND;
/** A write that its device never confirmed may still start the gate within this time. */
const LATE_START_MS = 5 * SECOND;

/** Tells an opening that nobody asked for from all those that have a cause. */
export class BreakInDetector {
  private wasShut: boolean;
  private shutSince = -Infinity;
  private excusedUntil = -Infinity;

  constructor(private readonly parts: Parts) {
    this.wasShut = parts.travel.isShut;
  }

  /** The hub tried to open, and cannot tell whether the relay switched. */
  unconfirmedOpening(): void {
    this.excusedUntil = this.parts.scheduler.now + LATE_START_MS;
  }

  /** True once for each time that the barrier leaves its closed position with nothing to explain it. */
  notice(wantsOpen: boolean): boolean {
    const { travel, scheduler } = this.parts;
    if (travel.position === 'unknown') return false;
    const left = this.wasShut && travel.position !== 'closed';
    if (travel.isShut && !this.wasShut) this.shutSince = scheduler.now;
    this.wasShut = travel.isShut;
    return left && !wantsOpen && travel.heading !== 'open' && !this.explained;
  }

  private get explained(): boolean {
    const { wiring, policy, loop, scheduler } = this.parts;
    const turnedBack =
      scheduler.now < this.shutSince + REBOUND_MS &&
      (isPassive(wiring.type) || loop.hasVehicle);
    // A key switch may be wired to the gate operator as well. Under a lock the key has no right to open.
    const keyTurned = wiring.inputs.keySwitch?.value && policy.lock === 'none';
    return (
      turnedBack || Boolean(keyTurned) || scheduler.now < this.excusedUntil
    );
  }
}
